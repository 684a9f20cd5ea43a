import { createRoster, createTeam, expect, test } from './support';
import { expectCell, getCell } from './support/rosterGrid';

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

test('a swipe across the grid shows the next week and opens no cell', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  await createRoster(team, { weeks: 2, rows: { Ben: 'M-------NN' } });
  const page = await openApp(team.manager, team, { hasTouch: true });

  await swipeLeft(page, getCell(page, 'Ben', 'Saturday'));

  await expectCell(page, 'Ben', 'Tuesday', 'Night');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
