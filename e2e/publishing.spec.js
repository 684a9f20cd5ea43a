import {
  createRoster,
  createTeam,
  expect,
  listPushes,
  pressButton,
  publishRoster,
  test,
} from './support';
import { chooseShift } from './support/rosterGrid';

async function createDraft({ plan } = {}) {
  const team = await createTeam({ plan, staffNames: ['Ben Carter', 'Chloe Tan'] });
  const roster = await createRoster(team, { rows: { Ben: 'MM', Chloe: 'EE' } });
  return { team, roster };
}

async function checkAndPublish(page) {
  await pressButton(page, 'Check');
  await pressButton(page, 'Publish');
}

async function addFridayMorning(page) {
  await chooseShift(page, 'Ben', 'Friday', 'Morning');
  await pressButton(page, 'Save');
}

async function countPushes({ staff }) {
  const pushLists = await Promise.all(staff.map(listPushes));
  return pushLists.map((pushes) => pushes.length);
}

test('acceptance 8: a free team publishes once, then sees the upgrade prompt', async ({
  openApp,
}) => {
  const { team, roster } = await createDraft({ plan: 'free' });
  const page = await openApp(team.manager, team);

  await checkAndPublish(page);
  await pressButton(page, 'Publish now');
  await expect(page.getByText('Version 1 is published')).toBeVisible();
  await pressButton(page, 'Back');
  await addFridayMorning(page);
  await checkAndPublish(page);

  await expect(page.getByRole('dialog')).toContainText('This month’s free publish is used');
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  expect(await team.manager.request('GET', `/rosters/${roster.id}`)).toMatchObject({
    version: 1,
    status: 'draft',
  });
});

test('acceptance 9: a republish on Pro resets acknowledgments and sends a push', async ({
  openApp,
}) => {
  const { team, roster } = await createDraft();
  const publication = await publishRoster(team, roster);
  for (const user of team.staff) await user.request('POST', `/publications/${publication.id}/ack`);
  const page = await openApp(team.manager, team);

  await addFridayMorning(page);
  await checkAndPublish(page);

  await expect(page.getByText(/· version 2$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '0 of 2 acknowledged' })).toBeVisible();
  expect(await countPushes(team)).toEqual([2, 2]);
});

test('Retry after a lost response publishes once on the free plan', async ({ openApp }) => {
  const { team } = await createDraft({ plan: 'free' });
  const page = await openApp(team.manager, team);
  await page.route(
    '**/publish',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await checkAndPublish(page);
  await pressButton(page, 'Publish now');

  await pressButton(page, 'Retry');

  await expect(page.getByText(/· version 1$/)).toBeVisible();
  const { quota } = await team.manager.request('GET', `/teams/${team.id}`);
  expect(quota.usedCount).toBe(1);
  expect(await countPushes(team)).toEqual([1, 1]);
});
