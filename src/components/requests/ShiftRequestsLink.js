import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBusyReasonLookup, useClaimableShifts } from '../../hooks/requests/requestOptions';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useShiftRequests } from '../../hooks/requests/shiftRequests';
import { getRequestCategory } from '../../scheduling/requests/shiftRequests';
import { ListCard, ListRow, Pill, ShiftIcon } from '../common';

/** Opens the selected team's shift requests, and counts what awaits the user there. */
export function ShiftRequestsLink({ showsTeam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useSelectedTeam();
  const { data: requests = [] } = useShiftRequests();
  const findBusyReason = useBusyReasonLookup();
  const claimableShifts = useClaimableShifts();

  const listRequests = (...categories) =>
    requests.filter((request) => categories.includes(getRequestCategory(request, team)));
  const takeableOffers = listRequests('offered').filter(
    ({ date, shift }) => !findBusyReason(date, shift.shiftTypeId),
  );
  const availableCount = takeableOffers.length + claimableShifts.length;
  const unansweredCount = listRequests('toAnswer', 'toApprove').length;
  const pendingCount = listRequests('own').length;
  const summaries = [
    showsTeam && team.name,
    availableCount > 0 && t('requests.link.available', { count: availableCount }),
    pendingCount > 0 && t('requests.link.pending', { pendingCount }),
  ];

  return (
    <ListCard>
      <ListRow
        leading={<ShiftIcon icon="swap-horizontal" />}
        title={t('requests.title')}
        titleAccessory={
          unansweredCount > 0 && (
            <Pill tone="warning" label={t('requests.link.unanswered', { unansweredCount })} />
          )
        }
        subtitle={summaries.filter(Boolean).join(' · ') || t('requests.link.hint')}
        onPress={() => navigation.navigate('Requests')}
      />
    </ListCard>
  );
}
