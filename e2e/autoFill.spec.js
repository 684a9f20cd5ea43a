import { expect, getNextMonday, pressButton, startTapCounter, test } from './support';
import { createCareHome } from './support/careHome';

const SHIFTS_PER_WEEK = 14 * 7;

test('a team of 22 gets from New roster to a published month in at most 10 taps', async ({
  openApp,
}) => {
  const team = await createCareHome({ plan: 'free' });
  // On a Monday a first roster starts that day, and Auto-fill skips shifts that have started.
  const clock = { date: getNextMonday(), time: '00:00' };
  const page = await openApp(team.manager, team, { clock });
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'New roster');
  await pressButton(page, 'Create roster');
  await pressButton(page, 'Auto-fill');
  await expect(page.getByText('Every shift covered')).toBeVisible();
  await pressButton(page, `Keep ${4 * SHIFTS_PER_WEEK} shifts`);
  await pressButton(page, /^Check/);
  await expect(page.getByText('No conflicts or gaps')).toBeVisible();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');

  await expect(page.getByText('Version 1 is published')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(10);
  const { publications } = await team.manager.request(
    'GET',
    `/teams/${team.id}/publication/latest`,
  );
  expect(publications[0].snapshot.assignments).toHaveLength(4 * SHIFTS_PER_WEEK);
});
