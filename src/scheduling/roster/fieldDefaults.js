// Values for the fields that the rules read and the API does not send yet.
import { getDefaultLeaveHours } from '../hours/leaveHours';

export function addFieldDefaults({ leave = [], ...sources }) {
  const getLeaveHours = (entry) => {
    const member = sources.members.find(({ id }) => id === entry.membershipId);
    return member ? getDefaultLeaveHours(member, entry) : 0;
  };
  return {
    ...sources,
    shiftTypes: sources.shiftTypes.map((shiftType) => ({
      requiredSkillId: null,
      skillMinimums: [],
      ...shiftType,
    })),
    leave: leave.map((entry) => ({ ...entry, hours: entry.hours ?? getLeaveHours(entry) })),
  };
}
