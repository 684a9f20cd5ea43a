import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FigureTiles, ListCard, ListRow, Screen } from '../../components/common';
import { FairShareRow } from '../../components/memberMonth/FairShareRow';
import { HoursCard } from '../../components/memberMonth/HoursCard';
import { MemberMonthActions } from '../../components/memberMonth/MemberMonthActions';
import { ShiftCalendar } from '../../components/roster/month/ShiftCalendar';
import { MoveBar } from '../../components/rosterEditor/actionBars/MoveBar';
import { RosterOverlay } from '../../components/rosterEditor/overlays/RosterOverlay';
import { UnsavedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';
import { MissingMember } from '../../components/staff/MissingMember';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/api/useIsOffline';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useShiftMove } from '../../hooks/rosterEditor/useShiftMove';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { summarizeMemberMonth } from '../../scheduling/members/memberMonth';
import { buildGridRow } from '../../scheduling/roster/weekGrid';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';

function MemberMonth({ context, member, onCellPress, onOpenDetails }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const summary = summarizeMemberMonth(context, member.id);
  const { cells } = buildGridRow(context, member.id, context.dates);
  const figures = [
    { value: summary.nightCount, label: t('memberMonth.nights', { count: summary.nightCount }) },
    {
      value: t('memberMonth.weekendCount', summary),
      label: t('memberMonth.weekends', { count: summary.weekendCount }),
    },
    {
      value: t('memberMonth.dayCount', { count: summary.longestRunLength }),
      label: t('memberMonth.longestRun'),
    },
  ];

  return (
    <>
      <HoursCard context={context} member={member} summary={summary} />
      <Card style={styles.calendar}>
        <ShiftCalendar cells={cells} today={today} onCellPress={onCellPress} />
      </Card>
      <UnsavedEditsNotice />
      <FigureTiles figures={figures} />
      <ListCard>
        <FairShareRow context={context} membershipId={member.id} />
        <ListRow icon="account-outline" title={t('memberMonth.details')} onPress={onOpenDetails} />
      </ListCard>
    </>
  );
}

/** One member's part of a roster. A tap on a day edits that cell, as in the grid. */
export function MemberMonthScreen({ navigation, route }) {
  const { rosterId, membershipId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { context, queries } = useRosterContext(rosterId);
  const { movedAssignment, startMove, finishMove, cancelMove } = useShiftMove(rosterId, context);
  const [overlay, setOverlay] = useState(null);
  const member = context?.membersById.get(membershipId);

  if (!member) {
    return (
      <Screen title={t('common.tabs.roster')} queries={queries}>
        <MissingMember />
      </Screen>
    );
  }

  const handleOpenDetails = () => navigation.navigate('StaffDetail', { membershipId });

  function handleCellPress({ date }) {
    const cell = { membershipId, date };
    if (movedAssignment && !isOffline) finishMove(cell);
    else if (listActiveShiftTypes(context.shiftTypes).length > 0)
      setOverlay({ kind: 'assign', cell });
    else setOverlay({ kind: 'noShiftTypes' });
  }

  return (
    <Screen
      title={member.displayName}
      queries={queries}
      actions={
        <MemberMonthActions
          context={context}
          member={member}
          onOpenDetails={handleOpenDetails}
          onClear={(dates) => setOverlay({ kind: 'clear', scope: 'row', member, dates })}
        />
      }
      footer={
        movedAssignment && (
          <MoveBar context={context} assignment={movedAssignment} onCancel={cancelMove} />
        )
      }
    >
      <MemberMonth
        context={context}
        member={member}
        onCellPress={handleCellPress}
        onOpenDetails={handleOpenDetails}
      />
      <RosterOverlay
        overlay={overlay}
        context={context}
        dates={context.dates}
        onChange={setOverlay}
        onMove={startMove}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});
