import { addCalendarDays } from '../../src/utils/time/dates';
import {
  addDayNote,
  assignShifts,
  captureLoadingAndErrorScenes,
  captureOfflineScene,
  captureScene,
  captureWriteScenes,
  createRoster,
  createTeam,
  expect,
  pressButton,
  publishRoster,
  requestApi,
  SERVER_ERROR,
  SHIFT_TYPES,
  signInDemoUser,
  test,
} from '../support';
import { createCareHome } from '../support/careHome';

const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley Abioye';

const ROWS = {
  Amara: 'MMMM--E',
  Ben: 'NN--NNN',
  Chloe: 'EE',
  Dev: 'M-MMMM',
  Elena: '--NNE-M',
  Farid: '-MEE-EM',
  Grace: '----M',
};
const HOURS_TARGETS = { Amara: 40, Ben: 40, Chloe: 24, Dev: 37.5, Elena: 32, Farid: 40 };
const REQUIRED_COUNTS = { M: 2, E: 1, N: 1 };

function createLeave(team, roster, firstName, [firstDayIndex, lastDayIndex], fields) {
  return team.manager.request('POST', `/teams/${team.id}/leave`, {
    membershipId: team.members[firstName].id,
    startDate: addCalendarDays(roster.startDate, firstDayIndex),
    endDate: addCalendarDays(roster.startDate, lastDayIndex),
    type: 'annual',
    ...fields,
  });
}

/** A week with one gap, one rest warning, leave, and flags for nights and for hours. */
async function createWard(options) {
  const team = await createTeam({
    staffNames: ['Ben Carter', 'Chloe Tan', 'Dev Patel', 'Elena Rossi', 'Farid Haddad'],
    nameOnlyNames: ['Grace Lund'],
    shiftTypes: Object.fromEntries(
      Object.entries(REQUIRED_COUNTS).map(([key, count]) => [
        key,
        { ...SHIFT_TYPES[key], requiredCounts: Array(7).fill(count) },
      ]),
    ),
    ...options,
  });
  for (const [firstName, weeklyHoursTarget] of Object.entries(HOURS_TARGETS)) {
    const path = `/teams/${team.id}/members/${team.members[firstName].id}`;
    await team.manager.request('PATCH', path, { weeklyHoursTarget });
  }
  const roster = await createRoster(team, { rows: ROWS });
  await createLeave(team, roster, 'Chloe', [2, 4]);
  return { team, roster };
}

async function captureWithText(page, name, text) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScene(page, name);
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test.describe('Review', () => {
  test('draft on the free plan', async ({ openApp }) => {
    const { team, roster } = await createWard({ plan: 'free' });
    const page = await openApp(team.manager, team);
    await captureLoadingAndErrorScenes(page, 'review', '**/changes', () =>
      pressButton(page, 'Check'),
    );
    await captureWithText(page, 'review', 'Fairness');
    await captureOfflineScene(page, 'review');
    await scrollToHeading(page, 'Fairness');
    await captureScene(page, 'review-fairness');

    await pressButton(page, 'Publish');
    await captureWithText(page, 'publish-confirmation', 'Use this month’s publish?');
    await captureOfflineScene(page, 'publish-confirmation');
    await assignShifts(team, roster, { Grace: '-----M' });
    await pressButton(page, 'Publish now');
    await captureWithText(page, 'publish-outdated', 'the roster has changed');
  });

  test('changes with no publish left', async ({ openApp }) => {
    const { team, roster } = await createWard({ plan: 'free' });
    await publishRoster(team, roster);
    await assignShifts(team, roster, { Grace: 'MMMM-M', Chloe: '------E' });
    await addDayNote(team, roster, roster.startDate, 'Fire drill at 10:00');
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-changes', 'Changes since version 1');
    await pressButton(page, 'Publish');
    await captureWithText(page, 'publish-upgrade', 'free publish is used');
  });

  test('blocked, with 200 members and a long name', async ({ openApp }) => {
    const nurseNames = Array.from({ length: 198 }, (_, index) => `Nurse ${index + 1}`);
    const team = await createTeam({
      nameOnlyNames: [LONG_NAME, ...nurseNames],
      shiftTypes: { N: { ...SHIFT_TYPES.N, requiredCounts: Array(7).fill(12) } },
    });
    const [firstName] = LONG_NAME.split(' ');
    const roster = await createRoster(team, { weeks: 4, rows: { [firstName]: 'N'.repeat(14) } });
    await createLeave(team, roster, firstName, [0, 0]);
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-blocked', 'blocks publishing');
    await scrollToHeading(page, 'Fairness');
    await captureScene(page, 'review-large-team');
    await pressButton(page, /^Show 25 more/);
    await page
      .getByRole('button', { name: /Night needs 12 more/ })
      .first()
      .click();
    await captureWithText(page, 'find-cover-large-team', 'Best fit');
  });

  test('empty roster', async ({ openApp }) => {
    const team = await createTeam({ nameOnlyNames: ['Ben Carter', LONG_NAME] });
    const roster = await createRoster(team);
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-empty', 'This roster has no shifts');

    await assignShifts(team, roster, { Ben: 'M' });
    await page.reload();
    await pressButton(page, 'Check');
    await captureWriteScenes(page, 'publish', 'Publish');
    await pressButton(page, 'Publish');
    await captureWithText(page, 'acknowledgments-empty', 'No staff on the app yet');
  });

  test('published, then an unsaved edit', async ({ openApp }) => {
    const team = await createTeam({ nameOnlyNames: ['Ben Carter', 'Chloe Tan'] });
    await publishRoster(
      team,
      await createRoster(team, { weeks: 4, rows: { Ben: 'MM', Chloe: 'EE' } }),
    );
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-published', 'No conflicts or gaps');

    await page.route('**/assignments', (route) => route.fulfill({ status: 503 }));
    await pressButton(page, 'Back');
    await pressButton(page, /^Ben, Monday/);
    await pressButton(page, 'Clear');
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-unsaved', 'Save again');
  });

  test('with history', async ({ openApp }) => {
    const { user, team } = await signInDemoUser('amara', 'Ward 3');
    const page = await openApp(user, team);
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-demo', 'Fairness');
    await page.getByRole('radio', { name: 'With last 12 weeks' }).click();
    await scrollToHeading(page, 'Fairness');
    await captureScene(page, 'review-history');

    await page.route('**/history', (route) => route.fulfill(SERVER_ERROR));
    await page.reload();
    await pressButton(page, 'Check');
    await scrollToHeading(page, 'Fairness');
    await captureScene(page, 'review-history-error');
  });
});

test.describe('Acknowledgments', () => {
  async function createAcknowledgedWard(acknowledgedCount) {
    const { team, roster } = await createWard();
    const { id } = await publishRoster(team, roster);
    for (const user of team.staff.slice(0, acknowledgedCount)) {
      await user.request('POST', `/publications/${id}/ack`);
    }
    return team;
  }

  test('pending', async ({ openApp }) => {
    const team = await createAcknowledgedWard(3);
    const page = await openApp(team.manager, team);
    await captureLoadingAndErrorScenes(page, 'acknowledgments', '**/acknowledgments', () =>
      pressButton(page, /acknowledged/),
    );
    await captureWithText(page, 'acknowledgments', 'Remind pending');
    await captureOfflineScene(page, 'acknowledgments');
    await captureWriteScenes(page, 'reminder', 'Remind pending');
    await pressButton(page, 'Remind pending');
    await captureWithText(page, 'acknowledgments-reminded', 'remind them again');
  });

  test('complete', async ({ openApp }) => {
    const team = await createAcknowledgedWard(5);
    const page = await openApp(team.manager, team);
    await pressButton(page, /acknowledged/);
    await captureWithText(page, 'acknowledgments-complete', 'Everyone on the app');
  });

  test('failed push', async ({ openApp }) => {
    const { team } = await createWard();
    await requestApi('PUT', '/dev/push-failure', { body: { teamId: team.id, enabled: true } });
    const page = await openApp(team.manager, team);
    await pressButton(page, 'Check');
    await pressButton(page, 'Publish');
    await captureWithText(page, 'acknowledgments-push-failed', 'weren’t notified');
    await pressButton(page, 'Remind pending');
    await captureWithText(page, 'acknowledgments-reminder-failed', 'couldn’t be sent');
  });
});

test.describe('Find cover', () => {
  async function reportSick(page) {
    await pressButton(page, /^Ben, Friday/);
    await pressButton(page, 'Off sick');
  }

  test('sick call, then a gap', async ({ openApp }) => {
    const { team } = await createWard();
    const page = await openApp(team.manager, team);
    await captureLoadingAndErrorScenes(page, 'find-cover', '**/history', () => reportSick(page));
    await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
    await captureWithText(page, 'find-cover', 'Best fit');
    await captureOfflineScene(page, 'find-cover');
    await pressButton(page, /working or on leave/);
    await captureScene(page, 'find-cover-unavailable');

    await pressButton(page, 'Give to Amara');
    await captureWithText(page, 'find-cover-saved', 'given to Amara');
    await page.reload();
    await pressButton(page, /^Cover, Saturday/);
    await captureWithText(page, 'find-cover-gap', 'Best fit');
  });

  test('a day with several gaps', async ({ openApp }) => {
    const team = await createCareHome({ staffCount: 4, dailyCover: { M: 2, E: 1, N: 1 } });
    await createRoster(team, { rows: { Ben: 'MM', Chloe: 'EE' } });
    const page = await openApp(team.manager, team);
    await pressButton(page, /^Cover, Monday/);
    await captureWithText(page, 'find-cover-choice', 'Find cover');
  });

  test('a sick leave request that is waiting', async ({ openApp }) => {
    const { team, roster } = await createWard();
    await createLeave(team, roster, 'Ben', [4, 5], { type: 'sick', status: 'requested' });
    const page = await openApp(team.manager, team);
    await reportSick(page);
    await captureWithText(page, 'find-cover-request', 'waiting for your approval');
    await pressButton(page, 'Give to Amara');
    await pressButton(page, 'Check');
    await captureWithText(page, 'review-leave-request', 'Ben has asked for leave');
  });

  test('nobody free', async ({ openApp }) => {
    const { team, roster } = await createWard();
    await assignShifts(team, roster, { Amara: '----M', Farid: '----E' });
    const page = await openApp(team.manager, team);
    await reportSick(page);
    await captureWithText(page, 'find-cover-empty', 'Nobody is free');
  });
});
