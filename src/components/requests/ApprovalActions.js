import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { useConflictText } from '../../hooks/review/useConflictText';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useApproveShiftRequest } from '../../hooks/requests/shiftRequests';
import { useTeam } from '../../hooks/teams/teams';
import { isBlocking } from '../../scheduling/rules/conflicts';
import { getShortNames } from '../../scheduling/shifts/labels';
import { countRemainingPublishes } from '../../scheduling/publications/publishQuota';
import { previewApproval } from '../../scheduling/requests/requestApproval';
import { listTransfers } from '../../scheduling/requests/shiftRequests';
import { showToast } from '../../services/toast';
import { formatDayAndMonth } from '../../utils/format/formatDates';
import { UpgradeSheet } from '../billing/UpgradeSheet';
import { Button, ButtonRow, Note, QueryState, Skeleton, SkeletonBlock } from '../common';
import { DeclineButton } from './RequestButtons';

function PreviewNotes({ context, preview: { isStale, conflicts } }) {
  const { t } = useTranslation();
  const { describeConflict } = useConflictText();

  if (isStale) {
    return (
      <Note
        tone="error"
        title={t('requests.approval.staleTitle')}
        message={t('requests.approval.staleMessage')}
      />
    );
  }
  if (conflicts.length === 0) {
    return <Note tone="success" message={t('requests.approval.noWarnings')} />;
  }

  const shortNames = getShortNames(context.members);
  return conflicts.map((conflict, index) => {
    const { title, detail } = describeConflict(conflict);
    return (
      <Note
        key={index}
        tone={isBlocking(conflict) ? 'error' : 'warning'}
        title={`${shortNames.get(conflict.membershipId)}: ${title}`}
        message={detail}
      />
    );
  });
}

function QuotaNote({ request, quota }) {
  const { t } = useTranslation();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const resetDate = formatDayAndMonth(quota.resetsOn);
  const lapsesBeforeReset = listTransfers(request).some(({ date }) => date < quota.resetsOn);

  return (
    <>
      <Note
        tone="warning"
        icon={null}
        title={t('requests.approval.noPublishTitle')}
        message={t('requests.approval.noPublishMessage', {
          resetDate,
          context: lapsesBeforeReset ? 'lapses' : undefined,
        })}
        action={
          <Button mode="outlined" compact requiresConnection onPress={() => setIsUpgradeOpen(true)}>
            {t('billing.upgrade')}
          </Button>
        }
      />
      <UpgradeSheet
        visible={isUpgradeOpen}
        reason={t('review.publish.upgradeReason', { resetDate })}
        onDismiss={() => setIsUpgradeOpen(false)}
      />
    </>
  );
}

/** What approving `request` would do to the working copy, above Decline and Approve. */
export function ApprovalActions({ request }) {
  const { t } = useTranslation();
  const { context, queries } = useRosterContext(request.rosterId);
  const teamQuery = useTeam();
  const approveRequest = useApproveShiftRequest();
  const preview = useMemo(() => context && previewApproval(context, request), [context, request]);
  const quota = teamQuery.data?.quota;

  function handleApprove() {
    approveRequest.mutate(request.id, {
      onSuccess: () => showToast({ type: 'success', message: t('requests.approval.done') }),
    });
  }

  if (!preview || !quota) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={SIZES.button} />
        <SkeletonBlock height={SIZES.button} />
      </Skeleton>
    );
    return (
      <QueryState inline queries={[...queries, teamQuery]} skeleton={skeleton}>
        {skeleton}
      </QueryState>
    );
  }

  const isQuotaUsed = countRemainingPublishes(quota) === 0;
  const isBlocked = preview.isStale || preview.conflicts.some(isBlocking);
  const hasWarnings = !isBlocked && (isQuotaUsed || preview.conflicts.length > 0);

  return (
    <>
      <PreviewNotes context={context} preview={preview} />
      {isQuotaUsed && !isBlocked && <QuotaNote request={request} quota={quota} />}
      <ButtonRow>
        <DeclineButton request={request} />
        <Button
          compact
          requiresConnection
          disabled={isBlocked}
          loading={approveRequest.isPending}
          onPress={handleApprove}
        >
          {t(hasWarnings ? 'requests.approval.approveAnyway' : 'requests.approval.approve')}
        </Button>
      </ButtonRow>
    </>
  );
}
