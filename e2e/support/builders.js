// Arranges test data through the HTTP API. Each test gets users and teams of its own.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

import { addCalendarDays, DAYS_PER_WEEK, getWeekday } from '../../src/utils/time/dates';
import { getFirstName } from '../../src/scheduling/shifts/labels';
import { getToday } from '../../src/utils/time/timeZones';
import { readSignInCode, requestApi } from './server';

const TIME_ZONE = 'Europe/London';

export const SHIFT_TYPES = {
  M: { name: 'Morning', start: '07:00', end: '15:00', colour: 'amber', category: 'morning' },
  E: { name: 'Evening', start: '14:00', end: '22:00', colour: 'teal', category: 'evening' },
  N: {
    name: 'Night',
    start: '22:00',
    end: '06:00',
    colour: 'indigo',
    category: 'night',
    unpopular: true,
  },
};

/** Returns the first Monday after today. */
export function getNextMonday() {
  const today = getToday(TIME_ZONE);
  const daysSinceMonday = (getWeekday(today) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addCalendarDays(today, DAYS_PER_WEEK - daysSinceMonday);
}

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the user with a `token`, and `request(method, path, body)` to call the API as them. */
async function signIn(email) {
  await requestApi('POST', '/auth/request', { body: { email } });
  const code = await readSignInCode(email);
  const { token, user } = await requestApi('POST', '/auth/verify', { body: { email, code } });
  return {
    ...user,
    token,
    request: (method, path, body) => requestApi(method, path, { token, body }),
  };
}

export async function createUser(displayName = 'Amara Okafor') {
  const user = await signIn(createEmailAddress());
  return { ...user, ...(await user.request('PATCH', '/me', { displayName })) };
}

/** Returns `{ user, team }` from the demo data, which all tests share and none may change. */
export async function signInDemoUser(login, teamName) {
  let user;
  // Another worker's request for the same address replaces this one's code.
  await expect(async () => {
    user = await signIn(`${login}@example.com`);
  }).toPass();
  const { teams } = await user.request('GET', '/teams');
  return { user, team: teams.find(({ name }) => name === teamName) };
}

/**
 * Returns the team with its `manager` and `staff` (users), its `members` by first name, and its
 * `shiftTypes` by the keys of the option of that name.
 *
 * @param {object} [options]
 * @param {string[]} [options.staffNames] People who join with an account.
 * @param {string[]} [options.nameOnlyNames] People whom the manager adds by name.
 */
export async function createTeam({
  name = 'Ward 3',
  timeZone = TIME_ZONE,
  plan = 'pro',
  manager,
  staffNames = [],
  nameOnlyNames = [],
  shiftTypes = SHIFT_TYPES,
} = {}) {
  manager ??= await createUser();
  const team = await manager.request('POST', '/teams', { name, timeZone });
  const createResource = (resource, body) =>
    manager.request('POST', `/teams/${team.id}/${resource}`, body);

  if (plan === 'pro') {
    await createResource('receipts', { store: 'app_store', token: `dev-receipt:${team.id}` });
  }

  const staff = await Promise.all(staffNames.map((displayName) => createUser(displayName)));
  for (const user of staff) await user.request('POST', '/teams/join', { code: team.inviteCode });
  // A flow starts with no unread message about those joins.
  const { notifications } = await manager.request('GET', '/me/notifications');
  await manager.request('POST', '/me/notifications/read', {
    ids: notifications.map(({ id }) => id),
  });

  if (nameOnlyNames.length > 0) {
    await createResource('members', {
      members: nameOnlyNames.map((displayName) => ({ displayName })),
    });
  }

  const createdShiftTypes = {};
  for (const [key, fields] of Object.entries(shiftTypes)) {
    createdShiftTypes[key] = await createResource('shift-types', { unpopular: false, ...fields });
  }

  const { members } = await manager.request('GET', `/teams/${team.id}/members`);
  return {
    ...team,
    manager,
    staff,
    members: Object.fromEntries(
      members.map((member) => [getFirstName(member.displayName), member]),
    ),
    shiftTypes: createdShiftTypes,
  };
}

/** Fills empty cells. `rows` maps a first name to one character a day, as in `{ Ben: 'MM-N' }`. */
export async function assignShifts(team, roster, rows) {
  const changes = Object.entries(rows).flatMap(([firstName, row]) =>
    [...row]
      .map((key, dayIndex) => ({
        membershipId: team.members[firstName].id,
        date: addCalendarDays(roster.startDate, dayIndex),
        expectedShiftTypeId: null,
        shiftTypeId: key === '-' ? null : team.shiftTypes[key].id,
      }))
      .filter(({ shiftTypeId }) => shiftTypeId !== null),
  );
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, { changes });
}

export function addDayNote({ manager }, roster, date, text) {
  const noteChanges = [{ date, expectedText: '', text }];
  return manager.request('PATCH', `/rosters/${roster.id}/assignments`, { noteChanges });
}

export async function createRoster(team, { startDate = getNextMonday(), weeks = 1, rows } = {}) {
  const roster = await team.manager.request('POST', `/teams/${team.id}/rosters`, {
    startDate,
    weeks,
  });
  if (rows) await assignShifts(team, roster, rows);
  return roster;
}

/** Publishes the roster's current revision and returns the publication. */
export async function publishRoster({ manager }, roster) {
  const { revision } = await manager.request('GET', `/rosters/${roster.id}`);
  return manager.request('POST', `/rosters/${roster.id}/publish`, { expectedRevision: revision });
}
