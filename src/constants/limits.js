/** The server's input limits, so that a form can refuse a value before sending it. */
export const LIMITS = {
  nameLength: 60,
  minimumTeamNameLength: 2,
  emailLength: 254,
  dayNoteLength: 200,
  shiftNoteLength: 200,
  members: 200,
  phoneLength: 40,
  skills: 20,
  shiftLimitCount: 28,
  weeklyHoursTarget: 168,
  requiredCount: 200,
  cycleDays: 84,
  rosterWeeks: 4,
  hourlyRate: 100_000_000,
  weeklyBudget: 1_000_000_000_000,
};
