import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBusyReasonLookup } from '../../hooks/requests/requestOptions';
import { useRestWarningLookup } from '../../hooks/requests/useRestWarningLookup';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getRequestCategory } from '../../scheduling/requests/shiftRequests';
import { ButtonRow, Note } from '../common';
import { ApprovalActions } from './ApprovalActions';
import { PublishActions } from './PublishActions';
import { AcceptButton, DeclineButton, WithdrawButton } from './RequestButtons';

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

const COMPONENTS_BY_CATEGORY = {
  toApprove: ApprovalActions,
  toPublish: PublishActions,
  toAnswer: AnswerActions,
  own: WithdrawButton,
  offered: OfferActions,
  betweenColleagues: DeclineButton,
};

/** What the user can do with `request` now. Renders nothing when they can only wait. */
export function RequestActions({ request }) {
  const team = useSelectedTeam();
  const category = getRequestCategory(request, team);
  const canWithdraw = request.requester.id === team.membershipId && request.status !== 'approved';
  if (category === 'closed' || (category === 'own' && !canWithdraw)) return null;

  const Actions = COMPONENTS_BY_CATEGORY[category];
  return (
    <View style={styles.actions}>
      <Actions request={request} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
