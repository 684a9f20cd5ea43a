import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { RuleList } from '../../components/setup/rules/RuleList';
import { ScreenHint } from '../../components/setup/ScreenHint';
import { useUpdateWorkingRules } from '../../hooks/setup/workingRules';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeams } from '../../hooks/teams/teams';

/** The team's working rules. The route parameter `setting` opens one of them. */
export function WorkingRulesScreen({ route }) {
  const { t } = useTranslation();
  const { setting: initialSetting } = route.params ?? {};
  const teamsQuery = useTeams();
  const { rules } = useSelectedTeam();
  const updateRules = useUpdateWorkingRules();

  function handleChange(setting, value, options) {
    updateRules.mutate({ [setting]: value, expected: { [setting]: rules[setting] } }, options);
  }

  return (
    <Screen title={t('workingRules.title')} queries={[teamsQuery]}>
      <ScreenHint>{t('workingRules.intro')}</ScreenHint>
      <RuleList
        key={initialSetting}
        rules={rules}
        initialSetting={initialSetting}
        isSaving={updateRules.isPending}
        onChange={handleChange}
      />
      <ScreenHint variant="bodySmall">{t('workingRules.disclaimer')}</ScreenHint>
    </Screen>
  );
}
