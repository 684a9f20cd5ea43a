import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryRefreshControl, Screen } from '../../components/common';
import { OfferButton } from '../../components/requests/RequestButtons';
import { SwapOptionList } from '../../components/requests/SwapOptionList';
import { useColleagues } from '../../hooks/staff/members';
import { useNow } from '../../hooks/time/useNow';
import { useOwnShift } from '../../hooks/myShifts/ownShifts';
import { useLatestPublications } from '../../hooks/review/publications';
import { useBusyReasonLookup } from '../../hooks/requests/requestOptions';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useCreateShiftRequest, useRequestSetup } from '../../hooks/requests/shiftRequests';
import { getFirstName } from '../../scheduling/shifts/labels';
import { listSwapOptions } from '../../scheduling/requests/requestOptions';
import { showToast } from '../../services/toast';

function getOptionKey({ colleague, shift }) {
  return `${colleague.id} ${shift.date} ${shift.shiftType.id}`;
}

/** Proposes swapping the user's shift on `date` for one of a colleague's. */
export function SwapShiftScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { date } = route.params;
  const now = useNow();
  const ownShift = useOwnShift(useSelectedTeam().id, date);
  const publicationsQuery = useLatestPublications();
  const colleaguesQuery = useColleagues();
  const findBusyReason = useBusyReasonLookup();
  const { shiftTypes } = useRequestSetup();
  const createRequest = useCreateShiftRequest();
  const [selectedKey, setSelectedKey] = useState(null);

  const queries = [publicationsQuery, colleaguesQuery];
  const colleagues = colleaguesQuery.data;
  const options = useMemo(
    () =>
      ownShift && colleagues
        ? listSwapOptions({ ownShift, colleagues, shiftTypes, findBusyReason, now })
        : [],
    [ownShift, colleagues, shiftTypes, findBusyReason, now],
  );
  const selectedOption = options.find((option) => getOptionKey(option) === selectedKey);
  const name = selectedOption && getFirstName(selectedOption.colleague.displayName);

  function handleSent() {
    showToast({ type: 'success', message: t('requests.swap.done', { name }) });
    navigation.goBack();
  }

  function handleSend() {
    createRequest.mutate(
      {
        kind: 'swap',
        date,
        shiftTypeId: ownShift.shiftType.id,
        colleagueId: selectedOption.colleague.id,
        swapDate: selectedOption.shift.date,
      },
      { onSuccess: handleSent },
    );
  }

  const sendButton = (
    <Button
      requiresConnection
      disabled={!selectedOption}
      loading={createRequest.isPending}
      onPress={handleSend}
    >
      {selectedOption ? t('requests.swap.send', { name }) : t('requests.swap.choose')}
    </Button>
  );

  return (
    <Screen
      title={t('requests.swap.title')}
      queries={queries}
      scrollable={options.length === 0}
      footer={options.length > 0 && sendButton}
    >
      {options.length > 0 ? (
        <SwapOptionList
          ownShift={ownShift}
          options={options}
          selectedOption={selectedOption}
          refreshControl={<QueryRefreshControl queries={queries} />}
          onSelect={(option) => setSelectedKey(option && getOptionKey(option))}
        />
      ) : (
        <EmptyState
          icon="swap-horizontal"
          title={t('requests.swap.emptyTitle')}
          message={t('requests.swap.emptyMessage')}
        >
          {ownShift && <OfferButton shift={ownShift} onSuccess={() => navigation.goBack()} />}
        </EmptyState>
      )}
    </Screen>
  );
}
