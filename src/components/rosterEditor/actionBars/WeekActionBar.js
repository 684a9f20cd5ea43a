import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBulkEdit } from '../../../hooks/rosterEditor/useBulkEdit';
import { planApplyPatterns } from '../../../scheduling/edits/bulkActions';
import { showToast } from '../../../services/toast';
import { ActionBar, ActionButton, useIsNarrowBar } from './ActionBar';

export function WeekActionBar({ context, patterns }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rosterId = context.roster.id;
  const isNarrow = useIsNarrowBar();
  const applyPlan = useBulkEdit(rosterId);

  function showSetupToast(message) {
    showToast({
      type: 'info',
      message,
      actionLabel: t('roster.patterns.openSetup'),
      onAction: () => navigation.popTo('Main', { screen: 'SetupTab' }),
    });
  }

  function handleApplyPatterns() {
    if (patterns.length === 0) {
      showSetupToast(t('roster.patterns.none'));
    } else if (!context.members.some((member) => member.active && member.patternId)) {
      showSetupToast(t('roster.patterns.noMembers'));
    } else {
      applyPlan('fill', planApplyPatterns(context, patterns));
    }
  }

  return (
    <ActionBar rosterId={rosterId}>
      <ActionButton
        accessibilityLabel={t('roster.actions.applyPatterns')}
        onPress={handleApplyPatterns}
      >
        {t(isNarrow ? 'roster.actions.patterns' : 'roster.actions.applyPatterns')}
      </ActionButton>
      <ActionButton icon="auto-fix" onPress={() => navigation.navigate('AutoFill', { rosterId })}>
        {t('roster.actions.autoFill')}
      </ActionButton>
    </ActionBar>
  );
}
