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
  await pressButton(page, '2 shift requests to approve');
  await expect(page.getByText('No conflicts or warnings')).toBeVisible();
  await captureOnlineAndOfflineScenes(page, 'manager');
  await page.getByRole('button', { name: 'Approve anyway' }).first().click();
  await page.getByRole('button', { name: 'Review and publish' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'manager-approved');
});

test('an approval', async ({ openApp }) => {
  const ward = await createWard();
  await createShiftRequest(ward.team.staff[2], ward, { kind: 'claim', dayIndex: 5, shift: 'M' });
  const page = await openApp(ward.team.manager, ward.team);
  await captureLoadingAndErrorScenes(page, 'approval', '**/availability', async () => {
    await openTab(page, 'Team');
    await openShiftRequests(page);
    await expect(page.getByText('Chloe claimed a shift')).toBeVisible();
  });
  await captureWriteScenes(page, 'approval', 'Approve');
});

test('approvals that are blocked, stale or reverted', async ({ openApp }) => {
  const ward = await createWard();
  const { team, roster } = ward;
  const [elena, ben, chloe] = team.staff;
  const [saturday, sunday] = [5, 6].map((dayIndex) => addCalendarDays(roster.startDate, dayIndex));
  const swap = await createShiftRequest(ben, ward, SWAP);
  await updateShiftRequest(elena, swap, 'accept');
  await createShiftRequest(chloe, ward, { kind: 'claim', dayIndex: 5, shift: 'M' });
  const claim = await createShiftRequest(ben, ward, { kind: 'claim', dayIndex: 6, shift: 'M' });
  await updateShiftRequest(team.manager, claim, 'approve');

  await createMemberRecord(team, 'Chloe', 'leave', {
    startDate: saturday,
    endDate: saturday,
    type: 'annual',
  });
  await team.manager.request('PATCH', `/rosters/${roster.id}/assignments`, {
    changes: [swap.date, sunday].map((date) => ({
      membershipId: team.members.Ben.id,
      date,
      expectedShiftTypeId: team.shiftTypes.M.id,
      shiftTypeId: null,
    })),
  });

  const page = await openApp(team.manager, team);
  await pressButton(page, '2 shift requests to approve');
  await expect(page.getByText('Your draft has changed this shift')).toBeVisible();
  await captureScene(page, 'manager-stale');
  await page.getByRole('button', { name: 'Decline' }).nth(2).scrollIntoViewIfNeeded();
  await captureScene(page, 'manager-blocked-and-reverted');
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
