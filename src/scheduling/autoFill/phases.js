// The annealing schedule. The weights span six orders of magnitude, so each phase runs at the
// temperatures at which one group of terms is decided.

/**
 * @typedef {object} Phase
 * @property {[number, number]} temperatures At the start and at the end of the phase.
 * @property {[number, number]} windowDayCounts The span of an exchange, likewise. Short windows are
 *   cheaper; long ones find more once the roster is nearly settled.
 * @property {number} tournamentSize An exchange starts from the worst of this many random members.
 * @property {number} thoroughInterval One exchange in this many has no limit on `maxTotalsSaving`.
 * @property {boolean} allowsOvertime
 */

/** Adds one more slot above someone's cap, then rearranges shifts until nobody is above theirs. */
export const COVER_PHASE = {
  temperatures: [44_000, 44_000],
  windowDayCounts: [8, 8],
  tournamentSize: 8,
  thoroughInterval: 1,
  allowsOvertime: true,
};

/** Settles period hours and fairness flags. */
export const BALANCE_PHASE = {
  temperatures: [4500, 250],
  windowDayCounts: [7, 10],
  tournamentSize: 2,
  thoroughInterval: 8,
  allowsOvertime: false,
};

/** Settles even duties, weekly hours, sequences and preferences. */
export const REFINEMENT_PHASE = {
  temperatures: [220, 20],
  windowDayCounts: [14, 40],
  tournamentSize: 2,
  thoroughInterval: 8,
  allowsOvertime: false,
};

/** Returns the settings of one round. Ranges change geometrically as `progress` goes from 0 to 1. */
export function getRoundSettings({ temperatures, windowDayCounts, ...settings }, progress) {
  const interpolateRange = ([initial, final]) =>
    Math.round(initial * (final / initial) ** progress);
  return {
    temperature: interpolateRange(temperatures),
    windowDayCount: interpolateRange(windowDayCounts),
    ...settings,
  };
}
