import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { toMaxCounts } from '../../../scheduling/members/shiftLimits';
import { ListRow } from '../../common';
import { describeRule } from '../../setup/rules/ruleSettings';

/** A shift type that is switched off shows on its chip, so it is not listed here. */
export function OwnLimitsRow({ member, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxCounts = toMaxCounts(member.shiftLimits);
  const lines = [
    ...Object.entries(member.rules).map(([setting, value]) => describeRule(setting, value)),
    ...shiftTypes
      .filter(({ id }) => maxCounts[id] > 0)
      .map(({ id, name }) => t('staff.limits.shiftSummary', { name, count: maxCounts[id] })),
  ];
  return (
    <ListRow
      icon="speedometer"
      title={t('staff.limits.title')}
      subtitle={lines.join('\n') || t('staff.limits.none')}
      onPress={() => navigation.navigate('OwnLimits', { membershipId: member.id })}
    />
  );
}
