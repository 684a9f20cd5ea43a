import { useTranslation } from 'react-i18next';

import { dropBlockedChanges } from '../../scheduling/edits/assignmentChanges';
import { listTargetGaps } from '../../scheduling/edits/targetGaps';
import { getFirstName } from '../../scheduling/shifts/labels';
import { createCellChange } from '../../scheduling/roster/rosterContext';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { useRosterEditor } from './useRosterEditor';

/**
 * Returns `quickAssign(cell, shiftTypeId)`, which replaces whatever the cell holds without asking.
 * Approved leave, removal and a deleted shift type still block it.
 */
export function useQuickAssign(rosterId, context) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { submitEdit } = useRosterEditor(rosterId);

  return function quickAssign(cell, shiftTypeId) {
    const { changes, skipped } = dropBlockedChanges(context, [
      createCellChange(context, cell, shiftTypeId),
    ]);
    if (skipped.length > 0) {
      const name = getFirstName(context.membersById.get(cell.membershipId).displayName);
      const shiftName = context.shiftTypesById.get(shiftTypeId)?.name;
      haptics.playError();
      showToast({
        type: 'error',
        message: t(`roster.blocked.${skipped[0].reason}`, { name, shiftName }),
      });
    } else if (changes.length > 0) {
      haptics.playSelection();
      submitEdit(changes, { targetGaps: listTargetGaps(context, changes) });
    }
  };
}
