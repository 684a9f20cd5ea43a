/**
 * Returns `Infinity` for a plan without a limit.
 *
 * @param {import('../../services/api/schema').Quota} quota
 */
export function countRemainingPublishes({ limit, usedCount }) {
  return Math.max(0, (limit ?? Infinity) - usedCount);
}
