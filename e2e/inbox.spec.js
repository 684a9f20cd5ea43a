import { createRoster, createTeam, expect, openTab, pressButton, test } from './support';
import { createMemberRecord } from './support/staff';

test('approving leave brings no other button under a second tap', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'] });
  const { startDate } = await createRoster(team, { rows: { Ben: 'M', Chloe: 'E' } });
  const request = { startDate, endDate: startDate, type: 'annual', status: 'requested' };
  await createMemberRecord(team, 'Ben', 'leave', request);
  await createMemberRecord(team, 'Chloe', 'leave', request);
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Requests, 2 waiting');
  const approveButtons = page.getByRole('button', { name: 'Approve', disabled: false });
  await expect(approveButtons).toHaveCount(2);
  const firstBox = await approveButtons.first().boundingBox();
  const secondBox = await approveButtons.last().boundingBox();

  await approveButtons.first().click();

  const coverBox = await page.getByRole('button', { name: 'Find cover' }).boundingBox();
  expect(coverBox.y + coverBox.height).toBeLessThan(firstBox.y);
  await expect(page.getByText(/is off then$/)).toBeVisible();
  expect((await approveButtons.boundingBox()).y).toBe(secondBox.y);
});

test('a joiner is linked from Requests', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'], nameOnlyNames: ['Ben'] });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff, 1 request');
  await pressButton(page, 'Requests, 1 waiting');

  await pressButton(page, 'Yes, link');
  await pressButton(page, 'Link');

  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
  const { members } = await team.manager.request('GET', `/teams/${team.id}/members`);
  expect(members.filter(({ linked }) => linked)).toHaveLength(1);
});
