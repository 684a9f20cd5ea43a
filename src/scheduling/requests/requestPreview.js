// What a member sees before they agree to take a shift. It reads only what all colleagues may know.
import { listAddedSkillGaps } from '../cover/skillGaps';
import { isDateInRange } from '../../utils/time/dates';
import { createMemberContext } from '../roster/memberContext';
import { createRosterContext, getAssignedShift, listShiftMembers } from '../roster/rosterContext';
import { findCandidateConflicts } from '../rules/conflicts';
import { createCoverContext } from './requestOptions';

/**
 * @typedef {object} TakenShift
 * @property {string} date
 * @property {string} shiftTypeId
 * @property {object} [details]
 * @property {string} [ownerId] Absent for an open shift.
 * @property {string} [givenDate] In a swap, the date of the member's shift that goes to the owner.
 */

function createOwnContext(
  publication,
  { membershipId, skillIds, rules, publications, shiftTypes },
) {
  // Someone who joined after the publish has no row in it.
  const otherMembers = publication.snapshot.members.filter(({ id }) => id !== membershipId);
  const members = [...otherMembers, { id: membershipId, skillIds }];
  const boundaryAssignments = publications
    .filter((other) => other !== publication)
    .flatMap(({ snapshot }) => snapshot.assignments)
    .filter((assignment) => assignment.membershipId === membershipId);
  const context = createCoverContext(
    { snapshot: { ...publication.snapshot, members } },
    shiftTypes,
  );
  return createRosterContext({ ...context, rules, boundaryAssignments });
}

function listSkillGaps(context, shift, ownerId, recipientId) {
  const move = { ownerId, recipient: context.membersById.get(recipientId) };
  if (!shift || !move.recipient) return [];
  return listAddedSkillGaps(context, shift, listShiftMembers(context, shift), move).map((gap) => ({
    ...gap,
    date: shift.date,
    shiftTypeId: shift.shiftType.id,
  }));
}

/**
 * Returns `previewRequest(takenShift)`, which gives the resolved `shift`, its `conflicts` with the team's
 * working rules, and the `skillGaps` that the request would add. It gives null for a shift that no
 * publication has. `sources` has the member's id and `skillIds`, and the current `shiftTypes`.
 */
export function createRequestPreviewer(sources) {
  const { membershipId, publications } = sources;
  const contextsByPublication = new Map();

  /** @param {TakenShift} takenShift */
  return function previewRequest({ ownerId, givenDate, ...cell }) {
    const publication = publications.find(({ snapshot }) => isDateInRange(cell.date, snapshot));
    if (!publication?.snapshot.shiftTypes.some(({ id }) => id === cell.shiftTypeId)) return null;
    if (!contextsByPublication.has(publication)) {
      contextsByPublication.set(publication, createOwnContext(publication, sources));
    }
    const context = contextsByPublication.get(publication);
    const shift = context.getShift(cell.date, cell.shiftTypeId, cell.details);
    const memberContext = createMemberContext(context, membershipId, [givenDate]);
    const conflicts = findCandidateConflicts(memberContext, { ...cell, membershipId });
    const givenShift = getAssignedShift(context, membershipId, givenDate);
    return {
      context,
      shift,
      conflicts: conflicts.filter(({ setting }) => setting),
      skillGaps: [
        ...listSkillGaps(context, shift, ownerId, membershipId),
        ...listSkillGaps(context, givenShift, membershipId, ownerId),
      ],
    };
  };
}
