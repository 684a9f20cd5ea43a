// Values for the fields that the rules read and the API does not send yet.
import { getDefaultLeaveHours } from '../hours/leaveHours';

function addMemberDefaults(member) {
  return {
    skillIds: [],
    shiftLimits: [],
    rules: {},
    startDate: null,
    endDate: null,
    terms: [{ effectiveDate: null, weeklyHoursTarget: member.weeklyHoursTarget, hourlyRate: null }],
    ...member,
  };
}

export function addFieldDefaults({ leave = [], ...sources }) {
  const members = sources.members.map(addMemberDefaults);
  const getLeaveHours = (entry) => {
    const member = members.find(({ id }) => id === entry.membershipId);
    return member ? getDefaultLeaveHours(member, entry) : 0;
  };
  return {
    ...sources,
    members,
    shiftTypes: sources.shiftTypes.map((shiftType) => ({
      requiredSkillId: null,
      skillMinimums: [],
      ...shiftType,
    })),
    leave: leave.map((entry) => ({ ...entry, hours: entry.hours ?? getLeaveHours(entry) })),
  };
}
