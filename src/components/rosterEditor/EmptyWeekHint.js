import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBulkEdit } from '../../hooks/rosterEditor/useBulkEdit';
import { planCopyPreviousWeek } from '../../scheduling/edits/bulkActions';
import { Button, Icon, ToneText } from '../common';

function TapHint({ message, children }) {
  return (
    <View style={styles.hint}>
      <Icon name="gesture-tap" />
      <ToneText variant="bodyMedium" style={styles.text}>
        {message}
      </ToneText>
      {children}
    </View>
  );
}

export function EmptyMonthHint() {
  const { t } = useTranslation();
  return <TapHint message={t('roster.grid.emptyMonth')} />;
}

/** Under the rows of a week that has no shifts: how to start. */
export function EmptyWeekHint({ context, dates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyPlan = useBulkEdit(context.roster.id);
  const hasStaff = context.members.length > 1;
  const copyPlan = planCopyPreviousWeek(context, dates);

  if (copyPlan.changes.length > 0) {
    return (
      <View style={styles.hint}>
        <Button
          compact
          mode="outlined"
          icon="content-copy"
          requiresConnection
          onPress={() => applyPlan('copy', copyPlan)}
        >
          {t('roster.grid.repeatWeek')}
        </Button>
      </View>
    );
  }

  return (
    <TapHint message={t('roster.grid.emptyWeek')}>
      {!hasStaff && (
        <Button
          compact
          mode="text"
          icon="account-plus"
          onPress={() => navigation.navigate('AddStaff')}
        >
          {t('roster.first.addStaff')}
        </Button>
      )}
    </TapHint>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { textAlign: 'center' },
});
