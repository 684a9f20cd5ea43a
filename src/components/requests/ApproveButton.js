import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveShiftRequests } from '../../hooks/requests/shiftRequests';
import { countRemainingPublishes } from '../../scheduling/publications/publishQuota';
import { useServices } from '../../services/ServicesContext';
import { formatDayAndMonth } from '../../utils/format/formatDates';
import { UpgradeSheet } from '../billing/UpgradeSheet';
import { Button, ConfirmDialog } from '../common';

/**
 * Publishes `requests` as one version. It asks before using a free publish, and opens the payment sheet
 * when none is left.
 */
export function ApproveButton({ requests, quota, compact, disabled }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const approveRequests = useApproveShiftRequests();
  // A refetch while the confirmation is open must not change what is approved.
  const [requestsToConfirm, setRequestsToConfirm] = useState(null);
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const resetDate = formatDayAndMonth(quota.resetsOn);
  const remainingCount = countRemainingPublishes(quota);
  const usesFreePublish = remainingCount > 0 && remainingCount < Infinity;

  function sendApproval(approvedRequests) {
    setRequestsToConfirm(null);
    approveRequests.mutate(approvedRequests, {
      onSuccess: () => haptics.playSuccess(),
      errorHandlers: { quota_exceeded: () => setIsUpgradeOpen(true) },
    });
  }

  return (
    <>
      <Button
        compact={compact}
        requiresConnection
        disabled={disabled && !approveRequests.isPending}
        loading={approveRequests.isPending}
        onPress={() => (usesFreePublish ? setRequestsToConfirm(requests) : sendApproval(requests))}
      >
        {t('requests.approval.approve')}
      </Button>
      <ConfirmDialog
        visible={requestsToConfirm !== null}
        title={t('review.publish.confirmTitle')}
        message={t('review.publish.confirmMessage', { resetDate })}
        confirmLabel={t('review.publish.confirmAction')}
        requiresConnection
        onConfirm={() => sendApproval(requestsToConfirm)}
        onDismiss={() => setRequestsToConfirm(null)}
      />
      <UpgradeSheet
        visible={isUpgradeOpen}
        reason={t('requests.approval.upgradeReason', { resetDate })}
        onDismiss={() => setIsUpgradeOpen(false)}
      />
    </>
  );
}
