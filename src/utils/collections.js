export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Stands in for `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy(items, getValue) {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Binary search for the number of leading `items` that satisfy `predicate`; no later one may. */
function findPartitionIndex(items, predicate) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the `items` whose `field` is from `min` to `max`, inclusive. They are sorted by `field`. */
export function sliceSortedRange(items, field, min, max) {
  return items.slice(
    findPartitionIndex(items, (item) => item[field] < min),
    findPartitionIndex(items, (item) => item[field] <= max),
  );
}
