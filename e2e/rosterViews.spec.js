import { createRoster, createTeam, expect, pressButton, test } from './support';
import { expectCell, getCell, selectView } from './support/rosterGrid';

async function openTwoWeeks(openApp) {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  await createRoster(team, { weeks: 2, rows: { Ben: 'M-------NN' } });
  return openApp(team.manager, team, { hasTouch: true });
}

/** Playwright's own touchscreen can only tap. */
async function swipeLeft(page, locator) {
  const { x, y, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (distance) => ({ x: x - distance, y: y + height / 2 });

  await sendTouch('touchStart', [getPoint(0)]);
  for (const distance of [30, 60, 150]) await sendTouch('touchMove', [getPoint(distance)]);
  await sendTouch('touchEnd', []);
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

  await swipeLeft(page, getCell(page, 'Ben', 'Saturday'));

  await expectCell(page, 'Ben', 'Tuesday', 'Night');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
