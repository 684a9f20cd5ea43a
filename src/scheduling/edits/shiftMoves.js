import {
  applyChangesToContext,
  createCellChange,
  getCellAssignment,
} from '../roster/rosterContext';
import { findCandidateConflicts } from '../rules/conflicts';
import { dropBlockedChanges } from './assignmentChanges';

/**
 * Exchanges the contents of two cells, details included, which moves a shift if one is empty. The plan
 * has no changes if either is blocked. Its `warnings` are those of the shifts in their new cells.
 */
export function planExchange(context, firstCell, secondCell) {
  function copyCell(sourceCell, targetCell) {
    const { shiftTypeId = null, details } = getCellAssignment(context, sourceCell) ?? {};
    return createCellChange(context, targetCell, shiftTypeId, details);
  }

  const { changes, skipped } = dropBlockedChanges(
    context,
    [copyCell(firstCell, secondCell), copyCell(secondCell, firstCell)],
    { allowArchivedShiftTypes: true },
  );
  if (skipped.length > 0) return { changes: [], skipped, warnings: [] };

  const nextContext = applyChangesToContext(context, changes);
  const warnings = changes
    .filter(({ shiftTypeId }) => shiftTypeId !== null)
    .flatMap((change) => findCandidateConflicts(nextContext, change));
  return { changes, skipped, warnings };
}
