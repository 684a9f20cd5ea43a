import { useTranslation } from 'react-i18next';

import { groupBy } from '../../utils/collections';
import { showToast } from '../../services/toast';
import { formatList } from '../../utils/format/formatNames';
import { useRosterEditor } from './useRosterEditor';

/**
 * Returns `applyPlan(action, plan)`, which saves a `ChangePlan` as one step of Undo and reports
 * what it changed and skipped. `action` is `fill`, `copy` or `clear`.
 */
export function useBulkEdit(rosterId) {
  const { t } = useTranslation();
  const { submitEdit } = useRosterEditor(rosterId);

  function describeSkipped(skipped) {
    const reasons = [...groupBy(skipped, (change) => change.reason)].map(([reason, changes]) =>
      t(`roster.bulk.skipReasons.${reason}`, { count: changes.length }),
    );
    return t('roster.bulk.skipped', { reasons: formatList(reasons) });
  }

  return function applyPlan(action, { changes, skipped }) {
    submitEdit(changes);

    const count = changes.length;
    const sentences = [t(`roster.bulk.${action}`, { count })];
    if (skipped.length > 0) sentences.push(describeSkipped(skipped));
    showToast({ type: count > 0 ? 'success' : 'info', message: sentences.join(' ') });
  };
}
