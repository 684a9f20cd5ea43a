import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDuty } from '../../scheduling/fairness/duties';
import { hasBalance } from '../../scheduling/timesheet/timesheet';
import { formatRoundedMoney } from '../../utils/format/formatMoney';
import { Avatar, ListRow, ToneText } from '../common';
import {
  describeBalance,
  describeClockChange,
  formatTotalHours,
  listLeaveTexts,
} from './timesheetText';

/** One person's hours and cost, with what stands out about them. */
export function TimesheetRow({ timesheet, row, onPress }) {
  const { t } = useTranslation();
  const { member, paidShifts, clockChangeMinutes, isRateMissing } = row;
  const nightCount = paidShifts.filter(({ shift }) => isDuty(shift, 'night')).length;
  const showsBalance = hasBalance(timesheet, row) && row.balanceMinutes !== 0;
  const nightText = nightCount > 0 && t('timesheet.nightCount', { count: nightCount });
  const hasOnlyNights = nightCount > 0 && nightCount === paidShifts.length;
  const details = [
    !member.active && t('timesheet.hasLeft'),
    hasOnlyNights ? nightText : t('timesheet.shiftCount', { count: paidShifts.length }),
    ...listLeaveTexts(row),
    clockChangeMinutes !== 0 && describeClockChange(clockChangeMinutes),
  ].filter(Boolean);
  // One line has room for two details.
  if (details.length === 1)
    details.push(showsBalance ? describeBalance(row) : !hasOnlyNights && nightText);

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.figures}>
          <ToneText variant="titleMedium" tone="neutral">
            {formatTotalHours(row.paidMinutes)}
          </ToneText>
          {timesheet.hasRates && (
            <ToneText tone={isRateMissing ? 'warning' : 'muted'}>
              {isRateMissing
                ? t('timesheet.noRate')
                : formatRoundedMoney(row.cost, timesheet.currency)}
            </ToneText>
          )}
        </View>
      }
      showsChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
