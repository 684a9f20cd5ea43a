import { useTranslation } from 'react-i18next';

import { useBusyReasonLookup } from '../../hooks/requests/requestOptions';
import { useApprovalPreviewer } from '../../hooks/requests/useApprovalPreviewer';
import { useRequestWarnings } from '../../hooks/requests/useRequestWarnings';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getRequestCategory } from '../../scheduling/requests/shiftRequests';
import { ButtonRow, Note } from '../common';
import { ApprovalActions } from './ApprovalActions';
import { AcceptButton, BackOutButton, DeclineButton, WithdrawButton } from './RequestButtons';

function AnswerActions({ request, canDecline = true }) {
  const listWarnings = useRequestWarnings();
  const { date, shift, requester, swapDate } = request;
  const { shiftTypeId, details } = shift;
  const warnings = listWarnings({
    date,
    shiftTypeId,
    details,
    ownerId: requester.id,
    givenDate: swapDate,
  });
  return (
    <>
      {warnings.map(({ title, detail }) => (
        <Note key={title} tone="warning" title={title} message={detail} />
      ))}
      <ButtonRow>
        {canDecline && <DeclineButton request={request} />}
        <AcceptButton request={request} />
      </ButtonRow>
    </>
  );
}

function SwapActions({ request }) {
  const { t } = useTranslation();
  const findBusyReason = useBusyReasonLookup();
  if (findBusyReason(request.date, request.shift.shiftTypeId) !== 'excluded') {
    return <AnswerActions request={request} />;
  }
  return (
    <>
      <Note tone="muted" message={t('requests.busyReasons.excluded')} />
      <DeclineButton request={request} />
    </>
  );
}

function OfferActions({ request }) {
  const { t } = useTranslation();
  const isManager = useSelectedTeam().role === 'manager';
  const findBusyReason = useBusyReasonLookup();
  const busyReason = findBusyReason(request.date, request.shift.shiftTypeId);

  if (!busyReason) return <AnswerActions request={request} canDecline={isManager} />;
  if (isManager) return <DeclineButton request={request} />;
  return <Note tone="muted" message={t(`requests.busyReasons.${busyReason}`)} />;
}

function OwnActions({ request }) {
  const isRequester = useSelectedTeam().membershipId === request.requester.id;
  return isRequester ? <WithdrawButton request={request} /> : <BackOutButton request={request} />;
}

function SingleApprovalActions({ request }) {
  return <ApprovalActions request={request} previewer={useApprovalPreviewer(request.rosterId)} />;
}

const COMPONENTS_BY_CATEGORY = {
  toApprove: SingleApprovalActions,
  toAnswer: SwapActions,
  own: OwnActions,
  offered: OfferActions,
  betweenColleagues: DeclineButton,
};

/** What the user can do with a pending `request`. */
export function RequestActions({ request }) {
  const Actions = COMPONENTS_BY_CATEGORY[getRequestCategory(request, useSelectedTeam())];
  return <Actions request={request} />;
}
