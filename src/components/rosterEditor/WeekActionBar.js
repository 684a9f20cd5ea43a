import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBulkEdit } from '../../hooks/useBulkEdit';
import { planApplyPatterns } from '../../scheduling/bulkActions';
import { showToast } from '../../services/toast';
import { ActionBar, ActionButton } from './ActionBar';

export function WeekActionBar({ context, patterns }) {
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
    <ActionBar rosterId={rosterId}>
      <ActionButton onPress={handleApplyPatterns}>{t('roster.actions.applyPatterns')}</ActionButton>
      <ActionButton icon="auto-fix" onPress={() => navigation.navigate('AutoFill', { rosterId })}>
        {t('roster.actions.autoFill')}
      </ActionButton>
    </ActionBar>
  );
}
