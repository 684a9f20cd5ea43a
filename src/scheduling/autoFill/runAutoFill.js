// The entry point: runs the search in slices, so that the screen stays live.
import { createProblem, isAutoFillMember } from './problem';
import { searchSolution } from './search';
import { listAddedAssignments } from './solution';

const SLICE_MILLISECONDS = 40;
const MIN_DURATION_MILLISECONDS = 1000;
const MILLISECONDS_PER_MEMBER = 20;

function getDefaultDuration(context) {
  const memberCount = context.members.filter(isAutoFillMember).length;
  return Math.max(MIN_DURATION_MILLISECONDS, memberCount * MILLISECONDS_PER_MEMBER);
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Proposes assignments for the open slots of a roster. Resolves to null if `signal` aborts first.
 *
 * @param {import('../roster/rosterContext').RosterContext} context
 * @param {object} options
 * @param {Map<string, object>} options.historyCounts The result of `countHistoryDuties`.
 * @param {number} options.now Unix milliseconds. Shifts that have started are left as they are.
 * @param {number} options.seed
 * @param {number} [options.duration] Milliseconds of computing, table building included.
 * @param {number} [options.moveCount] Replaces `duration`, and makes the result repeatable.
 * @param {AbortSignal} [options.signal]
 * @param {(progress: number) => void} [options.onProgress] Called after each slice, with 0 to 1.
 */
export async function runAutoFill(
  context,
  {
    historyCounts,
    now,
    seed,
    duration = getDefaultDuration(context),
    moveCount,
    signal,
    onProgress,
  },
) {
  let sliceStart = performance.now();
  let earlierSlicesDuration = 0;
  const getSliceDuration = () => performance.now() - sliceStart;
  const getProgress = moveCount
    ? (movesMade) => movesMade / moveCount
    : () => (earlierSlicesDuration + getSliceDuration()) / duration;

  const problem = createProblem(context, { historyCounts, now });
  const search = searchSolution(problem, { seed, getProgress });
  let result = search.next();
  while (!result.done) {
    if (getSliceDuration() >= SLICE_MILLISECONDS) {
      earlierSlicesDuration += getSliceDuration();
      onProgress?.(Math.min(result.value, 1));
      await yieldToEventLoop();
      if (signal?.aborted) return null;
      sliceStart = performance.now();
    }
    result = search.next();
  }
  const solution = result.value;
  return { assignments: listAddedAssignments(solution), problem, solution };
}
