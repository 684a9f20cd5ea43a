import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  expect,
  pressButton,
  publishRoster,
  test,
} from '../support';
import { createNursingTeam } from '../support/nursingTeam';
import { createShiftRequest, updateShiftRequest } from '../support/shiftRequests';
import { pickDate } from '../support/staff';

async function createHome() {
  const team = await createNursingTeam();
  const rows = { Ben: '----NNN', Chloe: 'M', Dev: '---N', Elena: 'NN', Farid: '--N--M' };
  const roster = await createRoster(team, { rows });
  await publishRoster(team, roster);
  return { team, roster };
}

test('cover: a nurse is off sick for three nights', async ({ openApp }) => {
  const { team, roster } = await createHome();
  const page = await openApp(team.manager, team);
  await pressButton(page, /^Ben, Friday/);
  await pressButton(page, 'Off sick');
  await pickDate(page, 'Last day off', addCalendarDays(roster.startDate, 6));
  await expect(page.getByText(/^Misses 3 shifts/)).toBeVisible();
  await captureScene(page, 'off-sick');

  await pressButton(page, 'Give to Elena');
  await expect(page.getByText('Shift 2 of 3')).toBeVisible();
  await captureOnlineAndOfflineScenes(page, 'step');
  await pressButton(page, 'Give to Elena');
  await expect(page.getByText('Shift 3 of 3')).toBeVisible();
  await pressButton(page, 'Leave open');
  await expect(page.getByText('1 shift is left open')).toBeVisible();
  await captureScene(page, 'summary');

  await pressButton(page, 'Check and publish');
  await expect(page.getByText('Night has no nurse')).toHaveCount(2);
  await captureScene(page, 'review-skill-gaps');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Shifts changed' })).toBeVisible();
  await captureScene(page, 'acknowledgments-changed');
});

test('cover: a swap that removes the only nurse', async ({ openApp }) => {
  const home = await createHome();
  const [ben, chloe] = home.team.staff;
  const fields = { kind: 'swap', dayIndex: 4, shift: 'N', colleague: 'Chloe', swapDayIndex: 0 };
  await updateShiftRequest(chloe, await createShiftRequest(ben, home, fields), 'accept');
  const page = await openApp(home.team.manager, home.team);
  await pressButton(page, /^Requests, /);
  await expect(page.getByText('Ben is the only one.')).toBeVisible();
  await captureScene(page, 'swap-skill-gap');

  const benPage = await openApp(ben, home.team);
  await pressButton(benPage, /^Shift requests/);
  await expect(benPage.getByText(/Nurse needed/)).toBeVisible();
  await captureScene(benPage, 'open-shift-skill');
});
