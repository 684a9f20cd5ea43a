import { createRoster, createTeam, expect, pressButton, test } from './support';

const STAFF_NAMES = ['Ben Carter', 'Chloe Tan', 'Dev Patel', 'Elena Rossi'];

test('acceptance 7: a member with 4 unpopular shifts against 1 is flagged', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: STAFF_NAMES });
  await createRoster(team, { rows: { Ben: 'NNNN', Chloe: 'N', Dev: '-N', Elena: '--N' } });
  const page = await openApp(team.manager, team);

  await pressButton(page, 'Check');

  await expect(
    page.getByLabel(/^Ben Carter, .*flagged: 4 unpopular shifts; the average is 1.8/),
  ).toBeVisible();
  await expect(page.getByLabel('1 Flagged')).toBeVisible();
});
