// A plan holds the rows that one member could work, what each costs, and the one that they have now.
import { RULES } from '../rules/ruleList';
import { getMinutes } from './objective';
import { buildGraph } from './streakGraph';
import { createTotals, getTotalCost, listWindowTotals } from './totals';

/**
 * An option as one member would take it.
 *
 * @typedef {object} Choice
 * @property {number} index
 * @property {import('./options').Option} option
 * @property {number} minutes
 * @property {number} cost Of the cell terms.
 * @property {import('./options').Requirement[]} requirements Those that the member counts toward.
 * @property {{ total: import('./totals').Total, amount: number }[]} amounts
 * @property {number} reward What the search now offers for its cover.
 * @property {number} price Its cost less the reward, with the prices of its amounts.
 *
 * @typedef {object} Row
 * @property {import('./streakGraph').Edge[]} edges One a day.
 * @property {number[]} sums By the index of each total.
 * @property {number} pathCost Of the cell and step terms on those days.
 * @property {number} cost Of every term but cover.
 *
 * @typedef {object} Plan
 * @property {string} membershipId
 * @property {import('./options').Option[][]} optionsByDay Each day's first adds no shift.
 * @property {Choice[]} choices
 * @property {import('./totals').Total[]} totals
 * @property {import('./streakGraph').Node[]} nodes
 * @property {Row} row
 */

function listLimits(context, { schedule, dates, maxMinutes }) {
  const ruleRanges = RULES.flatMap((rule) => rule.listWindowLimits?.(schedule) ?? []).flatMap(
    (limit) => listWindowTotals(context, schedule, limit),
  );
  const hoursRange = { dates, getAmount: getMinutes, min: 0, max: maxMinutes };
  return [hoursRange, ...ruleRanges].map((range) => ({ ...range, weight: Infinity }));
}

function listAmounts(totals, { shift }, followsWorkDay) {
  if (!shift) return [];
  return totals
    .map((total) => ({ total, amount: total.getAmount(shift, followsWorkDay) }))
    .filter(({ amount }) => amount > 0);
}

/** Adds `factor` × the amounts of `choice` to `sums`, and returns false if that passes a limit. */
export function addAmounts(sums, { amounts }, factor = 1) {
  let isWithinLimits = true;
  for (let index = 0; index < amounts.length; index += 1) {
    const { total, amount } = amounts[index];
    sums[total.index] += factor * amount;
    if (sums[total.index] > total.limit) isWithinLimits = false;
  }
  return isWithinLimits;
}

// Follows `options` from `startIndex`, and then those of the plan's row until the two paths meet.
function findDetour({ nodes, row }, options, startIndex) {
  const detour = [];
  let node = startIndex === 0 ? nodes.at(-1) : row.edges[startIndex - 1].target;
  for (let dayIndex = startIndex; node.edges.length > 0; dayIndex += 1) {
    const isAfterOptions = detour.length >= options.length;
    if (isAfterOptions && node === row.edges[dayIndex - 1].target) break;
    const option = isAfterOptions ? row.edges[dayIndex].choice.option : options[detour.length];
    const edge = node.edges.find(({ choice }) => choice.option === option);
    if (!edge) return null;
    detour.push(edge);
    node = edge.target;
  }
  return detour;
}

/** Returns the plan's row with `options` from `startIndex` on, or null if that breaks a rule. */
export function findRow(plan, options, startIndex = 0) {
  const detour = findDetour(plan, options, startIndex);
  if (!detour) return null;

  const edges = plan.row.edges.slice();
  const sums = plan.row.sums.slice();
  let { pathCost } = plan.row;
  function addEdge({ cost, choice }, factor) {
    pathCost += factor * (cost + choice.cost);
    return addAmounts(sums, choice, factor);
  }
  edges.splice(startIndex, detour.length, ...detour).forEach((edge) => addEdge(edge, -1));
  if (!detour.every((edge) => addEdge(edge, 1))) return null;
  const cost = plan.totals.reduce(
    (sum, total) => (total.weight < Infinity ? sum + getTotalCost(total, sums[total.index]) : sum),
    pathCost + edges.at(-1).target.costToGo,
  );
  return { edges, sums, pathCost, cost };
}

/** Adds `change`, 1 or −1, to the cover that an edge gives. Returns how much its cost rises. */
export function addCover({ choice: { requirements } }, change) {
  let costChange = 0;
  for (let index = 0; index < requirements.length; index += 1) {
    const { costs, assignedCount } = requirements[index];
    costChange += costs[assignedCount + change] - costs[assignedCount];
    requirements[index].assignedCount += change;
  }
  return costChange;
}

/** Gives `plan` another row. Returns how much the cost of the whole roster rises. */
export function setRow(plan, row) {
  let costChange = row.cost - plan.row.cost;
  for (let dayIndex = 0; dayIndex < row.edges.length; dayIndex += 1) {
    const previousEdge = plan.row.edges[dayIndex];
    const edge = row.edges[dayIndex];
    if (edge !== previousEdge) costChange += addCover(previousEdge, -1) + addCover(edge, 1);
  }
  plan.row = row;
  return costChange;
}

/** @returns {Generator<void, Plan>} Its row has the member's filled cells and nothing else. */
export function* createPlan(context, profile, { objective, optionsByDay, getStepCache }) {
  const { member, schedule } = profile;
  const ranges = [...listLimits(context, profile), ...objective.listTotals(profile, context)];
  const totals = createTotals(ranges, context, optionsByDay);

  const choices = [];
  function addChoice(option, amounts) {
    choices.push({
      index: choices.length,
      option,
      minutes: option.shift?.minutes ?? 0,
      cost: objective.getCellCost(option, profile),
      requirements: option.requirements.filter(
        ({ skillId }) => !skillId || member.skillIds.includes(skillId),
      ),
      amounts,
      reward: 0,
      price: 0,
    });
    return choices.at(-1);
  }
  // An option is a second choice after a working day only where its amounts differ, as a Sunday's do.
  const choicesByDay = optionsByDay.map((options, dayIndex) => {
    const dayTotals = totals.filter(
      (total) => total.firstIndex <= dayIndex && dayIndex <= total.lastIndex,
    );
    const dependsOnDayBefore = ({ shift }) =>
      shift &&
      dayTotals.some(({ getAmount }) => getAmount(shift, true) !== getAmount(shift, false));
    const afterDayOff = options.map((option) =>
      addChoice(option, listAmounts(dayTotals, option, false)),
    );
    const afterWorkDay = options.map((option, index) =>
      dependsOnDayBefore(option)
        ? addChoice(option, listAmounts(dayTotals, option, true))
        : afterDayOff[index],
    );
    return { afterDayOff, afterWorkDay };
  });
  const listChoices = (dayIndex, followsWorkDay) =>
    followsWorkDay ? choicesByDay[dayIndex].afterWorkDay : choicesByDay[dayIndex].afterDayOff;

  const nodes = yield* buildGraph(context, schedule, getStepCache(schedule.rules), listChoices);
  const row = findRow(
    { nodes, totals, row: { edges: [], sums: totals.map(() => 0), pathCost: 0 } },
    optionsByDay.map(([option]) => option),
  );
  return { membershipId: member.id, choices, totals, nodes, row, optionsByDay };
}
