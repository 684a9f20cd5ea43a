import { createRoster, createTeam, expect, pressButton, test } from './support';
import { expectCell, selectView } from './support/rosterGrid';

async function openTwoWeeks(openApp) {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  await createRoster(team, { weeks: 2, rows: { Ben: 'M-------NN' } });
  return openApp(team.manager, team);
}

test('a tap in the month opens that week', async ({ openApp }) => {
  const page = await openTwoWeeks(openApp);

  await selectView(page, 'Month');
  await pressButton(page, /^Ben, .*: Tuesday to Wednesday, Night$/);

  await expect(page.getByText('Week 2 of 2')).toBeVisible();
  await expectCell(page, 'Ben', 'Tuesday', 'Night');
});

test('a swipe across the grid shows the next week and opens no cell', async ({ openApp }) => {
  const page = await openTwoWeeks(openApp);
  const { x, y } = await page.getByRole('button', { name: /^Ben, Saturday/ }).boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 10, { steps: 5 });
  await page.mouse.up();

  await expectCell(page, 'Ben', 'Tuesday', 'Night');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
