import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { createPreview, findUnmetPrecondition } from '../../scheduling/autoFill/preview';
import { runAutoFill } from '../../scheduling/autoFill/runAutoFill';
import { countHistoryDuties } from '../../scheduling/fairness/fairness';
import { listOverlappingLeaveRequests } from '../../scheduling/requests/leaveRequests';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { getNow } from '../../utils/time/clock';

/**
 * Runs Auto-fill while `isEnabled`, and again whenever `context` or `history` changes, so that a
 * preview never rests on outdated data. `preview` is null during a run. Nothing is saved.
 */
export function useAutoFill({ context, history, isEnabled }) {
  const { showBoundary } = useErrorBoundary();
  const [attempt, setAttempt] = useState(() => ({ seed: 1, now: getNow() }));
  const [latestRun, setLatestRun] = useState(null);

  const request = useMemo(() => ({ context, history, ...attempt }), [context, history, attempt]);
  const unmetPrecondition = useMemo(
    () =>
      listActiveShiftTypes(context.shiftTypes).length === 0
        ? 'noShiftTypes'
        : findUnmetPrecondition(context, attempt.now),
    [context, attempt],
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
async function computePreview({ context, history, seed, now }, { signal, onProgress }) {
  const historyCounts = countHistoryDuties(context, history);
  const result = await runAutoFill(context, { historyCounts, now, seed, signal, onProgress });
  if (!result) return null;
  return {
    ...createPreview(context, result, { history, now }),
    leaveRequests: listOverlappingLeaveRequests(context, result.assignments),
  };
}
