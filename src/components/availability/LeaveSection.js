import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { Button, ListCard, ListRow, Pill, SectionHeader } from '../common';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';
import { DeleteLeaveDialog } from './DeleteLeaveDialog';
import { LeaveEditorSheet } from './LeaveEditorSheet';

const TONES_BY_STATUS = { requested: 'warning', approved: 'success', declined: 'error' };

function LeaveRow({ entry, today, onPress }) {
  const { t } = useTranslation();
  const { type, status } = entry;
  return (
    <ListRow
      icon={ICONS_BY_LEAVE_TYPE[type]}
      title={formatLeaveDates(entry, today)}
      subtitle={`${t(`availability.leave.types.${type}`)} · ${formatLeaveLength(entry)}`}
      trailing={
        <Pill tone={TONES_BY_STATUS[status]} label={t(`availability.leave.statuses.${status}`)} />
      }
      onPress={onPress}
    />
  );
}

/** One member's leave, with the actions that the user's role allows. */
export function LeaveSection({ membershipId, memberLeave }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const isManager = useSelectedTeam().role === 'manager';
  const [showsPast, setShowsPast] = useState(false);
  const [overlay, setOverlay] = useState(null);
  const handleDismiss = () => setOverlay(null);

  const isPast = ({ endDate, status }) => endDate < today && status !== 'requested';
  const visibleLeave = memberLeave.filter((entry) => showsPast || !isPast(entry));

  function getPressHandler(entry) {
    if (isManager) return () => setOverlay({ kind: 'editor', entry });
    return entry.status === 'requested' ? () => setOverlay({ kind: 'delete', entry }) : undefined;
  }

  return (
    <>
      <SectionHeader
        title={t('availability.leave.title')}
        action={
          memberLeave.some(isPast) && (
            <Button compact mode="text" onPress={() => setShowsPast(!showsPast)}>
              {showsPast ? t('availability.leave.hidePast') : t('availability.leave.showPast')}
            </Button>
          )
        }
      />
      <ListCard>
        {visibleLeave.map((entry) => (
          <LeaveRow key={entry.id} entry={entry} today={today} onPress={getPressHandler(entry)} />
        ))}
        {visibleLeave.length === 0 && (
          <ListRow
            icon={ICONS_BY_LEAVE_TYPE.annual}
            title={t('availability.leave.emptyTitle')}
            subtitle={t('availability.leave.emptyMessage')}
          />
        )}
      </ListCard>
      {overlay?.kind === 'editor' && (
        <LeaveEditorSheet
          membershipId={membershipId}
          memberLeave={memberLeave}
          entry={overlay.entry}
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
