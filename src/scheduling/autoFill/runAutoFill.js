// The entry point. docs/auto-fill.md explains the method.
import { fillRemainingGaps, runLocalSearch } from './localSearch';
import { createObjective, SURPLUS_WEIGHTS, WEIGHTS } from './objective';
import { listMemberOptions, listOptions, sampleOptions } from './options';
import { createPlan } from './plans';
import { runPriceSearch } from './priceSearch';
import { isAutoFillMember, listProfiles } from './profiles';
import { createRandom } from './random';
import { mapInSteps, runInSlices } from './slices';
import { createStepCacheLookup } from './streakGraph';

const MIN_DURATION_MILLISECONDS = 1800;
const MILLISECONDS_PER_MEMBER = 60;
// The part of the duration by which the price search ends.
const PRICE_SEARCH_END = 0.75;

function getDefaultDuration(context) {
  const memberCount = context.members.filter(isAutoFillMember).length;
  return Math.max(MIN_DURATION_MILLISECONDS, memberCount * MILLISECONDS_PER_MEMBER);
}

function listAddedAssignments({ membershipId, optionsByDay, row }) {
  return row.edges
    .map(({ choice }) => choice.option)
    .filter((option, dayIndex) => option !== optionsByDay[dayIndex][0])
    .map(({ date, shift }) => ({ membershipId, date, shiftTypeId: shift.shiftType.id }));
}

function* fillRoster(context, request, getProgress) {
  const objective = createObjective(request.weights);
  const teamOptions = yield* mapInSteps(context.dates, (date) =>
    listOptions(context, date, objective, request),
  );
  const requirements = teamOptions.flat().flatMap((option) => option.requirements);
  const profiles = yield* listProfiles(context, request);
  const getStepCache = createStepCacheLookup(context, objective);
  const plans = [];
  for (const profile of profiles) {
    const memberOptions = listMemberOptions(context, profile.schedule, teamOptions);
    const optionsByDay = sampleOptions(memberOptions, plans.length, profiles.length);
    plans.push(yield* createPlan(context, profile, { objective, optionsByDay, getStepCache }));
  }

  const random = createRandom(request.seed);
  const getPriceProgress = () => Math.min(getProgress() / PRICE_SEARCH_END, 1);
  yield* runPriceSearch(plans, requirements, { random, getProgress: getPriceProgress });
  yield* runLocalSearch(plans, { random, getProgress });
  yield* fillRemainingGaps(plans);

  return {
    assignments: plans.flatMap(listAddedAssignments),
    dates: request.dates,
    profilesByMemberId: new Map(profiles.map((profile) => [profile.member.id, profile])),
  };
}

/**
 * Proposes `assignments` for the empty cells of a roster. Resolves to null if `signal` aborts first.
 *
 * @param {import('../roster/rosterContext').RosterContext} context
 * @param {object} options
 * @param {number} options.now Unix milliseconds. Shifts that have started are left as they are.
 * @param {number} options.seed
 * @param {import('../../services/api/schema').RosterHistory} [options.history]
 * @param {string[]} [options.dates] The roster weeks to fill; by default, all.
 * @param {boolean} [options.allowsSurplus] Brings members up to their hours above the people needed.
 * @param {Record<string, number>} [options.weights] Replaces the weights of objective.js.
 * @param {Map<string, { min: number, max: number }>} [options.hoursRanges] Minutes by member, in place
 *   of their due hours and overtime limit.
 * @param {number} [options.duration] Milliseconds, after which it stops although it has not converged.
 * @param {() => number} [options.getTime] The clock, in milliseconds.
 * @param {AbortSignal} [options.signal]
 * @param {(progress: number) => void} [options.onProgress] Called after each slice, with 0 to 1.
 */
export function runAutoFill(context, options) {
  const {
    dates = context.dates,
    weights = options.allowsSurplus ? SURPLUS_WEIGHTS : WEIGHTS,
    duration = getDefaultDuration(context),
  } = options;
  const request = { ...options, dates, weights, duration };
  return runInSlices((getProgress) => fillRoster(context, request, getProgress), request);
}
