import {
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  SHIFT_TYPES,
  test,
} from './support';
import { createShiftRequest } from './support/shiftRequests';

const SATURDAY_ONLY = [0, 0, 0, 0, 0, 0, 1];

/** A published week whose only gap is Saturday's Morning. */
async function createWard() {
  const team = await createTeam({
    staffNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel'],
    shiftTypes: { ...SHIFT_TYPES, M: { ...SHIFT_TYPES.M, requiredCounts: SATURDAY_ONLY } },
  });
  const roster = await createRoster(team, { rows: { Ben: 'M-M', Chloe: '-N--E', Dev: 'E' } });
  await publishRoster(team, roster);
  const [ben, chloe, dev] = team.staff;
  return { team, roster, ben, chloe, dev };
}

function openShiftRequests(page) {
  return pressButton(page, /^Shift requests/);
}

async function openApprovals(openApp, team) {
  const page = await openApp(team.manager, team);
  await pressButton(page, '1 shift request to approve');
  return page;
}

async function publishApprovedRequest(page) {
  await pressButton(page, 'Review and publish');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Version 2 is published')).toBeVisible();
}

/** Restarts the app and checks the week strip. `expectedDays` maps a weekday to a shift or "Off". */
async function expectOwnWeek(page, expectedDays) {
  await page.reload();
  for (const [weekday, shiftName] of Object.entries(expectedDays)) {
    await expect(page.getByLabel(new RegExp(`^${weekday} .*, ${shiftName}`))).toBeVisible();
  }
}

test('an offered shift stays with its owner until it is taken, approved and published', async ({
  openApp,
}) => {
  const { team, ben, chloe } = await createWard();

  const benPage = await openApp(ben, team);
  await pressButton(benPage, /^Wednesday .*, Morning$/);
  await pressButton(benPage, 'Offer shift');
  await pressButton(benPage, 'Offer it');
  await expect(benPage.getByText('Waiting for someone to take it')).toBeVisible();

  const chloePage = await openApp(chloe, team);
  await openShiftRequests(chloePage);
  await pressButton(chloePage, 'Take shift');
  await pressButton(chloePage, 'Take it');
  await expect(chloePage.getByText('Held by Ben · would go to you')).toBeVisible();

  const managerPage = await openApprovals(openApp, team);
  await expect(managerPage.getByText('Chloe: Only 1 hour of rest')).toBeVisible();
  await pressButton(managerPage, 'Approve anyway');
  await expect(managerPage.getByText('Held by Ben · will go to Chloe')).toBeVisible();
  await expectOwnWeek(benPage, { Wednesday: 'Morning' });

  await publishApprovedRequest(managerPage);
  await expectOwnWeek(benPage, { Wednesday: 'Off' });
  await expectOwnWeek(chloePage, { Wednesday: 'Morning' });
});

test('a swap exchanges two shifts once it is accepted, approved and published', async ({
  openApp,
}) => {
  const { team, ben, chloe } = await createWard();

  const benPage = await openApp(ben, team);
  await pressButton(benPage, /^Monday .*, Morning$/);
  await pressButton(benPage, 'Swap shift');
  await benPage.getByRole('radio', { name: /^Friday/ }).click();
  await benPage.getByRole('radio', { name: /^Chloe Tan/ }).click();
  await pressButton(benPage, 'Ask Chloe to swap');
  await expect(benPage.getByText('Waiting for Chloe to answer')).toBeVisible();

  const chloePage = await openApp(chloe, team);
  await pressButton(chloePage, /^Shift requests 1 to answer/);
  await pressButton(chloePage, 'Accept');
  await pressButton(chloePage, 'Accept it');
  await expect(chloePage.getByText('Waiting for a manager')).toBeVisible();

  const managerPage = await openApprovals(openApp, team);
  await pressButton(managerPage, 'Approve');
  await publishApprovedRequest(managerPage);

  await expectOwnWeek(benPage, { Monday: 'Off', Friday: 'Evening' });
  await expectOwnWeek(chloePage, { Monday: 'Morning', Friday: 'Off' });
});

test('a claim fills an open shift once it is approved and published', async ({ openApp }) => {
  const { team, dev } = await createWard();

  const devPage = await openApp(dev, team);
  await openShiftRequests(devPage);
  await pressButton(devPage, /^Claim Morning, Saturday/);
  await expect(devPage.getByText('Unfilled · would go to you')).toBeVisible();

  const managerPage = await openApprovals(openApp, team);
  await pressButton(managerPage, 'Approve');
  await publishApprovedRequest(managerPage);

  await expectOwnWeek(devPage, { Saturday: 'Morning' });
});

test('two colleagues who take an offer at once yield one taker', async ({ openApp }) => {
  const ward = await createWard();
  const { team, ben, chloe, dev } = ward;
  await createShiftRequest(ben, ward, { kind: 'offer', dayIndex: 2, shift: 'M' });
  const pages = [await openApp(chloe, team), await openApp(dev, team)];
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/accept', (route) => heldRoutes.push(route));
    await openShiftRequests(page);
    await pressButton(page, 'Take shift');
  }

  await Promise.all(pages.map((page) => pressButton(page, 'Take it')));
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  // The toast expires, so it is awaited before anything else.
  const refusedPage = await Promise.any(
    pages.map(async (page) => {
      await page.getByText('That request is no longer open.').waitFor();
      return page;
    }),
  );
  for (const page of pages) await expect(page.getByText('Offered by colleagues')).toBeHidden();
  const { shiftRequests } = await ben.request('GET', `/teams/${team.id}/shift-requests`);
  const isChloeTaker = shiftRequests[0].colleague.id === team.members.Chloe.id;
  const [takerPage, otherPage] = isChloeTaker ? pages : [pages[1], pages[0]];
  expect(refusedPage).toBe(otherPage);
  await expect(otherPage.getByText('Your requests')).toBeHidden();
  await expect(takerPage.getByText('Held by Ben · would go to you')).toBeVisible();
});
