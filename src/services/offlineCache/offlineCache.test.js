import { randomUUID } from 'node:crypto';

import { buildPublication, buildSnapshot, buildTeam } from '../../../dev/testing/builders';
import {
  createTestServices,
  restartServices,
  settleApp,
} from '../../../dev/testing/createTestServices';
import { createUpgradedServices, RELEASE_IDS } from '../../../dev/testing/upgradedApp';
import { addCalendarDays } from '../../utils/time/dates';
import { getQueryKey } from '../queryClient';
import { OFFLINE_CACHE_KEY } from '.';

const ANDROID_ITEM_LIMIT_BYTES = 2 * 1024 * 1024;
const QUERY_KEY = getQueryKey('latestPublications', { teamId: 'ward' });

/** 200 people, each of whom works all 28 days. */
function buildLargestPublication() {
  const publication = buildPublication();
  const shiftTypeId = randomUUID();
  const dates = Array.from({ length: 28 }, (_, index) => addCalendarDays('2027-03-01', index));
  const members = Array.from({ length: 200 }, () => ({
    id: randomUUID(),
    displayName: 'Amara Okafor',
  }));
  const assignments = members.flatMap(({ id }) =>
    dates.map((date) => ({ membershipId: id, date, shiftTypeId, details: null })),
  );
  return { ...publication, snapshot: { ...publication.snapshot, members, assignments } };
}

async function cacheData(queryKey, data) {
  const environment = createTestServices();
  environment.services.queryClient.setQueryData(queryKey, data);
  await settleApp();
  return environment;
}

async function readAfterRestart(queryKey, data) {
  const { queryClient, session } = await restartServices(await cacheData(queryKey, data));
  await session.restore();
  return queryClient.getQueryData(queryKey);
}

function buildPublicationList(snapshotFields) {
  const snapshot = { ...buildSnapshot(), ...snapshotFields };
  return { publications: [buildPublication({ snapshot })] };
}

test("a year of the largest rosters fits in Android's limit for one stored item", async () => {
  const publications = Array(13).fill(buildLargestPublication());
  const { device } = await cacheData(QUERY_KEY, { publications });

  const storedText = await device.cacheStorage.getItem(OFFLINE_CACHE_KEY);

  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ITEM_LIMIT_BYTES);
});

test('restores every assignment, and the ETag, after a restart', async () => {
  const data = { publications: [buildLargestPublication()], etag: '"1"' };

  expect(await readAfterRestart(QUERY_KEY, data)).toEqual(data);
});

test('restores fields of an assignment that the encoding does not name', async () => {
  const assignment = { membershipId: 'B', date: '2027-03-01', shiftTypeId: 'M' };
  const data = buildPublicationList({
    assignments: [assignment, { ...assignment, membershipId: 'C', details: { start: '09:00' } }],
  });

  expect(await readAfterRestart(QUERY_KEY, data)).toEqual(data);
});

test('drops the ETag of format version 1, so that the first response replaces its data', async () => {
  const { services } = await createUpgradedServices('staff');

  const data = services.queryClient.getQueryData(
    getQueryKey('latestPublications', { teamId: RELEASE_IDS.teams.Ward }),
  );

  expect(data).not.toHaveProperty('etag');
});

test.each([
  ['a user without a name', getQueryKey('user'), { id: 'user-B' }],
  ['a team without a time zone', getQueryKey('teams'), [buildTeam({ timeZone: null })]],
  ['no list of publications', QUERY_KEY, {}],
  ['members that are not a list', QUERY_KEY, buildPublicationList({ members: {} })],
  ['a null shift type', QUERY_KEY, buildPublicationList({ shiftTypes: [null] })],
])('discards a cache with %s', async (_, queryKey, data) => {
  // The persister logs the error that it recovers from.
  const consoleSpies = ['error', 'warn'].map((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );

  const restoredData = await readAfterRestart(queryKey, data);
  consoleSpies.forEach((spy) => spy.mockRestore());

  expect(restoredData).toBeUndefined();
});
