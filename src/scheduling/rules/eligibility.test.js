import { buildContext, buildMember, buildShiftType } from '../../../dev/testing/schedulingBuilders';
import vectors from '../../../server/testdata/eligibility-vectors.json';
import { findCandidateConflicts } from './conflicts';

test.each(vectors)('$name: eligible is $expected', ({ date, expected, ...vector }) => {
  const member = buildMember(vector.member);
  const shiftType = buildShiftType(vector.shiftType);
  const skills = shiftType.requiredSkillId
    ? [{ id: shiftType.requiredSkillId, name: 'Nurse' }]
    : [];
  const context = buildContext({
    startDate: date,
    members: [member],
    shiftTypes: [shiftType],
    skills,
  });

  const conflicts = findCandidateConflicts(context, {
    membershipId: member.id,
    date,
    shiftTypeId: shiftType.id,
  });

  expect(conflicts).toHaveLength(expected ? 0 : 1);
});
