/** Returns the work settings of a member who has no limits, and whose terms have never changed. */
export function createWorkSettings({
  weeklyHoursTarget = 0,
  fixedDays = [],
  hourlyRate = null,
} = {}) {
  return {
    weeklyHoursTarget,
    fixedDays,
    hourlyRate,
    terms: [{ effectiveDate: null, weeklyHoursTarget, fixedDays, hourlyRate }],
    skillIds: [],
    shiftLimits: [],
    rules: {},
    startDate: null,
    endDate: null,
  };
}
