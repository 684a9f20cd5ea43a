// A member's possible rows are the paths through a graph with one layer of streaks for each day.
import { sumBy } from '../../utils/collections';
import { DAYS_PER_WEEK, getWeekday } from '../../utils/time/dates';
import { RULES } from '../rules/ruleList';
import { extendStreak, listStreakSteps } from '../rules/streaks';

/**
 * @typedef {{ choice: import('./plans').Choice, cost: number, target: Node }} Edge
 *
 * @typedef {object} Node
 * @property {number} index
 * @property {Edge[]} edges
 * @property {number} costToGo The least priced cost from here to the end. Fixed in the last layer.
 */

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue(key));
  return map.get(key);
}

function getConflictKey(dayIndex, conflict) {
  return [dayIndex, ...Object.values(conflict).filter((value) => typeof value !== 'object')].join();
}

/**
 * Returns a cache of the steps from each streak, for members with the same `rules` to share. A state
 * is a streak before a day, and a step is what the rules and the objective say of that day's shift.
 */
function createStepCache(context, objective, rules) {
  const streakRules = RULES.filter((rule) => rule.checkStreak);
  const statesByLastShift = new Map();

  function getState(dayIndex, streak) {
    const { lastShift, workDayCount, offDayCount, nightCount, isAtEdge } = streak;
    const states = getOrCreate(statesByLastShift, lastShift, () => new Map());
    const key = `${dayIndex} ${workDayCount} ${offDayCount} ${nightCount} ${isAtEdge}`;
    return getOrCreate(states, key, () => ({ dayIndex, streak, steps: new Map() }));
  }

  function createStep({ dayIndex, streak }, shift) {
    const weekday = (getWeekday(context.dates[0]) + dayIndex) % DAYS_PER_WEEK;
    const conflicts = streakRules
      .map((rule) => rule.checkStreak(streak, shift, rules))
      .filter(Boolean);
    return {
      conflictKeys: conflicts.map((conflict) => getConflictKey(dayIndex, conflict)),
      cost: objective.getStepCost({ streak, shift, weekday, conflicts }),
      nextState: getState(dayIndex + 1, extendStreak(streak, shift, rules)),
    };
  }

  function getStep(state, shift) {
    if (!state.steps.has(shift)) state.steps.set(shift, createStep(state, shift));
    return state.steps.get(shift);
  }

  return { getState, getStep };
}

/** Returns `getStepCache(rules)`. */
export function createStepCacheLookup(context, objective) {
  const caches = new Map();
  return (rules) =>
    getOrCreate(caches, JSON.stringify(rules), () => createStepCache(context, objective, rules));
}

/**
 * Returns the nodes of a member's graph, each after those that it leads to, so the root is last. No
 * path has a sequence conflict, other than one that the member's filled cells already have.
 *
 * @param {(dayIndex: number, followsWorkDay: boolean) => import('./plans').Choice[]} listChoices
 * @returns {Generator<void, Node[]>}
 */
export function* buildGraph(context, { shifts, rules }, { getState, getStep }, listChoices) {
  const dayCount = context.dates.length;
  const rootState = getState(0, listStreakSteps(context, shifts, rules)[0].streak);
  const filledShifts = new Map(
    shifts.map((shift) => [shift.dayNumber - context.firstDayNumber, shift]),
  );

  // Follows the filled cells from `state` to `endIndex`, and on in a planned roster until rested.
  function listFilledSteps(state, endIndex = dayCount) {
    const isFinal = !context.isPlannedAfter || !state.streak.lastShift;
    if (state.dayIndex >= endIndex && isFinal) return [];
    const step = getStep(state, filledShifts.get(state.dayIndex) ?? null);
    return [step, ...listFilledSteps(step.nextState, endIndex)];
  }
  const filledSteps = listFilledSteps(
    rootState,
    Math.max(dayCount - 1, ...filledShifts.keys()) + 1,
  );
  const existingKeys = new Set(filledSteps.flatMap((step) => step.conflictKeys));
  const isExisting = (key) => existingKeys.has(key);
  const isAllowed = (step) => step.conflictKeys.every(isExisting);

  // States with the same future share one node, and those with no future have null.
  const nodesByKey = new Map();
  const nodesByState = new Map();
  const getSharedNode = (key, edges, costToGo) =>
    getOrCreate(nodesByKey, key, () => ({ index: nodesByKey.size, edges: [...edges], costToGo }));
  const getNode = (state) => getOrCreate(nodesByState, state, createNode);

  function createNode(state) {
    if (state.dayIndex === dayCount) {
      const steps = listFilledSteps(state);
      const cost = sumBy(steps, (step) => step.cost);
      return steps.every(isAllowed) ? getSharedNode(cost, [], cost) : null;
    }
    const edges = [];
    let key = '';
    for (const choice of listChoices(state.dayIndex, state.streak.workDayCount > 0)) {
      const step = getStep(state, choice.option.shift);
      const target = isAllowed(step) && getNode(step.nextState);
      if (!target) continue;
      edges.push({ choice, cost: step.cost, target });
      key += `${choice.index} ${step.cost} ${target.index},`;
    }
    return edges.length > 0 ? getSharedNode(key, edges, 0) : null;
  }

  // From the last day back, each call adds about one layer, which keeps the steps short.
  for (const { nextState } of filledSteps.slice(0, dayCount).reverse()) {
    getNode(nextState);
    yield;
  }
  getNode(rootState);
  return [...nodesByKey.values()];
}
