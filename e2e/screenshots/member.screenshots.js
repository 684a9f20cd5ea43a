import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  holdNextRequest,
  openTab,
  pressButton,
  SERVER_ERROR,
  signInDemoUser,
  test,
} from '../support';
import { createCareHome } from '../support/careHome';
import { closeSheet, getRow, openStaffDetail } from '../support/staff';

const LONG_NAME = 'Abimbola Featherstonehaugh-Cholmondeley de la Cruz Okafor-Li';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('member: in a care home of 24', async ({ openApp }) => {
  const { user, team } = await signInDemoUser('nadia', 'Elm House');
  const page = await openApp(user, team);
  await getRow(page, /^Bianca \w+, /).click();
  await captureOnlineAndOfflineScenes(page, 'month');
  await pressButton(page, 'More options');
  await captureScene(page, 'month-menu');
  await closeSheet(page);
  await pressButton(page, 'Back');

  await openTab(page, 'Staff');
  await captureScene(page, 'list');
  await openStaffDetail(page, 'Emeka');
  await captureScene(page, 'detail');
  await getRow(page, 'Own limits').click();
  await captureScene(page, 'limits');
  await getRow(page, /^Night, /).click();
  await page.getByRole('radio', { name: '8' }).click();
  await captureScene(page, 'shift-limit');
  await page.getByRole('radio', { name: 'No limit' }).click();
  await closeSheet(page);
  await pressButton(page, 'Back');
  await page.getByLabel('Hours a week').fill('22');
  await pressButton(page, 'Save');
  await captureScene(page, 'effective-date');
});

test('member: in a team of 6', async ({ openApp }) => {
  const team = await createCareHome({ staffCount: 5, dailyCover: { M: 1, E: 1, N: 1 } });
  await createRoster(team, { rows: { Ben: 'MM-NN', Chloe: 'NN---MM' } });
  await team.manager.request('DELETE', `/teams/${team.id}/members/${team.members.Farid.id}`);
  const memberPath = `/teams/${team.id}/members/${team.members.Chloe.id}`;
  for (const [dayOffset, fields] of [
    [-60, { hourlyRate: 1260 }],
    [14, { weeklyHoursTarget: 16, fixedDays: [0, 6] }],
  ]) {
    const effectiveDate = addCalendarDays(getNextMonday(), dayOffset);
    await team.manager.request('PATCH', memberPath, { ...fields, effectiveDate });
  }
  const page = await openApp(team.manager, team);
  const releaseHistory = await holdNextRequest(page, '**/history');
  await getRow(page, /^Ben Carter, /).click();
  await captureScene(page, 'small-month-loading');
  releaseHistory();
  await expect(page.getByText(/a fair share is/)).toBeVisible();
  await captureScene(page, 'small-month');
  await getRow(page, 'Contract and availability').click();
  await captureScene(page, 'small-detail');
  await pressButton(page, 'Add a skill');
  await captureScene(page, 'new-skill');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openStaffDetail(page, 'Farid');
  await captureScene(page, 'former');
  await pressButton(page, 'Back');
  await openStaffDetail(page, 'Chloe');
  await captureScene(page, 'upcoming-change');
  await scrollToTop(getRow(page, /^Pay/));
  await captureScene(page, 'private-rows');
  for (const title of [/^Pay/, /^Start and end/, /^Phone/]) await getRow(page, title).click();
  await page.getByLabel('Phone number').fill('ask Ben');
  await pressButton(page, 'Add last day');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await scrollToTop(page.getByText('Pay', { exact: true }));
  await captureScene(page, 'private-fields');
});

test('member: in a team of 200', async ({ openApp }) => {
  const otherNames = Array.from({ length: 198 }, (_, index) => `Person${index} Smith`);
  const team = await createTeam({ nameOnlyNames: [LONG_NAME, ...otherNames] });
  const rows = Object.keys(team.members).map((firstName) => [firstName, 'MEMNN--'.repeat(4)]);
  await createRoster(team, { weeks: 4, rows: Object.fromEntries(rows) });
  const page = await openApp(team.manager, team);
  await page.route('**/history', (route) => route.fulfill(SERVER_ERROR));
  await getRow(page, `${LONG_NAME}, `).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'large-month-error');
  await page.unroute('**/history');
  await pressButton(page, 'Retry');
  await expect(page.getByText(/a fair share is/)).toBeVisible();
  await captureScene(page, 'large-month');
});
