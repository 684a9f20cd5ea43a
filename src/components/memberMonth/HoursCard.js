import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { OPACITY, RADIUS, SPACING } from '../../constants/theme';
import { listSkillNames } from '../../scheduling/members/memberSkills';
import { formatDateRange, formatDayAndShortMonth } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { parseDate } from '../../utils/time/dates';
import { Avatar, Card, Pill, ToneText } from '../common';

const BAR_HEIGHT = 6;

/** "1 – 28 March" or "15 Feb – 14 Mar", which both leave room for the pill. */
function formatPeriod(startDate, endDate) {
  if (isSameMonth(parseDate(startDate), parseDate(endDate)))
    return formatDateRange(startDate, endDate);
  return [startDate, endDate].map(formatDayAndShortMonth).join(' – ');
}

function HoursPill({ summary: { hoursFlag, assignedMinutes, dueMinutes } }) {
  const { t } = useTranslation();
  const hours = formatMinutesAsHours(Math.abs(assignedMinutes - dueMinutes));
  const appearance =
    hoursFlag === 'none' ? { tone: 'success', icon: 'check' } : { tone: 'warning' };
  return <Pill label={t(`memberMonth.hoursFlag.${hoursFlag}`, { hours })} {...appearance} />;
}

/** Shifts, then leave in a lighter shade, then what is left of the target. */
function HoursBar({ summary: { assignedMinutes, leaveMinutes, dueMinutes } }) {
  const { colors } = useTheme();
  const backgroundColor = colors.primary;
  return (
    <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
      <View style={{ flexGrow: assignedMinutes, backgroundColor }} />
      <View style={[styles.leave, { flexGrow: leaveMinutes, backgroundColor }]} />
      <View style={{ flexGrow: Math.max(0, dueMinutes - assignedMinutes) }} />
    </View>
  );
}

/** `summary` comes from `summarizeMemberMonth`. */
export function HoursCard({ context: { dates, skills }, member, summary }) {
  const { t } = useTranslation();
  const hasTarget = summary.targetMinutes > 0;
  const details = [
    listSkillNames(member, skills).join(', '),
    t(`staff.contracts.${member.contract}`),
  ];
  const hours = t(summary.leaveMinutes > 0 ? 'memberMonth.hoursWithLeave' : 'memberMonth.hours', {
    assigned: formatMinutesAsHours(summary.assignedMinutes),
    leave: formatMinutesAsHours(summary.leaveMinutes),
  });
  const target = formatMinutesAsHours(summary.targetMinutes);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={member.displayName} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="titleMedium">{formatPeriod(dates[0], dates.at(-1))}</Text>
            {hasTarget && <HoursPill summary={summary} />}
          </View>
          <ToneText>{details.filter(Boolean).join(' · ')}</ToneText>
        </View>
      </View>
      {hasTarget && <HoursBar summary={summary} />}
      <ToneText>
        {t(hasTarget ? 'memberMonth.ofTarget' : 'memberMonth.noTarget', { hours, target })}
      </ToneText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  text: { flex: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  bar: { flexDirection: 'row', height: BAR_HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
  leave: { opacity: OPACITY.disabled },
});
