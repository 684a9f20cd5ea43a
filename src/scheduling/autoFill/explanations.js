// Says why a preview has a gap or an unmet preference, and what would fix it.
import { getShiftCover, listCover } from '../cover/cover';
import { getAssignedShift, listShiftMembers, sumAssignedMinutes } from '../roster/rosterContext';
import { CONFLICT_CODES, matchesDateEntry } from '../rules/conflictRules';
import { findCandidateConflicts } from '../rules/conflicts';
import { isAutoFillMember } from './profiles';

/**
 * Something that keeps a member from a shift.
 *
 * @typedef {object} Obstacle
 * @property {import('../../services/api/schema').Member} member
 * @property {string} reason One of `REASONS`.
 * @property {import('../rules/conflicts').Conflict} [conflict] What the shift would cause.
 * @property {number} [maxMinutes] The overtime limit, for `hoursLimit`.
 *
 * @typedef {object} Fix
 * @property {'assign' | 'raiseHours' | 'changeLimit' | 'addPerson' | 'addSkill' | 'editCell'} kind
 * @property {import('../../services/api/schema').Member} [member]
 * @property {import('../rules/conflicts').Conflict} [conflict] For `changeLimit`.
 * @property {{ id: string, name: string }} [skill] For `addSkill`.
 */

// Any other rule is a `workingLimit`.
const REASONS_BY_CODE = {
  [CONFLICT_CODES.leave]: 'onLeave',
  [CONFLICT_CODES.runsIntoLeave]: 'onLeave',
  [CONFLICT_CODES.outsideEmployment]: 'unavailable',
  [CONFLICT_CODES.unavailable]: 'unavailable',
  [CONFLICT_CODES.unavailableDate]: 'unavailable',
  [CONFLICT_CODES.outsideFixedDays]: 'outsideFixedDays',
  [CONFLICT_CODES.missingSkill]: 'missingSkill',
  [CONFLICT_CODES.excludedShiftType]: 'excludedShiftType',
  [CONFLICT_CODES.doubleBooking]: 'otherShift',
  [CONFLICT_CODES.insufficientRest]: 'needsRest',
  [CONFLICT_CODES.insufficientRestAfterNights]: 'needsRest',
};

// With these, a member could not take the shift in any roster.
const PERSONAL_REASONS = [
  'missingSkill',
  'excludedShiftType',
  'onLeave',
  'unavailable',
  'outsideFixedDays',
];
const REASONS = [...PERSONAL_REASONS, 'otherShift', 'needsRest', 'workingLimit', 'hoursLimit'];

// In order of preference. Rest is never offered for shortening.
const FIX_KINDS_BY_REASON = { hoursLimit: 'raiseHours', workingLimit: 'changeLimit' };

/** @returns {Obstacle[]} In the order of `REASONS`. */
function listObstacles({ context, dates, profilesByMemberId }, member, shift) {
  const assignment = { membershipId: member.id, date: shift.date, shiftTypeId: shift.shiftType.id };
  const obstacles = findCandidateConflicts(context, assignment, { includesReviewOnly: true }).map(
    (conflict) => ({ member, reason: REASONS_BY_CODE[conflict.code] ?? 'workingLimit', conflict }),
  );
  const { maxMinutes } = profilesByMemberId.get(member.id);
  const addedMinutes =
    shift.minutes - (getAssignedShift(context, member.id, shift.date)?.minutes ?? 0);
  if (sumAssignedMinutes(context, member.id, dates) + addedMinutes > maxMinutes) {
    obstacles.push({ member, reason: 'hoursLimit', maxMinutes });
  }
  return obstacles.sort(
    (first, second) => REASONS.indexOf(first.reason) - REASONS.indexOf(second.reason),
  );
}

/** @returns {Fix} */
function findFix(entries, skill) {
  const freeEntry = entries.find(({ obstacles }) => obstacles.length === 0);
  if (freeEntry) return { kind: 'assign', member: freeEntry.member };
  const onlyObstacles = entries.flatMap(({ obstacles }) =>
    obstacles.length === 1 ? obstacles : [],
  );
  for (const [reason, kind] of Object.entries(FIX_KINDS_BY_REASON)) {
    const obstacle = onlyObstacles.find((candidate) => candidate.reason === reason);
    if (obstacle) return { kind, member: obstacle.member, conflict: obstacle.conflict };
  }
  return skill ? { kind: 'addSkill', skill } : { kind: 'addPerson' };
}

// Explains why nobody else joins `shift`, which has `cover`. With a skill short, only its holders would do.
function explainCover(preview, shift, cover) {
  const { context } = preview;
  const isOnlySkillShort = cover.skillGaps.some((gap) => gap.gapCount === cover.gapCount);
  const skills = cover.skillGaps.map(({ skillId }) => context.skillsById.get(skillId));
  const shiftMembers = listShiftMembers(context, shift);
  const entries = context.members
    .filter((member) => isAutoFillMember(member) && !shiftMembers.includes(member))
    .map((member) => ({
      member,
      obstacles:
        isOnlySkillShort && !skills.some(({ id }) => member.skillIds.includes(id))
          ? [{ member, reason: 'missingSkill' }]
          : listObstacles(preview, member, shift),
    }));
  const firstObstacles = entries.flatMap(({ obstacles }) => obstacles.slice(0, 1));

  return {
    skills,
    reasons: REASONS.map((reason) => ({
      reason,
      count: firstObstacles.filter((obstacle) => obstacle.reason === reason).length,
    })).filter(({ count }) => count > 0),
    candidates: firstObstacles.filter(({ reason }) => !PERSONAL_REASONS.includes(reason)),
    fix: findFix(entries, skills[0]),
  };
}

/**
 * `skills` are those that the shift lacks. `reasons` counts each member who is not on it once, under
 * their first obstacle. `candidates` are those obstacles that come from the rest of a member's row.
 *
 * @param {import('./preview').Preview} preview
 * @returns {{ skills: object[], reasons: { reason: string, count: number }[], candidates: Obstacle[], fix: Fix }}
 */
export function explainGap(preview, gap) {
  return explainCover(preview, preview.context.getShift(gap.date, gap.shiftTypeId), gap);
}

function explainUndesiredShift(preview, member, { date }) {
  const { context } = preview;
  const shift = getAssignedShift(context, member.id, date);
  const colleagues = listShiftMembers(context, shift).filter((other) => other !== member);
  const cover = getShiftCover(context, shift, colleagues);
  if (cover.gapCount === 0) return { cause: 'tradeOff', fix: { kind: 'editCell', member } };
  const explanation = explainCover(preview, shift, cover);
  return {
    cause: explanation.fix.kind === 'assign' ? 'tradeOff' : 'neededForCover',
    ...explanation,
  };
}

function explainPreferredShift(preview, member, preference) {
  const [obstacles] = listCover(preview.initialContext, [preference.date])
    .filter(({ gapCount }) => gapCount > 0)
    .map(({ date, shiftTypeId }) => preview.context.getShift(date, shiftTypeId))
    .filter((shift) => matchesDateEntry(shift, preference))
    .map((shift) =>
      listObstacles(preview, member, shift).filter(({ reason }) => reason !== 'otherShift'),
    )
    .sort((first, second) => first.length - second.length);
  const editCell = { kind: 'editCell', member };
  if (!obstacles) return { cause: 'notNeeded', fix: editCell };

  const fix = findFix([{ member, obstacles }]);
  if (obstacles.length === 0) return { cause: 'tradeOff', fix };
  return { cause: 'obstacle', obstacle: obstacles[0], fix: fix.member ? fix : editCell };
}

/**
 * The `cause` is `filledCell`; `neededForCover`, with the fields of `explainGap`; `notNeeded`;
 * `obstacle`, with the member's own; or `tradeOff`, when no rule is in the way.
 *
 * @param {import('./preview').Preview} preview
 * @returns {{ cause: string, fix: Fix }}
 */
export function explainUnmetPreference(preview, preference) {
  const member = preview.context.membersById.get(preference.membershipId);
  if (getAssignedShift(preview.initialContext, member.id, preference.date)) {
    return { cause: 'filledCell', fix: { kind: 'editCell', member } };
  }
  return preference.kind === 'undesired'
    ? explainUndesiredShift(preview, member, preference)
    : explainPreferredShift(preview, member, preference);
}
