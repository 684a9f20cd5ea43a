import { createRoster, createTeam, expect, pressButton, signInDemoUser, test } from './support';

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

test('the demo care home has one finding: a person with no free weekend', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);

  await pressButton(page, 'Check');

  await expect(page.getByLabel(/^George .*flagged: No free weekend/)).toBeVisible();
  for (const figure of ['0 Gaps', '0 Warnings', '1 Flagged']) {
    await expect(page.getByLabel(figure, { exact: true })).toBeVisible();
  }
});
