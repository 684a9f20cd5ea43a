import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useConflictText } from '../../hooks/review/useConflictText';
import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { isBlocking } from '../../scheduling/rules/conflicts';
import { IconButton, ListRow } from '../common';

/** Returns the `[name, params]` of the route that holds the limit of `conflict`, or null. */
export function findSettingRoute({ code, setting, membershipId }, member) {
  if (code === CONFLICT_CODES.shiftLimit) return ['OwnLimits', { membershipId }];
  if (!setting) return null;
  return setting in member.rules
    ? ['OwnLimits', { membershipId, setting }]
    : ['WorkingRules', { setting }];
}

/** The row opens the conflict's cell. The button beside it opens the limit that it breaks. */
export function ConflictRow({ conflict, member, memberName, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = useConflictText().describeIssue(conflict, memberName);

  if (isBlocking(conflict)) {
    return (
      <ListRow
        icon="alert-octagon"
        iconTone="error"
        title={title}
        subtitle={t('review.issues.blocking', { detail })}
        subtitleTone="error"
        onPress={onPress}
      />
    );
  }

  const settingRoute = findSettingRoute(conflict, member);
  return (
    <View style={styles.container}>
      <ListRow
        icon="alert-circle"
        iconTone="warning"
        title={title}
        subtitle={detail}
        showsChevron={!settingRoute}
        onPress={onPress}
        style={[styles.row, settingRoute && styles.rowBesideButton]}
      />
      {settingRoute && (
        <View style={styles.button}>
          <IconButton
            icon="tune-variant"
            label={t('review.issues.openSetting')}
            onPress={() => navigation.navigate(...settingRoute)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  rowBesideButton: { paddingRight: 0 },
  button: { marginRight: SPACING.xs },
});
