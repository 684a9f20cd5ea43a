import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeave } from '../../hooks/availability/leave';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { formatHours } from '../../utils/format/formatHours';
import { Button, ListCard, ListRow, Pill, QueryState, SectionHeader } from '../common';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';
import { DeleteLeaveDialog } from './DeleteLeaveDialog';
import { LeaveEditorSheet } from './LeaveEditorSheet';

const TONES_BY_STATUS = { requested: 'warning', approved: 'success', declined: 'error' };

function LeaveRow({ entry, today, onPress }) {
  const { t } = useTranslation();
  const { type, status, hours } = entry;
  const details = [
    t(`availability.leave.types.${type}`),
    formatLeaveLength(entry),
    hours > 0 && formatHours(hours),
  ];
  return (
    <ListRow
      icon={ICONS_BY_LEAVE_TYPE[type]}
      title={formatLeaveDates(entry, today)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Pill tone={TONES_BY_STATUS[status]} label={t(`availability.leave.statuses.${status}`)} />
      }
      onPress={onPress}
    />
  );
}

/** A member's decided leave that has ended, latest first. */
function PastLeave({ membershipId, today, getPressHandler }) {
  const { t } = useTranslation();
  const leaveQuery = useLeave({ membershipId, endDate: today });
  const pastLeave = (leaveQuery.data ?? [])
    .filter(({ endDate, status }) => endDate < today && status !== 'requested')
    .reverse();

  return (
    <QueryState inline queries={[leaveQuery]}>
      <ListCard>
        {pastLeave.map((entry) => (
          <LeaveRow key={entry.id} entry={entry} today={today} onPress={getPressHandler(entry)} />
        ))}
        {pastLeave.length === 0 && (
          <ListRow icon="history" title={t('availability.leave.noPast')} />
        )}
      </ListCard>
    </QueryState>
  );
}

/** One member's leave, with the actions that the user's role allows. */
export function LeaveSection({ membershipId, upcomingLeave }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const isManager = useSelectedTeam().role === 'manager';
  const [showsPast, setShowsPast] = useState(false);
  const [overlay, setOverlay] = useState(null);
  const handleDismiss = () => setOverlay(null);

  function getPressHandler(entry) {
    if (isManager) return () => setOverlay({ kind: 'editor', entry });
    return entry.status === 'requested' ? () => setOverlay({ kind: 'delete', entry }) : undefined;
  }

  return (
    <>
      <SectionHeader
        title={t('availability.leave.title')}
        action={
          <Button compact mode="text" onPress={() => setShowsPast(!showsPast)}>
            {showsPast ? t('availability.leave.hidePast') : t('availability.leave.showPast')}
          </Button>
        }
      />
      <ListCard>
        {upcomingLeave.map((entry) => (
          <LeaveRow key={entry.id} entry={entry} today={today} onPress={getPressHandler(entry)} />
        ))}
        {upcomingLeave.length === 0 && (
          <ListRow
            icon={ICONS_BY_LEAVE_TYPE.annual}
            title={t('availability.leave.emptyTitle')}
            subtitle={t('availability.leave.emptyMessage')}
          />
        )}
      </ListCard>
      {showsPast && (
        <PastLeave membershipId={membershipId} today={today} getPressHandler={getPressHandler} />
      )}
      {overlay?.kind === 'editor' && (
        <LeaveEditorSheet
          membershipId={membershipId}
          entry={upcomingLeave.find(({ id }) => id === overlay.entry.id) ?? overlay.entry}
          onDelete={() => setOverlay({ ...overlay, kind: 'delete' })}
          onDismiss={handleDismiss}
        />
      )}
      {overlay?.kind === 'delete' && (
        <DeleteLeaveDialog entry={overlay.entry} isManager={isManager} onDismiss={handleDismiss} />
      )}
    </>
  );
}
