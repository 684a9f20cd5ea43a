import { t } from 'i18next';

import { suggestCategory } from '../shifts/shifts';

/** Returns a `ShiftTypeCreation` for each shift in an entry of `SHIFT_SETS`. */
export function buildShiftTypes(shiftSet) {
  return shiftSet.shifts.map(({ id, ...fields }) => ({
    ...fields,
    name: t(`setup.readyMadeShifts.names.${id}`),
    category: suggestCategory(fields),
  }));
}

/** Leaves out the `candidates` whose name is taken. Like the server, it ignores case. */
export function listMissingShiftTypes(candidates, activeShiftTypes) {
  const takenNames = new Set(activeShiftTypes.map(({ name }) => name.toLowerCase()));
  return candidates.filter(({ name }) => !takenNames.has(name.toLowerCase()));
}

/** Returns the cycle of an entry of `PATTERN_TEMPLATES`, with `shiftTypeId` on its worked days. */
export function buildCycle(template, shiftTypeId) {
  return [...template.days].map((day) => (day === 'W' ? shiftTypeId : null));
}
