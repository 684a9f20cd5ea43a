import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useOwnMonth } from '../../hooks/myShifts/useOwnMonth';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { findEarlierRange } from '../../scheduling/publications/ownCalendar';
import { sumWork } from '../../scheduling/publications/personalSchedule';
import { getPeriodRange } from '../../scheduling/timesheet/periods';
import { formatDateRange, formatMonth } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Card, Icon, IconButton, Note, QueryState, ToneText, Touchable } from '../common';
import { ShiftCalendar } from '../roster/month/ShiftCalendar';
import { OwnWeekStrip } from './OwnWeekStrip';

const getMonth = (date) => date.slice(0, 7);

function CalendarHeader({ title, totals, isExpanded, onPress }) {
  const { t } = useTranslation();
  const totalsText =
    totals &&
    t('myShifts.month.totals', {
      count: totals.shiftCount,
      hours: formatMinutesAsHours(totals.minutes),
    });
  const action = t(isExpanded ? 'myShifts.month.collapse' : 'myShifts.month.expand');

  return (
    <Touchable
      aria-label={[title, totalsText, action].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.header}
    >
      <View style={styles.headerText}>
        <ToneText variant="titleMedium" tone="neutral">
          {title}
        </ToneText>
        {totals && <ToneText>{totalsText}</ToneText>}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

function OwnMonth({ teams, initialMonth, onCollapse, onShiftPress }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const isOffline = useIsOffline();
  const [month, setMonth] = useState(initialMonth);
  const { cells, incompleteQueries, ...totals } = useOwnMonth(teams, month);
  const isComplete = incompleteQueries.length === 0;
  const year = month.slice(0, 4);

  const stepMonth = (offset) =>
    setMonth(getMonth(getPeriodRange('month', `${month}-01`, offset).startDate));

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('timesheet.previous.month')}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('timesheet.next.month')}
          onPress={() => stepMonth(1)}
        />
        <CalendarHeader
          title={today.startsWith(year) ? formatMonth(month) : `${formatMonth(month)} ${year}`}
          totals={isComplete && totals}
          isExpanded
          onPress={onCollapse}
        />
      </View>
      <ShiftCalendar
        cells={cells}
        today={today}
        // Shift detail reads only the rosters that have not ended.
        isPressable={({ shift }) => Boolean(shift?.publication)}
        onCellPress={({ shift }) => onShiftPress(shift)}
      />
      {!isComplete && (
        <View style={styles.status}>
          {isOffline ? (
            <Note tone="muted" icon="cloud-off-outline" message={t('myShifts.month.offline')} />
          ) : (
            <QueryState
              inline
              queries={incompleteQueries}
              skeleton={<ActivityIndicator aria-label={t('common.loading')} />}
            />
          )}
        </View>
      )}
    </>
  );
}

/** The week of `days`, from `buildPersonalSchedule`, which opens to the user's month. */
export function OwnCalendar({ teams, days, onShiftPress }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = days.map(({ date }) => date);
  const isThisWeek = dates.includes(today);
  // Another team's roster can have ended within the week.
  const isComplete = teams.every(({ publications }) => !findEarlierRange(publications, dates));

  return (
    <Card style={styles.card}>
      {isExpanded ? (
        <OwnMonth
          teams={teams}
          initialMonth={getMonth(isThisWeek ? today : dates[0])}
          onCollapse={() => setIsExpanded(false)}
          onShiftPress={onShiftPress}
        />
      ) : (
        <>
          <View style={styles.row}>
            <CalendarHeader
              title={isThisWeek ? t('myShifts.thisWeek') : formatDateRange(dates[0], dates.at(-1))}
              totals={isComplete && sumWork(days.flatMap(({ shifts }) => shifts))}
              onPress={() => setIsExpanded(true)}
            />
          </View>
          <OwnWeekStrip days={days} onShiftPress={onShiftPress} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    padding: SPACING.sm,
  },
  // The totals wrap below a title that leaves them no room.
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  status: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
