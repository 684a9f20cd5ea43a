import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { SIZES, SPACING } from '../../constants/theme';
import { formatHours } from '../../utils/format/formatHours';
import { formatMoney } from '../../utils/format/formatMoney';
import { BLOCKING_PROBLEMS } from '../../utils/names/staffEntries';
import { Avatar, Icon, ListRow } from '../common';

function getAppearance(problem) {
  if (problem === null) return { icon: 'check', tone: 'success' };
  if (BLOCKING_PROBLEMS.includes(problem)) return { icon: 'alert-octagon', tone: 'error' };
  return { icon: 'minus-circle-outline', tone: 'warning' };
}

/** One result of `listStaffEntries`. */
export const PreviewRow = memo(function PreviewRow({
  displayName,
  contract,
  weeklyHoursTarget,
  skillNames,
  hourlyRate,
  currency,
  phone,
  problem,
}) {
  const { t } = useTranslation();
  const { icon, tone } = getAppearance(problem);
  const rate = hourlyRate !== undefined && formatMoney(hourlyRate, currency);
  const details = [
    [skillNames.join(', '), t(`staff.contracts.${contract}`)],
    [rate, phone],
  ]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
  return (
    <ListRow
      leading={<Avatar name={displayName} size={SPACING.xxl} tone={problem && 'muted'} />}
      title={displayName}
      subtitle={problem ? t(`addStaff.problems.${problem}`, LIMITS) : details}
      subtitleTone={problem ? tone : 'muted'}
      value={!problem && weeklyHoursTarget > 0 && formatHours(weeklyHoursTarget)}
      trailing={<Icon name={icon} tone={tone} />}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.sm },
});
