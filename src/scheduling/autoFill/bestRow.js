// Finds a good row for one member, given the reward of each choice. The loops are indexed, since
// iterators are slow without a JIT compiler.
import { clampValue } from '../../utils/numbers';
import { addAmounts, findRow } from './plans';
import { getTotalCost } from './totals';

const BEAM_WIDTH = 6;
const STEP_FACTORS = { min: 0.3, max: 1000, growth: 1.5, decay: 0.5 };

// Sets each node's cost to go. A path cannot see its totals, so it pays their prices instead.
function runBackwardPass({ choices, nodes }) {
  for (let choiceIndex = 0; choiceIndex < choices.length; choiceIndex += 1) {
    const choice = choices[choiceIndex];
    let price = choice.cost - choice.reward;
    for (let index = 0; index < choice.amounts.length; index += 1) {
      const { total, amount } = choice.amounts[index];
      price += (total.price * amount) / total.unit;
    }
    choice.price = Math.round(price);
  }
  for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex += 1) {
    const node = nodes[nodeIndex];
    for (let index = 0; index < node.edges.length; index += 1) {
      const { cost, choice, target } = node.edges[index];
      const costToGo = cost + choice.price + target.costToGo;
      if (index === 0 || costToGo < node.costToGo) node.costToGo = costToGo;
    }
  }
}

function sumCheapestPath({ nodes, totals }) {
  const sums = totals.map(() => 0);
  let node = nodes.at(-1);
  while (node.edges.length > 0) {
    const { costToGo, edges } = node;
    const edge = edges.find(
      ({ cost, choice, target }) => cost + choice.price + target.costToGo === costToGo,
    );
    addAmounts(sums, edge.choice);
    node = edge.target;
  }
  return sums;
}

// Moves each price by how far the cheapest path misses that total, but never beyond what the miss
// really costs. The step grows while a price keeps its direction, and shrinks when it turns.
function updateTotalPrices(plan, baseStep) {
  const sums = sumCheapestPath(plan);
  plan.totals.forEach((total, index) => {
    const step = baseStep * total.stepFactor;
    const getPrice = (bound) =>
      (total.price + (step * (sums[index] - bound)) / total.unit) / (1 + step / (2 * total.weight));
    const price = Math.max(getPrice(total.max), Math.min(0, getPrice(total.min)));
    const direction = Math.sign(price - total.price);
    if (direction * total.direction !== 0) {
      const { min, max, growth, decay } = STEP_FACTORS;
      total.stepFactor = clampValue(
        total.stepFactor * (direction === total.direction ? growth : decay),
        min,
        max,
      );
    }
    total.price = price;
    total.direction = direction;
  });
}

function listExtensions(paths) {
  const extensions = [];
  for (let pathIndex = 0; pathIndex < paths.length; pathIndex += 1) {
    const parent = paths[pathIndex];
    for (let index = 0; index < parent.node.edges.length; index += 1) {
      const { cost: stepCost, choice, target: node } = parent.node.edges[index];
      const cost = parent.cost + stepCost + choice.price;
      const minutes = parent.minutes + choice.minutes;
      extensions.push({
        parent,
        choice,
        node,
        cost,
        estimate: cost + node.costToGo,
        minutes,
        sums: null,
      });
    }
  }
  return extensions.sort((first, second) => first.estimate - second.estimate);
}

// Keeps the best extensions that are within the limits, and one of those with equal node and hours.
function selectPaths(extensions) {
  const paths = [];
  for (let index = 0; index < extensions.length && paths.length < BEAM_WIDTH; index += 1) {
    const path = extensions[index];
    if (paths.some(({ node, minutes }) => node === path.node && minutes === path.minutes)) continue;
    path.sums = path.parent.sums.slice();
    if (addAmounts(path.sums, path.choice)) paths.push(path);
  }
  return paths;
}

// Once a total is complete, its real cost replaces the price that each path paid for it.
function settleTotal(paths, total) {
  paths.forEach((path) => {
    const sum = path.sums[total.index];
    path.cost += getTotalCost(total, sum) - Math.round((total.price * sum) / total.unit);
  });
}

function runBeamSearch({ nodes, totals, optionsByDay }) {
  let paths = [
    { parent: null, node: nodes.at(-1), cost: 0, minutes: 0, sums: totals.map(() => 0) },
  ];
  for (let dayIndex = 0; dayIndex < optionsByDay.length; dayIndex += 1) {
    paths = selectPaths(listExtensions(paths));
    for (let index = 0; index < totals.length; index += 1) {
      if (totals[index].lastIndex === dayIndex) settleTotal(paths, totals[index]);
    }
  }
  const getCost = (path) => path.cost + path.node.costToGo;
  return paths.sort((first, second) => getCost(first) - getCost(second))[0];
}

/**
 * Also moves the prices of the plan's totals, by steps of about `priceStep`.
 *
 * @returns {import('./plans').Row | null} Null if every path of the beam ran into a limit.
 */
export function findBestRow(plan, priceStep) {
  runBackwardPass(plan);
  updateTotalPrices(plan, priceStep);
  runBackwardPass(plan);
  const bestPath = runBeamSearch(plan);
  updateTotalPrices(plan, priceStep);
  if (!bestPath) return null;

  const options = [];
  for (let path = bestPath; path.parent; path = path.parent) options.push(path.choice.option);
  return findRow(plan, options.reverse());
}
