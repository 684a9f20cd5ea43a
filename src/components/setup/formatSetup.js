import { t } from 'i18next';

import { getAverageWeeklyHours } from '../../scheduling/setup/patterns';
import { getCountsByShiftTypeId, isClosed } from '../../scheduling/setup/specialDates';
import { formatShortWeekday, WEEKDAYS_FROM_MONDAY } from '../../utils/format/formatDates';
import { formatHours } from '../../utils/format/formatHours';

/** "2", or "1–3" where `counts` differ. */
export function formatCountRange(counts) {
  const [minimum, maximum] = [Math.min(...counts), Math.max(...counts)];
  return minimum === maximum ? String(minimum) : `${minimum}–${maximum}`;
}

/** Splits the week, from Monday, into runs of consecutive weekdays with the same count. */
function listCountRuns(requiredCounts) {
  const runs = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const count = requiredCounts[weekday];
    if (runs.at(-1)?.count === count) runs.at(-1).weekdays.push(weekday);
    else runs.push({ count, weekdays: [weekday] });
  }
  return runs;
}

function formatCountRun({ count, weekdays }) {
  const names = weekdays.map(formatShortWeekday);
  const days = names.length === 1 ? names[0] : `${names[0]}–${names.at(-1)}`;
  return t('setup.cover.countOnDays', { count, days });
}

/** "Needs 2 every day" or "Needs 2 on Mon–Fri, 1 on Sat" */
export function formatRequiredCounts(requiredCounts) {
  const runs = listCountRuns(requiredCounts);
  if (runs.length === 1) return t('setup.cover.summaryEveryDay', { count: runs[0].count });
  const staffedRuns = runs.filter(({ count }) => count > 0);
  return t('setup.cover.summary', { counts: staffedRuns.map(formatCountRun).join(', ') });
}

/** "About 33.6 h a week", for a `cycle` that is not empty. */
export function formatCycleHours(cycle, shiftTypes) {
  const hours = Number(getAverageWeeklyHours(cycle, shiftTypes).toFixed(1));
  return t('setup.patterns.weeklyHours', { hours: formatHours(hours) });
}

/** "Closed", "5 people on Day · Night closed", or nothing if the usual people are needed. */
export function formatSpecialCounts(specialDate, shiftTypes) {
  const counts = getCountsByShiftTypeId(specialDate);
  if (isClosed(counts, shiftTypes)) return t('specialDates.closed');
  return shiftTypes
    .filter(({ id }) => id in counts)
    .map(({ id, name }) => t('specialDates.shiftCount', { name, count: counts[id] }))
    .join(' · ');
}
