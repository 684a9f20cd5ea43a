import { t } from 'i18next';

import { LIMITS } from '../../constants/limits';
import { createRosterContext } from '../roster/rosterContext';
import { listRosterDates } from '../roster/rosterPeriods';
import { createWorkSettings } from '../roster/workSettings';
import { findRosterConflicts } from '../rules/conflicts';
import { suggestCategory } from '../shifts/shifts';

// Any Monday serves, since the rules are checked in a zone without clock changes.
const SAMPLE_ROSTER = { startDate: '2024-01-01', weeks: LIMITS.rosterWeeks };
const SAMPLE_MEMBER = { id: 'sample', active: true, ...createWorkSettings() };

/** Returns the `{ id, name }` of each skill in an entry of `SHIFT_SETS`, to preview the set. */
export function listSetSkills({ skills = [] }) {
  return skills.map((id) => ({ id, name: t(`setup.readyMadeShifts.skills.${id}`) }));
}

/**
 * Returns a `ShiftTypeCreation` for each shift in an entry of `SHIFT_SETS`. `skills` has one skill
 * for each of the set's, in the same order.
 */
export function buildShiftTypes(shiftSet, skills) {
  return shiftSet.shifts.map(({ id, minimums, ...fields }) => ({
    ...fields,
    name: t(`setup.readyMadeShifts.names.${id}`),
    category: suggestCategory(fields),
    skillMinimums: Object.entries(minimums).map(([key, count]) => ({
      skillId: skills[shiftSet.skills.indexOf(key)].id,
      count,
    })),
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

/** True if someone who works `template` on `shiftType` breaks none of the working `rules`. */
export function isWithinRules(template, shiftType, rules) {
  const cycle = buildCycle(template, shiftType.id);
  const cells = listRosterDates(SAMPLE_ROSTER).map((date, index) => ({
    membershipId: SAMPLE_MEMBER.id,
    date,
    shiftTypeId: cycle[index % cycle.length],
  }));
  const context = createRosterContext({
    roster: SAMPLE_ROSTER,
    timeZone: 'UTC',
    rules,
    members: [SAMPLE_MEMBER],
    shiftTypes: [{ ...shiftType, requiredSkillId: null }],
    assignments: cells.filter(({ shiftTypeId }) => shiftTypeId),
  });
  return findRosterConflicts(context).length === 0;
}
