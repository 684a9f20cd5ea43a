import { buildMember, buildTeam } from '../testing/builders';
import {
  buildCreateHandler,
  buildDeleteHandler,
  buildListHandler,
  buildUpdateHandler,
  deleteRecord,
  findRecord,
  getTimestamp,
  insertRecord,
  updateRecord,
} from './records';

const handleNoContent = () => undefined;

function getTeamDetail(data, { parameters }) {
  const team = findRecord(data.teams, parameters.teamId);
  return team.role === 'manager'
    ? { ...team, inviteCode: data.inviteCode, quota: data.quota }
    : team;
}

/** A skill that is created here has its name as its id. */
function createMembers({ members, skills, teams }, { parameters, body }) {
  if (body.currency) findRecord(teams, parameters.teamId).currency ??= body.currency;
  const getSkillId = (name) =>
    (skills.find((skill) => skill.name === name) ?? insertRecord(skills, { id: name, name })).id;
  const createMember = ({ skillNames = [], ...fields }) =>
    insertRecord(
      members,
      buildMember({
        ...parameters,
        ...fields,
        skillIds: skillNames.map(getSkillId),
        userId: null,
        email: null,
      }),
    );
  return { members: body.members.map(createMember) };
}

/** Unlike the server, it takes every change of terms to be the latest, and in effect today. */
function updateMember(
  { members, teams },
  { parameters, body: { effectiveDate, currency, ...update } },
) {
  if (currency) findRecord(teams, parameters.teamId).currency ??= currency;
  const member = updateRecord(findRecord(members, parameters.membershipId), update);
  const { weeklyHoursTarget, fixedDays, hourlyRate } = member;
  const isNewDate = effectiveDate && effectiveDate !== member.terms.at(-1).effectiveDate;
  if (isNewDate) member.terms.push({ effectiveDate });
  Object.assign(member.terms.at(-1), { weeklyHoursTarget, fixedDays, hourlyRate });
  return member;
}

function linkMember(data, { parameters, body }) {
  const { userId, email } = findRecord(data.members, body.joinedMembershipId);
  deleteRecord(data.members, body.joinedMembershipId);
  return Object.assign(findRecord(data.members, parameters.membershipId), {
    userId,
    email,
    linked: true,
  });
}

export const teamHandlers = {
  getHealth: () => ({ status: 'ok' }),

  requestSignInCode: handleNoContent,
  verifySignInCode: ({ user }) => ({ token: `token-of-${user.id}`, user }),
  signOut: handleNoContent,
  getUser: ({ user }) => user,
  updateUser: ({ user }, { body }) => Object.assign(user, body),
  deleteUser: handleNoContent,

  registerPushToken: handleNoContent,
  listNotifications: ({ notifications }) => ({ notifications }),
  markNotificationsRead({ notifications }, { body }) {
    for (const id of body.ids) findRecord(notifications, id).readAt ??= getTimestamp();
  },

  listTeams: ({ teams }) => ({ teams }),
  createTeam: buildCreateHandler('teams', buildTeam),
  joinTeam: ({ teams, joinableTeam }) => insertRecord(teams, joinableTeam),
  getTeam: getTeamDetail,
  updateTeam: buildUpdateHandler('teams', 'teamId'),
  deleteTeam: buildDeleteHandler('teams', 'teamId'),
  leaveTeam: buildDeleteHandler('teams', 'teamId'),
  regenerateInviteCode(data, request) {
    data.inviteCode = 'NEWC23';
    return getTeamDetail(data, request);
  },
  submitReceipt(data, request) {
    buildUpdateHandler('teams', 'teamId', { plan: 'pro', proUntil: '2027-04-01' })(data, request);
    data.quota.limit = null;
    return getTeamDetail(data, request);
  },
  submitRenewal: handleNoContent,

  listColleagues: ({ members }) => ({
    colleagues: members
      .filter(({ active }) => active)
      .map(({ id, displayName, role, userId, skillIds }) => ({
        id,
        displayName,
        role,
        skillIds,
        hasAccount: userId !== null,
      })),
  }),
  listMembers: buildListHandler('members'),
  createMembers,
  updateMember,
  removeMember: buildUpdateHandler('members', 'membershipId', { status: 'removed', active: false }),
  restoreMember: buildUpdateHandler('members', 'membershipId', {
    status: 'active',
    active: true,
    role: 'staff',
  }),
  deleteMember: buildDeleteHandler('members', 'membershipId'),
  linkMember,
  unlinkMember: buildUpdateHandler('members', 'membershipId', {
    userId: null,
    email: null,
    linked: false,
  }),

  createCalendarFeed: () => ({ url: 'https://api.example.com/calendar-feeds/secret/shifts.ics' }),
  revokeCalendarFeed: handleNoContent,
};
