import { createSnapshotContext } from '../../src/scheduling/publications/publishedShifts';
import { listShiftGroups } from '../testing/timesheetBuilders';

/** `endedPublications` are those that the list of latest publications no longer includes. */
function listPublishedShifts({ endedPublications = [], publications, rosters }, { parameters }) {
  const { startDate, endDate, membershipId, teamId } = parameters;
  const shiftGroups = [...endedPublications, ...publications]
    .filter((publication) => publication.teamId === teamId)
    .flatMap((publication) => listShiftGroups(createSnapshotContext(publication), parameters))
    .filter(({ membershipIds }) => !membershipId || membershipIds.includes(membershipId));
  const rosterPeriods = rosters
    .map((roster) => ({
      rosterId: roster.id,
      startDate: [roster.startDate, startDate].sort()[1],
      endDate: [roster.endDate, endDate].sort()[0],
      isPublished: roster.version > 0,
      unpublishedChangeCount: roster.changeCount,
    }))
    .filter((period) => !membershipId && period.startDate <= period.endDate);
  return { shiftGroups, rosterPeriods, nextStartDate: null };
}

export const timesheetHandlers = { listPublishedShifts };
