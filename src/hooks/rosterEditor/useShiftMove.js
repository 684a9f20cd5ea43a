import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planExchange } from '../../scheduling/edits/shiftMoves';
import { getCellAssignment } from '../../scheduling/roster/rosterContext';
import { getFirstName } from '../../scheduling/shifts/labels';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { formatShortDate } from '../../utils/format/formatDates';
import { useConflictText } from '../review/useConflictText';
import { useRosterEditor } from './useRosterEditor';

/**
 * Moves the shift of `startMove(cell)` to the cell of `finishMove(cell)`, exchanging it with any shift
 * there. `movedAssignment` is set in between. `context` is null while it loads.
 */
export function useShiftMove(rosterId, context) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { describeIssue } = useConflictText();
  const { submitEdit } = useRosterEditor(rosterId);
  const [sourceCell, setSourceCell] = useState(null);
  const movedAssignment = sourceCell && context && getCellAssignment(context, sourceCell);
  const cancelMove = () => setSourceCell(null);
  const getName = ({ membershipId }) =>
    getFirstName(context.membersById.get(membershipId).displayName);

  // The shift has been cleared, or another roster is showing.
  if (sourceCell && !movedAssignment) cancelMove();

  function finishMove(targetCell) {
    const { changes, skipped, warnings } = planExchange(context, sourceCell, targetCell);
    if (skipped.length > 0) {
      haptics.playError();
      const message = t(`roster.blocked.${skipped[0].reason}`, { name: getName(skipped[0]) });
      showToast({ type: 'error', message });
      return;
    }
    cancelMove();
    if (changes.length === 0) return;

    const key = getCellAssignment(context, targetCell)
      ? 'shift.move.exchanged'
      : 'shift.move.moved';
    const sentences = [
      t(key, { name: getName(targetCell), date: formatShortDate(targetCell.date) }),
    ];
    if (warnings.length > 0)
      sentences.push(`${describeIssue(warnings[0], getName(warnings[0])).title}.`);
    haptics.playSelection();
    showToast({ type: warnings.length > 0 ? 'info' : 'success', message: sentences.join(' ') });
    submitEdit(changes, { allowArchivedShiftTypes: true });
  }

  return { movedAssignment, startMove: setSourceCell, finishMove, cancelMove };
}
