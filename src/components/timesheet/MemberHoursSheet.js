import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { getClockChangeMinutes, hasBalance } from '../../scheduling/timesheet/timesheet';
import { formatDate } from '../../utils/format/formatDates';
import { formatMoney } from '../../utils/format/formatMoney';
import { describeBreak } from '../../utils/format/formatShifts';
import { Avatar, ListRow, Sheet, ShiftIcon, ToneText } from '../common';
import { describeBalance, describeClockChange, formatTotalHours } from './timesheetText';

function FigureLine({ label, value }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.line}>
      <ToneText variant="bodyMedium">{label}</ToneText>
      <ToneText variant="titleSmall" tone="neutral" style={styles.value}>
        {value}
      </ToneText>
    </View>
  );
}

function PaidShiftRow({ shift }) {
  const { formatShiftRange } = useTimeFormat();
  const clockChangeMinutes = getClockChangeMinutes(shift);
  const details = [
    formatShiftRange(shift),
    describeBreak(shift),
    clockChangeMinutes !== 0 && describeClockChange(clockChangeMinutes),
  ];
  return (
    <ListRow
      leading={<ShiftIcon shiftType={shift.shiftType} />}
      title={formatDate(shift.date)}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleTone={clockChangeMinutes === 0 ? 'muted' : 'warning'}
      value={formatTotalHours(shift.elapsedMinutes)}
      style={styles.shift}
    />
  );
}

/** Every figure of a timesheet's `row`, above the shifts that they come from. */
export function MemberHoursSheet({ timesheet, row, onDismiss }) {
  const { t } = useTranslation();
  const { member, paidShifts, leaveMinutesByType } = row;
  const minutesByColumn = {
    nightHours: row.nightMinutes,
    weekendHours: row.weekendMinutes,
    holidayHours: row.holidayMinutes,
    annualHours: leaveMinutesByType.annual,
    sickHours: leaveMinutesByType.sick,
    otherHours: leaveMinutesByType.other,
    contractHours: row.targetMinutes,
  };
  const details = [
    t('timesheet.shiftCount', { count: paidShifts.length }),
    hasBalance(timesheet, row) && describeBalance(row),
  ];

  return (
    <Sheet
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      onDismiss={onDismiss}
    >
      <View style={styles.lines}>
        <FigureLine
          label={t('timesheet.columns.paidHours')}
          value={formatTotalHours(row.paidMinutes)}
        />
        {Object.entries(minutesByColumn)
          .filter(([, minutes]) => minutes > 0)
          .map(([column, minutes]) => (
            <FigureLine
              key={column}
              label={t(`timesheet.columns.${column}`)}
              value={formatTotalHours(minutes)}
            />
          ))}
        {timesheet.hasRates && (
          <FigureLine
            label={t('timesheet.cost')}
            value={
              row.isRateMissing ? t('timesheet.noRate') : formatMoney(row.cost, timesheet.currency)
            }
          />
        )}
      </View>
      {paidShifts.length > 0 && (
        <View>
          <Divider bold />
          {paidShifts.map(({ shift }, index) => (
            <PaidShiftRow key={index} shift={shift} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm, paddingHorizontal: SPACING.xxs },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  value: { flex: 1, textAlign: 'right' },
  shift: { paddingHorizontal: SPACING.xxs },
});
