import { useTranslation } from 'react-i18next';

import { useBulkEdit } from '../../../hooks/rosterEditor/useBulkEdit';
import { planClear } from '../../../scheduling/edits/bulkActions';
import { getFirstName } from '../../../scheduling/shifts/labels';
import { formatDateRange } from '../../../utils/format/formatDates';
import { ConfirmDialog } from '../../common';

/** Confirms clearing `dates`. `scope` is `day`, `week`, or `row`, which also takes a `member`. */
export function ClearDialog({ context, scope, dates, member, onDismiss }) {
  const { t } = useTranslation();
  const applyPlan = useBulkEdit(context.roster.id);
  const plan = planClear(context, { dates, membershipId: member?.id });

  function handleConfirm() {
    onDismiss();
    applyPlan('clear', plan);
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t('roster.clear.title', {
        context: scope,
        name: member && getFirstName(member.displayName),
      })}
      message={t('roster.clear.message', {
        count: plan.changes.length,
        dates: formatDateRange(dates[0], dates.at(-1)),
      })}
      confirmLabel={t(`roster.clear.${scope}`)}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
