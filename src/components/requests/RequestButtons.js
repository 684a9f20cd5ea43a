import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAcceptShiftRequest,
  useCreateShiftRequest,
  useDeclineShiftRequest,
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
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    showToast({ type: 'success', message: t(`requests.actions.${action}.done`) });
    onSuccess?.();
  }

  function handleConfirm() {
    setIsConfirming(false);
    mutation.mutate(variables, { onSuccess: handleSuccess });
  }

  return (
    <>
      <Button
        mode={mode}
        compact={compact}
        requiresConnection
        loading={mutation.isPending}
        onPress={() => setIsConfirming(true)}
      >
        {t(`requests.actions.${action}.label`)}
      </Button>
      <ConfirmDialog
        visible={isConfirming}
        title={t(`requests.actions.${action}.title`)}
        message={t(`requests.actions.${action}.message`)}
        confirmLabel={t(`requests.actions.${action}.confirm`)}
        destructive={destructive}
        requiresConnection
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function OfferButton({ shift: { date, shiftType }, onSuccess }) {
  const createRequest = useCreateShiftRequest();
  return (
    <ConfirmedActionButton
      action="offer"
      mutation={createRequest}
      variables={{ kind: 'offer', date, shiftTypeId: shiftType.id }}
      mode="outlined"
      compact={false}
      onSuccess={onSuccess}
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

export function DeclineButton({ request }) {
  const declineRequest = useDeclineShiftRequest();
  return (
    <ConfirmedActionButton
      action="decline"
      mutation={declineRequest}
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
