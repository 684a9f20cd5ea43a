// Long work is written as a generator that yields after each short step, so that it can be paused.

const SLICE_MILLISECONDS = 25;

/** `items.map(mapItem)`, with one item a step. */
export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const item of items) {
    yield;
    results.push(mapItem(item, results.length));
  }
  return results;
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `createSteps(getProgress)` in slices, between which the screen can respond. Resolves to its
 * result, or to null if `signal` aborts first. Progress is the part of `duration` that has passed.
 */
export async function runInSlices(createSteps, options) {
  const { duration = Infinity, getTime = () => performance.now(), signal, onProgress } = options;
  await yieldToEventLoop();
  if (signal?.aborted) return null;
  let startTime = getTime();
  let time = startTime;
  let sliceEnd = time + SLICE_MILLISECONDS;
  const getProgress = () => Math.min((time - startTime) / duration, 1);

  const steps = createSteps(getProgress);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    time = getTime();
    if (time < sliceEnd) continue;

    onProgress?.(getProgress());
    await yieldToEventLoop();
    if (signal?.aborted) return null;
    // A long pause, as when the app is in the background, does not use up the duration.
    const pause = getTime() - time;
    startTime += Math.max(0, pause - SLICE_MILLISECONDS);
    time += pause;
    sliceEnd = time + SLICE_MILLISECONDS;
  }
}
