import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { createPreview, findUnmetPrecondition } from '../../scheduling/autoFill/preview';
import { runAutoFill } from '../../scheduling/autoFill/runAutoFill';
import { listWeekDates } from '../../scheduling/roster/rosterPeriods';
import { getNow } from '../../utils/time/clock';

/**
 * Runs Auto-fill while `isEnabled`, and again whenever an input changes identity, so that a preview
 * never rests on outdated data. `preview` is null during a run. Nothing is saved. With `weekIndex`,
 * only that week is filled. The other inputs are those of `runAutoFill`.
 */
export function useAutoFill({ context, history, weekIndex = null, allowsSurplus, isEnabled }) {
  const { showBoundary } = useErrorBoundary();
  const [attempt, setAttempt] = useState(() => ({ seed: 1, now: getNow() }));
  const [latestRun, setLatestRun] = useState(null);

  const request = useMemo(() => {
    const dates = weekIndex === null ? context.dates : listWeekDates(context.roster, weekIndex);
    return { context, history, dates, allowsSurplus, ...attempt };
  }, [context, history, weekIndex, allowsSurplus, attempt]);
  const unmetPrecondition = useMemo(
    () => findUnmetPrecondition(request.context, request),
    [request],
  );
  const { progress = 0, preview = null } = latestRun?.request === request ? latestRun : {};
  const shouldRun = isEnabled && !unmetPrecondition && !preview;

  useEffect(() => {
    if (!shouldRun) return undefined;
    const controller = new AbortController();
    computePreview(request, {
      signal: controller.signal,
      onProgress: (nextProgress) => setLatestRun({ request, progress: nextProgress }),
    }).then(
      (nextPreview) => nextPreview && setLatestRun({ request, preview: nextPreview }),
      showBoundary,
    );
    return () => controller.abort();
  }, [request, shouldRun, showBoundary]);

  function tryAnother() {
    setAttempt({ seed: attempt.seed + 1, now: getNow() });
  }

  return { unmetPrecondition, progress, preview, tryAnother };
}

/** Resolves to null if `signal` aborts first. */
async function computePreview({ context, ...request }, { signal, onProgress }) {
  const options = { ...request, signal, onProgress };
  const result = await runAutoFill(context, options);
  return result && createPreview(context, result, options);
}
