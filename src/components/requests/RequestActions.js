import { useTranslation } from 'react-i18next';

import { useBusyReasonLookup } from '../../hooks/requests/requestOptions';
import { useApprovalPreviewer } from '../../hooks/requests/useApprovalPreviewer';
import { useRestWarningLookup } from '../../hooks/requests/useRestWarningLookup';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getRequestCategory } from '../../scheduling/requests/shiftRequests';
import { ButtonRow, Note } from '../common';
import { ApprovalActions } from './ApprovalActions';
import { AcceptButton, BackOutButton, DeclineButton, WithdrawButton } from './RequestButtons';

function AnswerActions({ request, canDecline = true }) {
  const findRestWarning = useRestWarningLookup();
  const { date, shift, swapDate } = request;
  const warning = findRestWarning({ date, shiftType: shift }, swapDate);
  return (
    <>
      {warning && <Note tone="warning" title={warning.title} message={warning.detail} />}
      <ButtonRow>
        {canDecline && <DeclineButton request={request} />}
        <AcceptButton request={request} />
      </ButtonRow>
    </>
  );
}

function OfferActions({ request }) {
  const { t } = useTranslation();
  const isManager = useSelectedTeam().role === 'manager';
  const findBusyReason = useBusyReasonLookup();
  const busyReason = findBusyReason(request.date);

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
  toAnswer: AnswerActions,
  own: OwnActions,
  offered: OfferActions,
  betweenColleagues: DeclineButton,
};

/** What the user can do with a pending `request`. */
export function RequestActions({ request }) {
  const Actions = COMPONENTS_BY_CATEGORY[getRequestCategory(request, useSelectedTeam())];
  return <Actions request={request} />;
}
