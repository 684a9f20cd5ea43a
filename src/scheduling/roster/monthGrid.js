// What the grid shows for a whole roster, as plain data that can be compared between renders.
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { buildCoverRows, summarizeCover } from './weekGrid';

/** Splits `days`, which has one item for each date of a roster, into the roster's weeks. */
export function splitIntoWeeks(days) {
  return Array.from({ length: days.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/**
 * Groups consecutive `cells` for which `getValue` gives the same value. Cells with a falsy value
 * belong to no run.
 *
 * @returns {{ value: unknown, startIndex: number, length: number }[]}
 */
export function listCellRuns(cells, getValue) {
  const runs = [];
  cells.map(getValue).forEach((value, index) => {
    if (index > 0 && runs.at(-1).value === value) runs.at(-1).length += 1;
    else runs.push({ value, startIndex: index, length: 1 });
  });
  return runs.filter(({ value }) => value);
}

/** Returns the cover of all shifts for each date, or null when the roster needs nobody. */
export function summarizeRosterCover(context) {
  const rows = buildCoverRows(context, context.dates);
  const isRequired = rows.some(({ cells }) => cells.some((cover) => cover.requiredCount > 0));
  return isRequired ? summarizeCover(rows) : null;
}
