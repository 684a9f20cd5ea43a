import {
  createRoster,
  expect,
  getNextMonday,
  pressButton,
  restartAppAt,
  startTapCounter,
  test,
} from './support';
import { createCareHome } from './support/careHome';

const SHIFTS_PER_WEEK = 14 * 7;

test('a team of 22 gets from New roster to a published month in at most 10 taps', async ({
  openApp,
}) => {
  const team = await createCareHome({ plan: 'free' });
  const page = await openApp(team.manager, team);
  // On a Monday a first roster starts that day, and Auto-fill skips shifts that have started.
  await restartAppAt(page, team, getNextMonday(), '00:00');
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

test.describe('a week with 2 shifts', () => {
  async function startAutoFill(openApp) {
    const team = await createCareHome();
    const roster = await createRoster(team, { rows: { Ben: 'MM' } });
    const countSavedShifts = async () =>
      (await team.manager.request('GET', `/rosters/${roster.id}`)).assignments.length;
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Auto-fill');
    return { page, countSavedShifts };
  }

  test('Auto-fill saves nothing before Keep', async ({ openApp }) => {
    const { page, countSavedShifts } = await startAutoFill(openApp);

    await pressButton(page, 'Try another');

    await expect(page.getByText('Every shift covered')).toBeVisible();
    expect(await countSavedShifts()).toBe(2);
  });

  test('one Undo takes back every shift that Keep saved', async ({ openApp }) => {
    const { page, countSavedShifts } = await startAutoFill(openApp);
    await pressButton(page, /^Keep/);
    await expect.poll(countSavedShifts).toBe(SHIFTS_PER_WEEK);

    await pressButton(page, 'Undo');

    await expect.poll(countSavedShifts).toBe(2);
  });
});
