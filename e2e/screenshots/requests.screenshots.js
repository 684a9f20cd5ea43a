import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureFormScenes,
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  captureWriteScenes,
  createRoster,
  createTeam,
  expect,
  openTab,
  pressButton,
  publishRoster,
  SHIFT_TYPES,
  test,
} from '../support';
import { createShiftRequest, updateShiftRequest } from '../support/shiftRequests';
import { createMemberRecord } from '../support/staff';

const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley Abioye';

const SWAP = { kind: 'swap', dayIndex: 2, shift: 'M', colleague: 'Elena', swapDayIndex: 4 };

async function createWard(plan) {
  const team = await createTeam({
    plan,
    staffNames: ['Elena Rossi', 'Ben Carter', 'Chloe Tan', LONG_NAME],
    shiftTypes: { ...SHIFT_TYPES, M: { ...SHIFT_TYPES.M, requiredCounts: Array(7).fill(1) } },
  });
  const roster = await createRoster(team, {
    rows: { Elena: 'EN--E', Ben: '-MM', Chloe: '--EMM', 'Maximiliana-Wilhelmina': '--NN-EE' },
  });
  await publishRoster(team, roster);
  return { team, roster };
}

function openShiftRequests(page) {
  return pressButton(page, /^Shift requests/);
}

test('offering and swapping', async ({ openApp }) => {
  const { team } = await createWard();
  const page = await openApp(team.staff[0], team);
  await pressButton(page, /^Monday .*, Evening/);
  await pressButton(page, 'Offer shift');
  await captureFormScenes(page, 'offer-confirmation', 'Offer it');

  await pressButton(page, 'Swap shift');
  await page.getByRole('radio', { name: /^Chloe Tan/ }).click();
  await captureFormScenes(page, 'swap', 'Ask Chloe to swap');
  await pressButton(page, 'Ask Chloe to swap');
  await expect(page.getByText('Waiting for Chloe to answer')).toBeVisible();
  await captureScene(page, 'shift-detail-pending');
  await pressButton(page, 'Withdraw');
  await captureFormScenes(page, 'withdraw-confirmation', 'Withdraw it');
});

test('requests for staff', async ({ openApp }) => {
  const ward = await createWard();
  const [elena, ben, chloe] = ward.team.staff;
  const claim = await createShiftRequest(elena, ward, { kind: 'claim', dayIndex: 6, shift: 'M' });
  await updateShiftRequest(ward.team.manager, claim, 'decline');
  await createShiftRequest(ben, ward, SWAP);
  await createShiftRequest(chloe, ward, { kind: 'offer', dayIndex: 3, shift: 'M' });
  await createShiftRequest(chloe, ward, { kind: 'offer', dayIndex: 4, shift: 'M' });

  const page = await openApp(elena, ward.team);
  await expect(page.getByText('1 to answer')).toBeVisible();
  await captureScene(page, 'link');
  await page.getByText('Swap asked').scrollIntoViewIfNeeded();
  await captureScene(page, 'marked-shift');
  await openShiftRequests(page);
  await captureOnlineAndOfflineScenes(page, 'staff');
  await page.getByText('Declined', { exact: true }).scrollIntoViewIfNeeded();
  await captureScene(page, 'open-shifts');

  await pressButton(page, 'Accept');
  await captureFormScenes(page, 'accept-confirmation', 'Accept it');
  await pressButton(page, 'Decline');
  await captureFormScenes(page, 'decline-confirmation', 'Decline it');
  await page.getByRole('button', { name: 'Take shift', disabled: false }).click();
  await captureFormScenes(page, 'take-confirmation', 'Take it');
});

test('requests for a manager with no publish left', async ({ openApp }) => {
  const ward = await createWard('free');
  const [elena, ben, chloe] = ward.team.staff;
  await updateShiftRequest(elena, await createShiftRequest(ben, ward, SWAP), 'accept');
  await createShiftRequest(chloe, ward, { kind: 'claim', dayIndex: 5, shift: 'M' });

  const page = await openApp(ward.team.manager, ward.team);
  await pressButton(page, 'Requests, 2 waiting');
  const approveButton = page.getByRole('button', { name: 'Approve and publish' }).first();
  await expect(approveButton).toBeVisible();
  await captureOnlineAndOfflineScenes(page, 'manager');
  await approveButton.click();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await captureScene(page, 'manager-upgrade');
});

test('competing claims, approved with a swap as one version', async ({ openApp }) => {
  const ward = await createWard();
  const [elena, ben, chloe] = ward.team.staff;
  await updateShiftRequest(elena, await createShiftRequest(ben, ward, SWAP), 'accept');
  for (const claimant of [chloe, ben]) {
    await createShiftRequest(claimant, ward, { kind: 'claim', dayIndex: 0, shift: 'M' });
  }

  const page = await openApp(ward.team.manager, ward.team);
  await pressButton(page, 'Requests, 3 waiting');
  await expect(page.getByRole('button', { name: 'Approve several' })).toBeEnabled();
  await captureScene(page, 'competing-claims');
  await pressButton(page, 'Approve several');
  await captureScene(page, 'approve-several');
  await pressButton(page, 'Approve and publish');
  await expect(page.getByRole('dialog').getByText('Approved', { exact: true })).toBeVisible();
  await captureScene(page, 'approve-several-done');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await captureScene(page, 'competing-claims-answered');

  const benPage = await openApp(ben, ward.team);
  await openShiftRequests(benPage);
  await expect(benPage.getByText('The shift went to Chloe')).toBeVisible();
  await benPage
    .getByText(/Went to/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScene(benPage, 'closed');
});

test('an offer that nobody is free for, and backing out', async ({ openApp }) => {
  const ward = await createWard();
  const [elena, ben, chloe] = ward.team.staff;
  const offer = await createShiftRequest(ben, ward, { kind: 'offer', dayIndex: 2, shift: 'M' });
  await updateShiftRequest(elena, offer, 'accept');

  const chloePage = await openApp(chloe, ward.team);
  await pressButton(chloePage, /^Wednesday .*, Evening/);
  await pressButton(chloePage, 'Offer shift');
  await pressButton(chloePage, 'Offer it');
  await expect(chloePage.getByText('Your manager has been told.')).toBeVisible();
  await captureScene(chloePage, 'nobody-free');

  const elenaPage = await openApp(elena, ward.team);
  await openShiftRequests(elenaPage);
  await pressButton(elenaPage, 'Back out');
  await captureScene(elenaPage, 'back-out-confirmation');
});

test('an approval', async ({ openApp }) => {
  const ward = await createWard();
  await createShiftRequest(ward.team.staff[2], ward, { kind: 'claim', dayIndex: 5, shift: 'M' });
  const page = await openApp(ward.team.manager, ward.team);
  await captureLoadingAndErrorScenes(page, 'approval', '**/availability', async () => {
    await openTab(page, 'Team');
    await pressButton(page, /^Requests/);
    await expect(page.getByText('Chloe claimed a shift')).toBeVisible();
  });
  await captureWriteScenes(page, 'approval', 'Approve and publish');
});

test('approvals that are blocked by leave or by the draft', async ({ openApp }) => {
  const ward = await createWard();
  const { team, roster } = ward;
  const [elena, ben, chloe] = team.staff;
  const saturday = addCalendarDays(roster.startDate, 5);
  const swap = await createShiftRequest(ben, ward, SWAP);
  await updateShiftRequest(elena, swap, 'accept');
  await createShiftRequest(chloe, ward, { kind: 'claim', dayIndex: 5, shift: 'M' });

  await createMemberRecord(team, 'Chloe', 'leave', {
    startDate: saturday,
    endDate: saturday,
    type: 'annual',
  });
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: [
      {
        membershipId: team.members.Ben.id,
        date: swap.date,
        expectedShiftTypeId: team.shiftTypes.M.id,
        shiftTypeId: null,
      },
    ],
  });

  const page = await openApp(team.manager, team);
  await pressButton(page, 'Requests, 2 waiting');
  await expect(page.getByText('This no longer fits your draft')).toBeVisible();
  await captureScene(page, 'manager-stale');
  await page.getByRole('button', { name: 'Decline' }).last().scrollIntoViewIfNeeded();
  await captureScene(page, 'manager-blocked');

  await pressButton(page, 'Back');
  await pressButton(page, 'Check');
  await expect(page.getByText('Publishing ends a shift request')).toBeVisible();
  await captureScene(page, 'review-lapsing');
});

test('empty, loading and failed requests', async ({ openApp }) => {
  const team = await createTeam({ staffNames: ['Ben Carter'] });
  await publishRoster(team, await createRoster(team, { rows: { Ben: 'M' } }));
  const page = await openApp(team.staff[0], team);
  await captureLoadingAndErrorScenes(page, 'swap', '**/colleagues', async () => {
    await pressButton(page, /^Monday .*, Morning/);
    await pressButton(page, 'Swap shift');
  });
  await expect(page.getByText('Nothing to swap with')).toBeVisible();
  await captureScene(page, 'swap-empty');

  await captureLoadingAndErrorScenes(page, 'requests', '**/shift-requests', () =>
    openShiftRequests(page),
  );
  await expect(page.getByText('No shift requests')).toBeVisible();
  await captureScene(page, 'requests-empty');
});
