// A plan holds the rows that one member could work, what each costs, and the one that they have now.
import { sumBy } from '../../utils/collections';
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
 * @property {Choice[]} choices One a day.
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

/** Adds the amounts of `choice` to `sums`, and returns false if that passes a limit. */
export function addAmounts(sums, { amounts }) {
  let isWithinLimits = true;
  for (let index = 0; index < amounts.length; index += 1) {
    const { total, amount } = amounts[index];
    sums[total.index] += amount;
    if (sums[total.index] > total.limit) isWithinLimits = false;
  }
  return isWithinLimits;
}

/** Returns the `Row` that takes `options`, one a day, or null if the member may not work it. */
export function findRow({ nodes, totals }, options) {
  const choices = [];
  let node = nodes.at(-1);
  let cost = 0;
  for (let dayIndex = 0; dayIndex < options.length; dayIndex += 1) {
    const { edges } = node;
    let index = 0;
    while (index < edges.length && edges[index].choice.option !== options[dayIndex]) index += 1;
    const edge = edges[index];
    if (!edge) return null;
    choices.push(edge.choice);
    cost += edge.cost + edge.choice.cost;
    node = edge.target;
  }
  const sums = totals.map(() => 0);
  if (!choices.every((choice) => addAmounts(sums, choice))) return null;
  return {
    choices,
    cost: cost + node.costToGo + sumBy(totals, (total) => getTotalCost(total, sums[total.index])),
  };
}

/** Adds `change`, 1 or −1, to the cover that `choices` give. Returns how much its cost rises. */
export function addCover(choices, change) {
  let costChange = 0;
  for (let dayIndex = 0; dayIndex < choices.length; dayIndex += 1) {
    const { requirements } = choices[dayIndex];
    for (let index = 0; index < requirements.length; index += 1) {
      const { costs, assignedCount } = requirements[index];
      costChange += costs[assignedCount + change] - costs[assignedCount];
      requirements[index].assignedCount += change;
    }
  }
  return costChange;
}

/** Gives `plan` another row. Returns how much the cost of the whole roster rises. */
export function setRow(plan, row) {
  const previousRow = plan.row;
  plan.row = row;
  return addCover(previousRow.choices, -1) + addCover(row.choices, 1) + row.cost - previousRow.cost;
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
    { nodes, totals },
    optionsByDay.map(([option]) => option),
  );
  return { membershipId: member.id, choices, totals, nodes, row, optionsByDay };
}
