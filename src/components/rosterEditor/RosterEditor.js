import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { usePatterns } from '../../hooks/setup/patterns';
import { useQuickAssign } from '../../hooks/rosterEditor/useQuickAssign';
import { useRosterPrefetch } from '../../hooks/roster/rosters';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useShiftMove } from '../../hooks/rosterEditor/useShiftMove';
import { useUndo } from '../../hooks/rosterEditor/useUndo';
import { useRosterMode } from '../../hooks/roster/useRosterMode';
import { useRosterWeek } from '../../hooks/roster/useRosterWeek';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { IconButton, QueryRefreshControl, QueryState, Screen } from '../common';
import { NotificationBell } from '../notifications/NotificationBell';
import { PeriodSwitcher } from '../roster/PeriodSwitcher';
import { RosterSkeleton } from '../roster/RosterSkeleton';
import { SwipeArea } from '../roster/SwipeArea';
import { DayActionBar } from './actionBars/DayActionBar';
import { MoveBar } from './actionBars/MoveBar';
import { OfflinePublication } from './OfflineRoster';
import { QuickAssignBar } from './actionBars/QuickAssignBar';
import { RosterBody } from './RosterBody';
import { RosterMenu } from './overlays/RosterMenu';
import { RosterOverlay } from './overlays/RosterOverlay';
import { RosterToolbar } from './RosterToolbar';
import { UnsavedEditsNotice } from './unsavedEdits/UnsavedEditsNotice';
import { WeekActionBar } from './actionBars/WeekActionBar';

function getTargetOverlay({ date, membershipId, shiftTypeId }) {
  if (membershipId) return { kind: 'assign', cell: { membershipId, date } };
  return shiftTypeId ? { kind: 'findCover', slot: { date, shiftTypeId } } : null;
}

/**
 * The Roster tab of a team that has rosters. Each new `target` (the route's params) selects its
 * `rosterId` or `date`, and opens the cell of its `membershipId` or the gap of its `shiftTypeId`.
 * `rosterList` is the loaded result of `useRosterList`.
 */
export function RosterEditor({ rosterList, publications, target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { includeDate } = rosterList;
  const rosters = rosterList.query.data;
  const week = useRosterWeek(rosters);
  const rosterId = week.roster.id;
  useRosterPrefetch(rosterId);
  const { context, queries: contextQueries } = useRosterContext(rosterId, week.roster);
  const patternsQuery = usePatterns();
  const queries = [...contextQueries, patternsQuery];
  const { canUndo, undoEdit } = useUndo(context);
  const quickAssign = useQuickAssign(rosterId, context);
  const { movedAssignment, startMove, finishMove, cancelMove } = useShiftMove(rosterId, context);
  const [mode, setMode] = useRosterMode(week.roster.weeks);
  const [overlay, setOverlay] = useState(null);
  const [quickShiftType, setQuickShiftType] = useState(null);
  const [appliedTarget, setAppliedTarget] = useState(null);
  const isQuickAssign = mode === 'quickAssign';
  const view = isQuickAssign ? 'week' : mode;
  const roster = context?.roster ?? week.roster;
  const shiftTypes = listActiveShiftTypes(context?.shiftTypes ?? []);
  const earliestDate =
    week.targetDate < week.roster.endDate ? week.targetDate : week.roster.endDate;

  useEffect(() => includeDate(earliestDate), [earliestDate, includeDate]);

  if (target && target !== appliedTarget) {
    setAppliedTarget(target);
    setMode('week');
    setOverlay(getTargetOverlay(target));
    if (target.date) week.selectDate(target.date);
    else week.selectRoster(rosters.find(({ id }) => id === target.rosterId) ?? week.roster);
  }

  const publication = publications.find((candidate) => candidate.rosterId === rosterId);
  if (isOffline && !context && publication && !isQuickAssign) {
    return <OfflinePublication publication={publication} week={week} />;
  }

  // An undone edit in another week would otherwise go unseen.
  function handleUndo() {
    const { changes, noteChanges } = undoEdit();
    const changedDates = [...changes, ...noteChanges].map(({ date }) => date);
    const visibleDates = { day: [week.selectedDate], month: context.dates }[mode] ?? week.dates;
    if (changedDates.length > 0 && !changedDates.some((date) => visibleDates.includes(date))) {
      week.selectDate(changedDates[0]);
    }
  }

  function handleCellPress({ membershipId, date }) {
    const cell = { membershipId, date };
    if (movedAssignment && !isOffline) finishMove(cell);
    else if (shiftTypes.length === 0) setOverlay({ kind: 'noShiftTypes' });
    else if (isQuickAssign && !isOffline) quickAssign(cell, quickShiftType?.id ?? null);
    else setOverlay({ kind: 'assign', cell });
  }

  function handleStartQuickAssign() {
    if (shiftTypes.length === 0) {
      setOverlay({ kind: 'noShiftTypes' });
    } else {
      cancelMove();
      setQuickShiftType(shiftTypes[0]);
      setMode('quickAssign');
    }
  }

  const actions = isQuickAssign ? (
    <IconButton icon="check" label={t('common.done')} onPress={() => setMode('week')} />
  ) : (
    context && (
      <>
        <IconButton
          icon="brush"
          label={t('roster.quickAssign.title')}
          requiresConnection
          onPress={handleStartQuickAssign}
        />
        <RosterMenu
          context={context}
          dates={mode === 'month' ? null : week.dates}
          onOpenOverlay={setOverlay}
        />
      </>
    )
  );

  const rosterActionBar = <WeekActionBar context={context} patterns={patternsQuery.data} />;
  const footersByMode = {
    month: rosterActionBar,
    week: rosterActionBar,
    day: <DayActionBar context={context} date={week.selectedDate} onOpenOverlay={setOverlay} />,
    quickAssign: (
      <QuickAssignBar
        shiftTypes={shiftTypes}
        selectedShiftType={quickShiftType}
        onSelect={setQuickShiftType}
      />
    ),
  };

  return (
    <Screen
      surface={mode !== 'day'}
      scrollable={false}
      title={isQuickAssign ? t('roster.quickAssign.title') : undefined}
      leading={
        <>
          <IconButton
            icon="undo"
            label={t('roster.actions.undo')}
            disabled={!canUndo || !context}
            requiresConnection
            onPress={handleUndo}
          />
          {!isQuickAssign && <NotificationBell />}
        </>
      }
      actions={actions}
      footer={
        context &&
        patternsQuery.data && (
          <>
            <UnsavedEditsNotice />
            {movedAssignment ? (
              <MoveBar context={context} assignment={movedAssignment} onCancel={cancelMove} />
            ) : (
              footersByMode[mode]
            )}
          </>
        )
      }
    >
      <PeriodSwitcher
        week={week}
        view={view}
        detail={
          roster.status === 'draft' &&
          roster.version > 0 &&
          t('roster.status.staffSee', { version: roster.version })
        }
        onLabelPress={() => setOverlay({ kind: 'rosterList' })}
        onAddRoster={() => navigation.navigate('NewRoster')}
      />
      <RosterToolbar roster={roster} mode={mode} onViewChange={setMode} />
      <SwipeArea {...week.getStepHandlers(view)}>
        <QueryState queries={queries} skeleton={<RosterSkeleton style={styles.skeleton} />}>
          {context && (
            <RosterBody
              context={context}
              week={week}
              mode={mode}
              refreshControl={<QueryRefreshControl queries={queries} />}
              onModeChange={setMode}
              onCellPress={handleCellPress}
              onOpenOverlay={setOverlay}
            />
          )}
        </QueryState>
      </SwipeArea>
      <RosterOverlay
        overlay={overlay}
        rosterList={rosterList}
        week={week}
        context={context}
        onChange={setOverlay}
        onMove={startMove}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
});
