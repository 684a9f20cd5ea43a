// The user's own published shifts, in one team or across several.
import { groupBy, sumBy } from '../../utils/collections';
import { listPublishedShifts } from './publishedShifts';
import { findNearestWeek, getWeekIndex, listWeekDates } from '../roster/rosterPeriods';
import { createShift } from '../shifts/shifts';

/**
 * @typedef {object} TeamPublications
 * @property {import('../../services/api/schema').Team} team
 * @property {import('../../services/api/schema').Publication[]} publications
 *
 * @typedef {import('./publishedShifts').PublishedShift & {
 *   team: import('../../services/api/schema').Team,
 *   change?: import('../../services/api/schema').ShiftChange,
 * }} OwnShift `change` is set until the user acknowledges it.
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
  }));
}

/**
 * @param {TeamPublications[]} teams
 * @returns {OwnShift[]} Earliest first.
 */
export function listOwnShifts(teams) {
  return teams.flatMap(listTeamShifts).sort(compareStarts);
}

/** Returns the pairs of `ownShifts` that overlap, are in different teams and have not ended. */
export function listTeamOverlaps(ownShifts, now) {
  const upcomingShifts = ownShifts.filter(({ endsAt }) => endsAt > now);
  return upcomingShifts.flatMap((shift, index) =>
    upcomingShifts
      .slice(index + 1)
      .filter(({ startsAt, team }) => startsAt < shift.endsAt && team.id !== shift.team.id)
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

function groupByWeek(shifts, roster, today) {
  const shiftsByWeekIndex = groupBy(shifts, ({ date }) => getWeekIndex(roster, date));
  return [...shiftsByWeekIndex].map(([weekIndex, weekShifts]) => ({
    dates: listWeekDates(roster, weekIndex),
    weeksFromToday: weekIndex - getWeekIndex(roster, today),
    shifts: weekShifts,
    minutes: sumBy(weekShifts, ({ isRemoved, minutes }) => (isRemoved ? 0 : minutes)),
  }));
}

/**
 * Returns `nextShift`, which is in progress or starts first; `days`, the roster week nearest to
 * `today`; and `weeks`, the upcoming shifts with the unacknowledged removals among them.
 *
 * @param {TeamPublications[]} teams At least one of them has a publication.
 */
export function buildPersonalSchedule(teams, now, today) {
  const snapshots = teams
    .flatMap(({ publications }) => publications.map(({ snapshot }) => snapshot))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  const { roster, weekIndex } = findNearestWeek(snapshots, today);
  const shifts = listOwnShifts(teams);
  const isUpcoming = ({ endsAt }) => endsAt > now;
  const nextShift = shifts.find(isUpcoming);

  // A future week keeps `nextShift`, so that its total is that of the whole week.
  const isInFutureWeek = ({ date }) => getWeekIndex(roster, date) > getWeekIndex(roster, today);
  const listedShifts = shifts
    .filter((shift) => shift !== nextShift || isInFutureWeek(shift))
    .concat(teams.flatMap(listRemovedShifts))
    .filter(isUpcoming)
    .sort(compareStarts);

  return {
    nextShift,
    days: listWeekDates(roster, weekIndex).map((date) => ({
      date,
      shifts: shifts.filter((shift) => shift.date === date),
    })),
    weeks: groupByWeek(listedShifts, roster, today),
  };
}
