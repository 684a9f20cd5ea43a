import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBulkEdit } from '../../hooks/useBulkEdit';
import { planApplyPatterns } from '../../scheduling/bulkActions';
import { showToast } from '../../services/toast';
import { Button } from '../common';

export function RosterActionBar({ context, patterns }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rosterId = context.roster.id;
  const applyPlan = useBulkEdit(rosterId);

  function showMissingStep(textKey, routeName) {
    showToast({
      type: 'info',
      message: t(`${textKey}.message`),
      actionLabel: t(`${textKey}.action`),
      onAction: () => navigation.navigate(routeName),
    });
  }

  function handleApplyPatterns() {
    if (patterns.length === 0) {
      showMissingStep('roster.noPatterns', 'SetupTab');
    } else if (!context.members.some((member) => member.active && member.patternId)) {
      showMissingStep('roster.noPatternMembers', 'StaffTab');
    } else {
      applyPlan('fill', planApplyPatterns(context, patterns));
    }
  }

  return (
    <View style={styles.bar}>
      <Button
        compact
        mode="contained-tonal"
        requiresConnection
        onPress={handleApplyPatterns}
        style={styles.button}
      >
        {t('roster.actions.applyPatterns')}
      </Button>
      <Button
        compact
        mode="contained-tonal"
        icon="auto-fix"
        requiresConnection
        onPress={() => navigation.navigate('AutoFill', { rosterId })}
        style={styles.button}
      >
        {t('roster.actions.autoFill')}
      </Button>
      <Button
        compact
        icon="check"
        onPress={() => navigation.navigate('Review', { rosterId })}
        style={styles.button}
      >
        {t('roster.actions.check')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
    marginVertical: -SPACING.xxs,
  },
  button: { flexGrow: 1 },
});
