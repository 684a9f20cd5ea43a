import { randomUUID } from 'node:crypto';

import { buildPublication } from '../../dev/testing/builders';
import {
  createTestServices,
  restartServices,
  settleApp,
} from '../../dev/testing/createTestServices';
import { addCalendarDays } from '../utils/time/dates';
import { OFFLINE_CACHE_KEY } from './offlineCache';
import { getQueryKey } from './queryClient';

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
    dates.map((date) => ({ membershipId: id, date, shiftTypeId })),
  );
  return { ...publication, snapshot: { ...publication.snapshot, members, assignments } };
}

async function cachePublications(publications) {
  const environment = createTestServices();
  environment.services.queryClient.setQueryData(QUERY_KEY, { publications });
  await settleApp();
  return environment;
}

test("a year of the largest rosters fits in Android's limit for one stored item", async () => {
  const { device } = await cachePublications(Array(13).fill(buildLargestPublication()));

  const storedText = await device.cacheStorage.getItem(OFFLINE_CACHE_KEY);

  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ITEM_LIMIT_BYTES);
});

test('restores every assignment after a restart', async () => {
  const publications = [buildLargestPublication()];
  const { queryClient, session } = await restartServices(await cachePublications(publications));

  await session.restore();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ publications });
});
