import { isDeepStrictEqual } from 'node:util';

import { applyEditToLeave, applyEditToRoster } from '../../src/scheduling/edits/rosterEdits';
import { isDateInRange } from '../../src/utils/time/dates';
import { buildPublication, buildRoster, buildSnapshot } from '../testing/builders';
import {
  buildCreateHandler,
  buildDeleteHandler,
  buildListHandler,
  findRecord,
  getTimestamp,
} from './records';

function updateAssignments(data, { parameters, body }) {
  const edit = { changes: [], noteChanges: [], ...body };
  const roster = findRecord(data.rosters, parameters.rosterId);
  const previousRevision = roster.revision;
  const editedRoster = applyEditToRoster(roster, edit);
  if (!isDeepStrictEqual({ ...editedRoster, status: roster.status }, roster)) {
    Object.assign(roster, editedRoster, {
      revision: previousRevision + 1,
      changeCount: roster.version === 0 ? 0 : roster.changeCount + 1,
    });
  }
  data.leave = applyEditToLeave(data.leave, edit);

  const { revision, status, changeCount, assignments } = roster;
  const shiftCounts = edit.changes
    .filter(({ shiftTypeId }) => shiftTypeId !== null)
    .map(({ date, shiftTypeId }) => ({
      date,
      shiftTypeId,
      assignedCount: assignments.filter(
        (cell) => cell.date === date && cell.shiftTypeId === shiftTypeId,
      ).length,
    }));
  return { previousRevision, revision, status, changeCount, shiftCounts };
}

function listMemberAssignments(data, { parameters: { membershipId, startDate, endDate } }) {
  const assignments = data.rosters
    .flatMap((roster) => roster.assignments)
    .filter(
      (assignment) =>
        assignment.membershipId === membershipId &&
        isDateInRange(assignment.date, { startDate, endDate }),
    );
  return { assignments };
}

function publishRoster(data, { parameters }) {
  const roster = findRecord(data.rosters, parameters.rosterId);
  const { id: rosterId, teamId, startDate, weeks, assignments, dayNotes } = roster;
  const publication = buildPublication({
    rosterId,
    teamId,
    version: roster.version + 1,
    publishedAt: getTimestamp(),
    snapshot: buildSnapshot({
      startDate,
      weeks,
      assignments,
      dayNotes,
      members: data.members,
      shiftTypes: data.shiftTypes,
    }),
  });
  const { id: publicationId, version, publishedAt } = publication;
  Object.assign(roster, {
    status: 'published',
    changeCount: 0,
    publicationId,
    version,
    publishedAt,
  });
  data.publications = [
    ...data.publications.filter((other) => other.rosterId !== rosterId),
    publication,
  ];
  return { ...publication, pushFailed: data.pushFailed };
}

function getAcknowledgmentReport(data, { parameters: { publicationId } }) {
  const { rosterId, version, publishedAt, snapshot } = findRecord(data.publications, publicationId);
  const members = data.acknowledgments;
  return {
    publicationId,
    rosterId,
    version,
    publishedAt,
    startDate: snapshot.startDate,
    endDate: snapshot.endDate,
    acknowledgedCount: members.filter((member) => member.acknowledgedAt).length,
    recipientCount: members.filter((member) => member.hasAccount).length,
    nextReminderAt: data.nextReminderAt,
    members,
  };
}

function sendReminders(data, request) {
  const { recipientCount, acknowledgedCount, nextReminderAt } = getAcknowledgmentReport(
    data,
    request,
  );
  return {
    recipientCount: recipientCount - acknowledgedCount,
    pushFailed: data.pushFailed,
    nextReminderAt,
  };
}

export const rosterHandlers = {
  listRosters(data, request) {
    const { rosters } = buildListHandler('rosters')(data, request);
    const earlierIndex = rosters.findLastIndex(
      ({ endDate }) => endDate < request.parameters.startDate,
    );
    return { rosters: rosters.slice(Math.max(earlierIndex, 0)) };
  },
  createRoster: buildCreateHandler('rosters', buildRoster),
  deleteRoster: buildDeleteHandler('rosters', 'rosterId'),
  getRoster: ({ rosters }, { parameters }) => findRecord(rosters, parameters.rosterId),
  listMemberAssignments,
  updateAssignments,
  getRosterChanges: ({ rosters, rosterChanges }, { parameters }) => ({
    revision: findRecord(rosters, parameters.rosterId).revision,
    shiftChanges: [],
    dayNoteChanges: [],
    timeZoneChanged: false,
    ...rosterChanges,
  }),
  getRosterHistory: ({ rosterHistory }) => rosterHistory,

  publishRoster,
  listLatestPublications: buildListHandler('publications'),
  getPublication: ({ publications }, { parameters }) =>
    findRecord(publications, parameters.publicationId),
  acknowledgePublication({ publications, teams }, { parameters: { publicationId } }) {
    const publication = findRecord(publications, publicationId);
    const acknowledgedAt = getTimestamp();
    Object.assign(publication, {
      acknowledgedAt,
      acknowledgedVersion: publication.version,
      ownChanges: [],
    });
    return {
      publicationId,
      membershipId: findRecord(teams, publication.teamId).membershipId,
      acknowledgedAt,
    };
  },
  getAcknowledgmentReport,
  sendReminders,
};
