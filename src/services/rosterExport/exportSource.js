import { t } from 'i18next';

import { createSnapshotContext } from '../../scheduling/publications/publishedShifts';
import { listWeekDates } from '../../scheduling/roster/rosterPeriods';
import { getLocalDateTime } from '../../utils/time/timeZones';
import { listGridMembers } from '../../scheduling/roster/weekGrid';
import { formatDateRange, formatDateWithYear } from '../../utils/format/formatDates';

/** Keeps a file name under the 255 bytes that file systems allow, in any script. */
const FILE_NAME_PREFIX_LENGTH = 40;

/** @typedef {ReturnType<typeof createExportSource>} ExportSource */

/**
 * What every export format reads. It is built from a publication, so a draft cannot be exported.
 * A `weekIndex` of null covers the whole roster.
 */
export function createExportSource({ publication, teamName, timeFormat, weekIndex = null }) {
  const context = createSnapshotContext(publication);
  const dates = weekIndex === null ? context.dates : listWeekDates(context.roster, weekIndex);
  const members = listGridMembers(context, dates);
  return { publication, teamName, timeFormat, context, dates, members };
}

/** "Ward 3 · 1 – 7 March" */
export function formatHeading(teamName, dates) {
  return t('share.heading', { teamName, range: formatDateRange(dates[0], dates.at(-1)) });
}

/** "Published 22 February 2027, 16:05", in the roster's time zone. */
export function formatPublishedAt({ publication, context, timeFormat }) {
  const { date, time } = getLocalDateTime(publication.publishedAt, context.timeZone);
  return t('share.published', {
    date: formatDateWithYear(date),
    time: timeFormat.formatTime(time),
  });
}

/** "Ward-3_2027-03-01_2027-03-07.csv", for the `suffix` ".csv". */
export function formatFileName(teamName, { startDate, endDate }, suffix) {
  const words = teamName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [t('common.appName')];
  const prefix = [...words.join('-')].slice(0, FILE_NAME_PREFIX_LENGTH).join('');
  return `${prefix}_${startDate}_${endDate}${suffix}`;
}

/** "Ward-3_2027-03-01_2027-03-07_v2.pdf", for the `suffix` ".pdf". */
export function getFileName({ publication, teamName, dates }, suffix) {
  const range = { startDate: dates[0], endDate: dates.at(-1) };
  return formatFileName(teamName, range, `_v${publication.version}${suffix}`);
}
