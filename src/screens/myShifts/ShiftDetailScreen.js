import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  EmptyState,
  ListCard,
  ListRow,
  Note,
  Screen,
  ShiftIcon,
} from '../../components/common';
import { ShiftHero } from '../../components/myShifts/ShiftHero';
import { ShiftMembers } from '../../components/myShifts/ShiftMembers';
import { ShiftSkeleton } from '../../components/myShifts/ShiftSkeleton';
import { OfferButton } from '../../components/requests/RequestButtons';
import { RequestCard } from '../../components/requests/RequestCard';
import { useNow } from '../../hooks/time/useNow';
import { useOwnShift } from '../../hooks/myShifts/ownShifts';
import { useScheduleQuery } from '../../hooks/myShifts/useScheduleQuery';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { useShiftText } from '../../hooks/myShifts/useShiftText';
import { hasAgreedTo, listRequestsForShift } from '../../scheduling/requests/shiftRequests';
import { getShiftLink } from '../../services/notifications/notificationRoutes';
import { setTappedNotification } from '../../stores/notificationStores';
import { formatDate, formatLongDate } from '../../utils/format/formatDates';
import { formatDuration } from '../../utils/format/formatHours';

function ShiftDetail({ shift, requests }) {
  const { t } = useTranslation();
  const { describeChange } = useShiftText();
  const { change, isOnLeave, elapsedMinutes, team } = shift;
  const notes = [
    { icon: 'note-text-outline', title: t('myShifts.detail.shiftNote'), text: shift.note },
    { icon: 'calendar-text-outline', title: t('myShifts.detail.note'), text: shift.dayNote },
  ].filter(({ text }) => text !== '');

  return (
    <>
      <ShiftHero
        shift={shift}
        details={[
          { icon: 'briefcase-outline', text: `${team.name} · ${formatDuration(elapsedMinutes)}` },
        ]}
      />
      {isOnLeave && (
        <Note tone="warning" icon="calendar-remove" message={t('myShifts.detail.onLeave')} />
      )}
      {change && (
        <Note
          icon="pencil-outline"
          title={t('myShifts.detail.changed')}
          message={describeChange(change)}
        />
      )}
      {notes.length > 0 && (
        <ListCard>
          {notes.map(({ icon, title, text }) => (
            <ListRow
              key={icon}
              leading={<ShiftIcon icon={icon} />}
              title={title}
              subtitle={text}
              subtitleTone="neutral"
            />
          ))}
        </ListCard>
      )}
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!isOnLeave && <ShiftMembers shift={shift} />}
    </>
  );
}

/** The user's shift on `date` in any of their teams. Requests belong to the selected team only. */
export function ShiftDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { teamId, date } = route.params;
  const now = useNow();
  const { id: selectedTeamId, membershipId } = useSelectedTeam();
  const shift = useOwnShift(teamId, date);
  const scheduleQuery = useScheduleQuery(teamId);
  const { data: teamRequests = [] } = useShiftRequests();
  const isSelectedTeam = teamId === selectedTeamId;
  const requests = isSelectedTeam ? listRequestsForShift(teamRequests, membershipId, date) : [];

  // As a tap on the shift's reminder does, this selects the team and then opens the shift again.
  const handleSwitchTeam = () => setTappedNotification(getShiftLink(teamId, date));

  function renderFooter() {
    if (!shift || shift.isOnLeave || shift.startsAt <= now) return null;
    if (!isSelectedTeam) {
      return (
        <Button mode="contained-tonal" onPress={handleSwitchTeam}>
          {t('myShifts.detail.switchTeam')}
        </Button>
      );
    }
    if (requests.some((request) => hasAgreedTo(request, membershipId))) return null;
    return (
      <ButtonRow>
        <OfferButton shift={shift} />
        <Button requiresConnection onPress={() => navigation.navigate('SwapShift', { date })}>
          {t('requests.swap.title')}
        </Button>
      </ButtonRow>
    );
  }

  return (
    <Screen
      title={formatDate(date)}
      queries={[scheduleQuery]}
      skeleton={<ShiftSkeleton />}
      footer={renderFooter()}
    >
      {shift ? (
        <ShiftDetail shift={shift} requests={requests} />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('myShifts.detail.noShiftTitle')}
          message={t('myShifts.detail.noShiftMessage', { date: formatLongDate(date) })}
        />
      )}
    </Screen>
  );
}
