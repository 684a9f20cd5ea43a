import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { getWeeklyDemand } from '../../scheduling/setup/requiredCounts';
import { formatDate } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { ListCard, ListRow, ShiftIcon } from '../common';
import { formatSkillNames } from './skills/formatSkills';

const MAXIMUM_NAMED_SKILLS = 4;

/** One row for each part of Setup that has a screen of its own. */
export function WorkplaceSection({ shiftTypes, skills, specialDates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rules } = useSelectedTeam();
  const today = useTeamToday();

  function describeDemand() {
    const { shiftCount, minutes } = getWeeklyDemand(shiftTypes);
    if (shiftCount === 0) return t('setup.cover.notSet');
    return `${t('setup.cover.weeklyShifts', { count: shiftCount })} · ${formatMinutesAsHours(minutes)}`;
  }

  function describeSkills() {
    if (skills.length > MAXIMUM_NAMED_SKILLS) return t('skills.count', { count: skills.length });
    return formatSkillNames(skills) || t('skills.notSet');
  }

  function describeRules() {
    const limits = Object.values(rules).filter((limit) => limit !== null);
    return t('workingRules.activeCount', { count: limits.length });
  }

  function describeSpecialDates() {
    const next = specialDates.find(({ date }) => date >= today);
    if (!next) return t('specialDates.notSet');
    const description = [next.name, formatDate(next.date)].filter(Boolean).join(', ');
    return t('specialDates.next', { description });
  }

  const renderRow = (route, icon, title, subtitle) => (
    <ListRow
      leading={<ShiftIcon icon={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <ListCard>
      {renderRow('CoverEditor', 'account-group-outline', t('setup.cover.title'), describeDemand())}
      {renderRow('Skills', 'account-star-outline', t('skills.title'), describeSkills())}
      {renderRow('WorkingRules', 'shield-check-outline', t('workingRules.title'), describeRules())}
      {renderRow('SpecialDates', 'calendar-star', t('specialDates.title'), describeSpecialDates())}
    </ListCard>
  );
}
