import { addCalendarDays } from '../../src/utils/time/dates';
import {
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createRoster,
  expect,
  getNextMonday,
  pressButton,
  test,
} from '../support';
import { createCareHome, setHoursTarget } from '../support/careHome';

async function openAutoFill(openApp, team) {
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Auto-fill');
  return page;
}

function waitForPreview(page) {
  return expect(page.getByRole('button', { name: 'Try another' })).toBeVisible();
}

test('a full preview', async ({ openApp }) => {
  const team = await createCareHome({ staffCount: 8, dailyCover: { M: 2, E: 2, N: 1 } });
  await createRoster(team, { weeks: 4, rows: { Ben: 'NN', Chloe: 'EE', Dev: 'MM', Farid: 'MM' } });
  const page = await openAutoFill(openApp, team);
  await waitForPreview(page);
  await captureOnlineAndOfflineScenes(page, 'preview');
  await captureLoadingAndErrorScenes(page, 'preview', '**/history', () =>
    pressButton(page, 'Auto-fill'),
  );
});

test('a care home with skills and wishes', async ({ openApp }) => {
  const team = await createCareHome({ staffCount: 16, dailyCover: { M: 4, E: 3, N: 3 } });
  const { startDate } = await createRoster(team, { weeks: 4 });
  const sendRequest = (method, path, body) =>
    team.manager.request(method, `/teams/${team.id}/${path}`, body);
  const { skills } = await sendRequest('POST', 'skills/batch', { names: ['Nurse', 'Carer'] });
  const staff = Object.values(team.members).filter(({ role }) => role === 'staff');
  for (const [index, { id }] of staff.entries()) {
    await sendRequest('PATCH', `members/${id}`, { skillIds: [skills[index < 6 ? 0 : 1].id] });
    await sendRequest('PATCH', 'date-availability', {
      membershipId: id,
      value: { kind: 'undesired', shiftTypeIds: [] },
      dates: [{ date: addCalendarDays(startDate, index) }],
    });
  }
  for (const { id } of Object.values(team.shiftTypes)) {
    await sendRequest('PATCH', `shift-types/${id}`, {
      skillMinimums: [{ skillId: skills[0].id, count: 1 }],
    });
  }
  const page = await openAutoFill(openApp, team);
  await waitForPreview(page);
  await captureScene(page, 'skills');

  await page
    .getByRole('button', { name: /^Ben.* – / })
    .first()
    .click();
  await expect(page.getByText('Show the whole roster')).toBeVisible();
  await captureScene(page, 'week');

  await pressButton(page, 'Show the whole roster');
  await pressButton(page, 'Auto-fill options');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScene(page, 'options');
});

test('a run in progress', async ({ openApp }) => {
  const team = await createCareHome();
  await createRoster(team, { weeks: 4, rows: { Ben: 'NN', Chloe: 'EE' } });
  const page = await openAutoFill(openApp, team);
  await waitForPreview(page);
  // The search continues through timers, so it halts once they stop being scheduled.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    const getProgress = () => document.querySelector('[aria-label^="Finding"]')?.ariaValueNow;
    window.setTimeout = (...args) => (getProgress() >= 50 ? 0 : scheduleTimer(...args));
  });
  await pressButton(page, 'Try another');
  await expect(page.getByRole('progressbar', { name: /^Finding/ })).toHaveAttribute(
    'aria-valuenow',
    /^[5-9]\d$/,
  );
  await captureScene(page, 'running');
});

test('a preview with problems', async ({ openApp }) => {
  const team = await createCareHome({ staffCount: 6, dailyCover: { M: 2, E: 2, N: 1 } });
  const { startDate } = await createRoster(team, { rows: { Ben: 'NNNN', Elena: 'EM' } });
  await setHoursTarget(team, team.members.Grace, 0);
  await team.manager.request('POST', `/teams/${team.id}/leave`, {
    membershipId: team.members.Chloe.id,
    startDate: addCalendarDays(startDate, 4),
    endDate: addCalendarDays(startDate, 6),
    type: 'annual',
  });
  await team.manager.request('POST', `/teams/${team.id}/leave`, {
    membershipId: team.members.Dev.id,
    startDate,
    endDate: addCalendarDays(startDate, 2),
    type: 'annual',
    status: 'requested',
  });
  const page = await openAutoFill(openApp, team);
  await waitForPreview(page);
  await captureScene(page, 'problems');

  const pillsByScene = {
    gaps: /unfilled/,
    warnings: /^1 warning/,
    wishes: /not met/,
    hours: /off their hours/,
    targets: /no target/,
    leave: /leave request/,
  };
  for (const [scene, pillName] of Object.entries(pillsByScene)) {
    await pressButton(page, pillName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScene(page, `details-${scene}`);
    await page.mouse.click(200, 10);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('too little cover for the team', async ({ openApp }) => {
  const team = await createCareHome({ staffCount: 8, dailyCover: { M: 1, E: 1, N: 1 } });
  await createRoster(team);
  const page = await openAutoFill(openApp, team);
  await waitForPreview(page);
  await captureScene(page, 'low-demand');
});

const PRECONDITION_SCENES = [
  { scene: 'no-shift-types', title: 'Add shift types first', staffCount: 1, dailyCover: {} },
  { scene: 'no-cover', title: 'How many on each shift?', staffCount: 1, dailyCover: { M: 0 } },
  { scene: 'no-staff', title: 'Add your staff first', staffCount: 0 },
  {
    scene: 'covered',
    title: 'Nothing to fill',
    staffCount: 1,
    roster: { rows: { Ben: 'MMMMMMM' } },
  },
  {
    scene: 'past',
    title: 'Nothing left to fill',
    staffCount: 1,
    roster: { startDate: addCalendarDays(getNextMonday(), -21) },
  },
];

for (const { scene, title, staffCount, dailyCover = { M: 1 }, roster } of PRECONDITION_SCENES) {
  test(`nothing to work on: ${scene}`, async ({ openApp }) => {
    const team = await createCareHome({ staffCount, dailyCover });
    await createRoster(team, roster);
    const page = await openAutoFill(openApp, team);
    await expect(page.getByText(title)).toBeVisible();
    await captureScene(page, scene);
  });
}
