/**
 * @param {import('../../services/api/schema').ShiftChange} change
 * @returns {'added'|'removed'|'retimed'|'replaced'}
 */
export function getShiftChangeKind({ before, after }) {
  if (!before) return 'added';
  if (!after) return 'removed';
  const hasNewTimes = before.start !== after.start || before.end !== after.end;
  const isSameShift = before.shiftTypeId === after.shiftTypeId || before.name === after.name;
  return isSameShift && hasNewTimes ? 'retimed' : 'replaced';
}
