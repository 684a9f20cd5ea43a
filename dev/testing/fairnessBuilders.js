// Builders for the tests of fairness, runs and cover ranking.
import { addCalendarDays, DAYS_PER_WEEK } from '../../src/utils/time/dates';
import {
  buildContext,
  buildMember,
  EVENING,
  MONDAY,
  MORNING,
  NIGHT,
  parseRows,
} from './schedulingBuilders';

const HISTORY_WEEKS = 12;

/** Builds a context with one member for each row. `members` holds overrides by membership id. */
export function buildTeamContext({ rows, members = {}, ...overrides }) {
  return buildContext({
    rows,
    members: Object.keys(rows).map((id) =>
      buildMember({ id, joinedOn: '2026-01-05', ...members[id] }),
    ),
    ...overrides,
  });
}

/** Builds a snapshot that starts `weeksAgo` weeks before `MONDAY`, with one member for each row. */
export function buildPastSnapshot({ weeksAgo, weeks = 1, rows, ...overrides }) {
  const startDate = addCalendarDays(MONDAY, -weeksAgo * DAYS_PER_WEEK);
  return {
    startDate,
    weeks,
    members: Object.keys(rows).map((id) => ({ id, displayName: id })),
    shiftTypes: [MORNING, EVENING, NIGHT],
    assignments: parseRows(rows, startDate),
    ...overrides,
  };
}

/** Builds `weekCount` identical one-week snapshots, of which the last ends just before `MONDAY`. */
export function buildWeeklySnapshots(weekCount, rows) {
  return Array.from({ length: weekCount }, (_, index) =>
    buildPastSnapshot({ weeksAgo: weekCount - index, rows }),
  );
}

export function buildHistory(snapshots = []) {
  return { startDate: addCalendarDays(MONDAY, -HISTORY_WEEKS * DAYS_PER_WEEK), snapshots };
}
