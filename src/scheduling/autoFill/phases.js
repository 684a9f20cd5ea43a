// The annealing schedule. The weights span six orders of magnitude, so each phase runs at the
// temperatures at which one group of terms is decided.
import { WEIGHTS } from './score';

/**
 * @typedef {object} Phase
 * @property {[number, number]} temperatures At the start and at the end of the phase.
 * @property {[number, number]} periodWeights What a repack charges for a minute outside the
 *   period's tolerance, likewise.
 * @property {[number, number]} windowDayCounts The span of an exchange, likewise. Short windows are
 *   cheaper; long ones find more once the roster is nearly settled.
 * @property {number} tournamentSize A pair move starts from the worst of this many random members.
 * @property {number} repackPercent The share of pair moves that are repacks. The rest are exchanges.
 * @property {number} thoroughInterval One exchange in this many has no limit on `maxTotalsSaving`.
 * @property {number} fillCount The fill moves before each pair move, while slots are open.
 * @property {boolean} allowsOvertime
 */

const PERIOD_WEIGHT = WEIGHTS.periodMinutesOutsideTolerance;

const PHASE_DEFAULTS = {
  periodWeights: [PERIOD_WEIGHT, PERIOD_WEIGHT],
  windowDayCounts: [8, 8],
  tournamentSize: 2,
  repackPercent: 0,
  thoroughInterval: 1,
  fillCount: 3,
  allowsOvertime: false,
};

/** Adds one more slot above someone's cap, then rearranges shifts until nobody is above theirs. */
export const COVER_PHASE = {
  ...PHASE_DEFAULTS,
  temperatures: [30_000, 30_000],
  tournamentSize: 8,
  repackPercent: 85,
  allowsOvertime: true,
};

/**
 * Settles period hours and duties. Hours start at a low weight, because at their full weight a duty
 * can rarely move between members whose shifts differ in length.
 */
export const BALANCE_PHASE = {
  ...PHASE_DEFAULTS,
  temperatures: [1500, 200],
  periodWeights: [10, PERIOD_WEIGHT],
  repackPercent: 100,
};

/** Settles weekly hours, sequences and preferences. */
export const REFINEMENT_PHASE = {
  ...PHASE_DEFAULTS,
  temperatures: [220, 20],
  windowDayCounts: [14, 40],
  thoroughInterval: 30,
  fillCount: 6,
};

/** Returns the settings of one round. Ranges change geometrically as `progress` goes from 0 to 1. */
export function getRoundSettings(phase, progress) {
  const { temperatures, periodWeights, windowDayCounts, ...settings } = phase;
  const interpolateRange = ([initial, final]) =>
    Math.round(initial * (final / initial) ** progress);
  return {
    temperature: interpolateRange(temperatures),
    periodWeight: interpolateRange(periodWeights),
    windowDayCount: interpolateRange(windowDayCounts),
    ...settings,
  };
}
