// The user's own published shifts, in one team or across several.
import { groupBy, sumBy } from '../../utils/collections';
import { getLocalDateTime, getToday } from '../../utils/time/timeZones';
import { findNearestWeek, getWeekIndex, listWeekDates } from '../roster/rosterPeriods';
import { findLeaveOnDate } from '../rules/conflictRules';
import { createShift } from '../shifts/shifts';
import { getOverlapDuration, listPublishedShifts } from './publishedShifts';

/**
 * @typedef {object} TeamPublications
 * @property {import('../../services/api/schema').Team} team
 * @property {import('../../services/api/schema').Publication[]} publications
 *
 * @typedef {import('./publishedShifts').PublishedShift & {
 *   team: import('../../services/api/schema').Team,
 *   change?: import('../../services/api/schema').ShiftChange,
 *   isOnLeave: boolean,
 * }} OwnShift `change` is set until the user acknowledges it. `isOnLeave` means that leave was
 *   approved over the shift after it was published.
 */

/** Acknowledgments count staff only, so a manager has none to give. */
export function listUnacknowledgedPublications({ team, publications }) {
  return publications.filter(({ acknowledgedAt }) => team.role === 'staff' && !acknowledgedAt);
}

function compareStarts(first, second) {
  return first.startsAt - second.startsAt;
}

function listTeamShifts({ team, publications }) {
  const changes = listUnacknowledgedPublications({ team, publications }).flatMap(
    ({ ownChanges }) => ownChanges,
  );
  return listPublishedShifts(publications, team.membershipId).map((shift) => ({
    ...shift,
    team,
    change: changes.find(({ date }) => date === shift.date),
    isOnLeave: findLeaveOnDate(shift.publication.ownLeave, shift.date) !== null,
  }));
}

/**
 * @param {TeamPublications[]} teams
 * @returns {OwnShift[]} Earliest first.
 */
export function listOwnShifts(teams) {
  return teams.flatMap(listTeamShifts).sort(compareStarts);
}

function isStillToWork({ endsAt, isOnLeave }, now) {
  return endsAt > now && !isOnLeave;
}

/** Returns the pairs of `ownShifts` that overlap, are in different teams and are still to work. */
export function listTeamOverlaps(ownShifts, now) {
  const upcomingShifts = ownShifts.filter((shift) => isStillToWork(shift, now));
  return upcomingShifts.flatMap((shift, index) =>
    upcomingShifts
      .slice(index + 1)
      .filter((other) => other.team.id !== shift.team.id && getOverlapDuration(shift, other) > 0)
      .map((laterShift) => [shift, laterShift]),
  );
}

function listRemovedShifts({ team, publications }) {
  return listUnacknowledgedPublications({ team, publications }).flatMap((publication) =>
    publication.ownChanges
      .filter(({ after }) => !after)
      .map(({ date, before }) => ({
        ...createShift(date, before, publication.snapshot.timeZone),
        publication,
        team,
        isRemoved: true,
      })),
  );
}

/** Returns the `shiftCount` and `minutes` that the timesheet counts for `ownShifts`. */
export function sumWork(ownShifts) {
  const shifts = ownShifts.filter(({ isRemoved, isOnLeave }) => !isRemoved && !isOnLeave);
  return { shiftCount: shifts.length, minutes: sumBy(shifts, (shift) => shift.elapsedMinutes) };
}

/**
 * Returns `nextShift`, which is in progress or starts first; `days`, the roster week nearest to
 * today; and `weeks`, the upcoming shifts with the unacknowledged removals among them.
 *
 * @param {TeamPublications[]} teams At least one of them has a publication.
 * @param {string} timeZone Where a week begins for all teams, so that `weeks` is in instant order.
 */
export function buildPersonalSchedule(teams, now, timeZone) {
  const today = getToday(timeZone, now);
  const snapshots = teams
    .flatMap(({ publications }) => publications.map(({ snapshot }) => snapshot))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  const { roster, weekIndex: nearestWeekIndex } = findNearestWeek(snapshots, today);
  const currentWeekIndex = getWeekIndex(roster, today);
  const getStartWeekIndex = ({ startsAt }) =>
    getWeekIndex(roster, getLocalDateTime(startsAt, timeZone).date);
  const shifts = listOwnShifts(teams);
  const nextShift = shifts.find((shift) => isStillToWork(shift, now));

  // A future week keeps `nextShift`, so that its total is that of the whole week.
  const listedShifts = shifts
    .filter((shift) => shift !== nextShift || getStartWeekIndex(shift) > currentWeekIndex)
    .concat(teams.flatMap(listRemovedShifts))
    .filter(({ endsAt }) => endsAt > now)
    .sort(compareStarts);

  return {
    nextShift,
    days: listWeekDates(roster, nearestWeekIndex).map((date) => ({
      date,
      shifts: shifts.filter((shift) => shift.date === date),
    })),
    weeks: [...groupBy(listedShifts, getStartWeekIndex)].map(([weekIndex, weekShifts]) => ({
      dates: listWeekDates(roster, weekIndex),
      weeksFromToday: weekIndex - currentWeekIndex,
      shifts: weekShifts,
      minutes: sumWork(weekShifts).minutes,
    })),
  };
}
