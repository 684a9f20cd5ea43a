import {
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  SHIFT_TYPES,
  test,
} from './support';
import { createShiftRequest, updateShiftRequest } from './support/shiftRequests';

const SATURDAY_ONLY = [0, 0, 0, 0, 0, 0, 1];

/** Ben's Morning on Wednesday. */
const OFFER = { kind: 'offer', dayIndex: 2, shift: 'M' };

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
  await pressButton(page, /^Requests, \d+ waiting$/);
  return page;
}

test('an offer goes to a manager once a colleague takes it', async ({ openApp }) => {
  const { team, ben, chloe } = await createWard();

  const benPage = await openApp(ben, team);
  await pressButton(benPage, /^Wednesday .*, Morning$/);
  await pressButton(benPage, 'Offer shift');
  await pressButton(benPage, 'Offer it');
  await expect(benPage.getByText('Waiting for someone to take it')).toBeVisible();
  await expect(benPage.getByText('Still yours for now')).toBeVisible();

  const chloePage = await openApp(chloe, team);
  await openShiftRequests(chloePage);
  await pressButton(chloePage, 'Take shift');
  await pressButton(chloePage, 'Take it');
  await expect(chloePage.getByText('Sent for approval')).toBeVisible();
});

test('a swap goes to a manager once the colleague accepts it', async ({ openApp }) => {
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
  await expect(chloePage.getByText('Sent for approval')).toBeVisible();
});

test('a claim for an open shift goes to a manager', async ({ openApp }) => {
  const { team, dev } = await createWard();
  const page = await openApp(dev, team);
  await openShiftRequests(page);

  await pressButton(page, /^Claim Morning, Saturday/);

  await expect(page.getByText('Waiting for a manager')).toBeVisible();
});

test('approving a request publishes its change', async ({ openApp }) => {
  const ward = await createWard();
  const { team, ben, chloe } = ward;
  await updateShiftRequest(chloe, await createShiftRequest(ben, ward, OFFER), 'accept');
  const managerPage = await openApprovals(openApp, team);
  await expect(managerPage.getByText('Chloe has 1 hour of rest')).toBeVisible();

  await pressButton(managerPage, 'Approve and publish');

  await expect(managerPage.getByText('Approved', { exact: true })).toBeVisible();
  const chloePage = await openApp(chloe, team);
  await expect(chloePage.getByLabel(/^Wednesday .*, Morning/)).toBeVisible();
});

test('an approved card keeps its size, so the next card does not move', async ({ openApp }) => {
  const ward = await createWard();
  const { team, ben, chloe, dev } = ward;
  await updateShiftRequest(chloe, await createShiftRequest(ben, ward, OFFER), 'accept');
  await createShiftRequest(dev, ward, { kind: 'claim', dayIndex: 5, shift: 'M' });
  const page = await openApprovals(openApp, team);
  const approveButtons = page.getByRole('button', { name: 'Approve and publish' });
  await expect(approveButtons).toHaveCount(2);
  const expectedBox = await approveButtons.last().boundingBox();

  await approveButtons.first().click();

  await expect(approveButtons).toHaveCount(1);
  expect((await approveButtons.boundingBox()).y).toBe(expectedBox.y);
});

test('an offer that a colleague took first is no longer available', async ({ openApp }) => {
  const ward = await createWard();
  const offer = await createShiftRequest(ward.ben, ward, OFFER);
  const page = await openApp(ward.chloe, ward.team);
  await openShiftRequests(page);
  await pressButton(page, 'Take shift');
  await updateShiftRequest(ward.dev, offer, 'accept');

  await pressButton(page, 'Take it');

  await expect(page.getByText('That request is no longer open.')).toBeVisible();
  await expect(page.getByText('No longer available')).toBeVisible();
});
