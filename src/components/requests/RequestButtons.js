import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAcceptShiftRequest,
  useCreateShiftRequest,
  useDeclineShiftRequest,
  useReopenShiftRequest,
  useWithdrawShiftRequest,
} from '../../hooks/requests/shiftRequests';
import { showToast } from '../../services/toast';
import { Button, ConfirmDialog } from '../common';

/** Runs `mutation` with `variables` after a confirmation. `action` is a key of `requests.actions`. */
function ConfirmedActionButton({
  action,
  mutation,
  variables,
  mode,
  compact = true,
  destructive,
  onSuccess,
}) {
  const { t } = useTranslation();
  // A refetch while the confirmation is open must not change what is confirmed.
  const [variablesToConfirm, setVariablesToConfirm] = useState(null);

  function handleConfirm() {
    setVariablesToConfirm(null);
    mutation.mutate(variablesToConfirm, { onSuccess });
  }

  return (
    <>
      <Button
        mode={mode}
        compact={compact}
        requiresConnection
        loading={mutation.isPending}
        onPress={() => setVariablesToConfirm(variables)}
      >
        {t(`requests.actions.${action}.label`)}
      </Button>
      <ConfirmDialog
        visible={variablesToConfirm !== null}
        title={t(`requests.actions.${action}.title`)}
        message={t(`requests.actions.${action}.message`)}
        confirmLabel={t(`requests.actions.${action}.confirm`)}
        destructive={destructive}
        requiresConnection
        onConfirm={handleConfirm}
        onDismiss={() => setVariablesToConfirm(null)}
      />
    </>
  );
}

export function OfferButton({ shift: { date, shiftType }, onSuccess }) {
  const { t } = useTranslation();
  const createRequest = useCreateShiftRequest();

  function handleSuccess({ isNobodyFree }) {
    showToast(
      isNobodyFree
        ? { type: 'info', message: t('requests.progress.nobodyFree') }
        : { type: 'success', message: t('requests.actions.offer.done') },
    );
    onSuccess?.();
  }

  return (
    <ConfirmedActionButton
      action="offer"
      mutation={createRequest}
      variables={{ kind: 'offer', date, shiftTypeId: shiftType.id }}
      mode="outlined"
      compact={false}
      onSuccess={handleSuccess}
    />
  );
}

export function AcceptButton({ request }) {
  const acceptRequest = useAcceptShiftRequest();
  return (
    <ConfirmedActionButton
      action={request.kind === 'offer' ? 'take' : 'accept'}
      mutation={acceptRequest}
      variables={request.id}
    />
  );
}

export function DeclineButton({ request, action = 'decline' }) {
  const declineRequest = useDeclineShiftRequest();
  return (
    <ConfirmedActionButton
      action={action}
      mutation={declineRequest}
      variables={request}
      mode="outlined"
      destructive
    />
  );
}

/** Takes back the user's agreement. An offer opens again, and a swap ends. */
export function BackOutButton({ request }) {
  const reopenRequest = useReopenShiftRequest();
  if (request.kind === 'swap') return <DeclineButton request={request} action="backOutOfSwap" />;
  return (
    <ConfirmedActionButton
      action="backOutOfOffer"
      mutation={reopenRequest}
      variables={request.id}
      mode="outlined"
      destructive
    />
  );
}

export function WithdrawButton({ request }) {
  const withdrawRequest = useWithdrawShiftRequest();
  return (
    <ConfirmedActionButton
      action="withdraw"
      mutation={withdrawRequest}
      variables={request.id}
      mode="outlined"
      destructive
    />
  );
}
