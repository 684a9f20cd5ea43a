import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import {
  buildLeave,
  buildNotification,
  buildPublication,
  buildShiftRequest,
  buildShiftSummary,
  buildSnapshot,
  buildTeam,
  CHLOE,
  EVENING,
  MORNING,
  NIGHT,
  TEAM_ID,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  foregroundApp,
  getCurrentRoute,
  renderApp,
  restartApp,
  settleApp,
} from '../../../dev/testing/renderApp';

const ACKNOWLEDGED = { acknowledgedAt: '2027-02-23T08:00:00Z', acknowledgedVersion: 1 };

function renderPublication(publicationFields, options) {
  return renderApp({
    role: 'staff',
    route: 'MyShiftsTab',
    publications: [buildPublication(publicationFields)],
    ...options,
  });
}

function buildChange(kind, date, before, after) {
  return {
    kind,
    membershipId: 'B',
    date,
    before: before && buildShiftSummary(before),
    after: after && buildShiftSummary(after),
  };
}

function renderSecondVersion(row, ownChanges) {
  return renderPublication({ rows: { B: row }, version: 2, acknowledgedVersion: 1, ownChanges });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleApp();
}

describe('without shifts', () => {
  test('a team that never published leads to Availability', async () => {
    await renderApp({ role: 'staff' });
    expect(screen.getByText('No published roster yet')).toBeOnTheScreen();

    await pressButton('Set my availability');

    expect(getCurrentRoute().name).toBe('AvailabilityTab');
  });

  test('a roster without the user says that no shifts are upcoming', async () => {
    await renderPublication({ rows: { C: 'MM' } });

    expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
  });
});

describe('after joining a team that has published', () => {
  function renderJoiner() {
    const teams = [buildTeam({ membershipId: 'joiner', role: 'staff' })];
    return renderPublication({ rows: { B: 'E' } }, { teams });
  }

  test('the empty state suggests a link to a name on the roster', async () => {
    await renderJoiner();

    expect(screen.getByText(/ask your manager to link it/)).toBeOnTheScreen();
  });

  test('the notification of a link shows the shifts of the linked name', async () => {
    const { server } = await renderJoiner();
    server.data.teams[0].membershipId = 'B';
    server.data.notifications.push(buildNotification());

    await advanceTime(60_000);
    await settleApp();

    expect(screen.getByText('Today, 14:00 – 22:00')).toBeOnTheScreen();
  });

  test('pulling down shows the shifts of a name that has just been linked', async () => {
    const { server } = await renderJoiner();
    server.data.teams[0].membershipId = 'B';

    await pullToRefresh();

    expect(screen.getByText('Today, 14:00 – 22:00')).toBeOnTheScreen();
  });
});

describe('with notification permission denied', () => {
  async function receiveNotification() {
    const notifications = createFakeNotifications();
    const { server } = await renderPublication({ rows: { B: 'M' } }, { device: { notifications } });
    server.data.notifications.push(buildNotification());
    notifications.permissionStatus = 'denied';
    await foregroundApp();
  }

  test('a note says that notifications are off', async () => {
    await receiveNotification();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('staff still find a publish behind the bell', async () => {
    await receiveNotification();

    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  test('the next shift has a countdown, its times and its colleagues', async () => {
    await renderPublication({ rows: { B: 'E', C: 'E', D: 'E' } }, { now: '2027-03-01T09:41:00Z' });

    expect(screen.getByText('Next shift · in 4 h 19 min')).toBeOnTheScreen();
    expect(screen.getByText('Today, 14:00 – 22:00')).toBeOnTheScreen();
    expect(screen.getByText('With Chloe and Dev')).toBeOnTheScreen();
  });

  test('later shifts are grouped by week, with their hours', async () => {
    await renderPublication({ snapshot: buildSnapshot({ weeks: 2, rows: { B: 'MEN-M--NN' } }) });

    const texts = screen.getAllByText(/week$|^\d+ h$/).map(({ props }) => props.children);

    expect(texts).toEqual(['This week', 'Later this week', '24 h', 'Next week', '16 h']);
  });

  test('a later shift shows its day’s note', async () => {
    const dayNotes = [{ date: '2027-03-03', text: 'Come 30 minutes early' }];

    await renderPublication({ snapshot: buildSnapshot({ rows: { B: 'M-M' }, dayNotes }) });

    expect(screen.getByText(/Come 30 minutes early/)).toBeOnTheScreen();
  });

  test('a cold start shows the cached shifts before any response', async () => {
    const snapshot = buildSnapshot({ rows: { B: 'E' } });
    snapshot.assignments[0].details = { breakStart: '16:00', breakMinutes: 60, note: 'Bring keys' };
    const app = await renderPublication({ snapshot });
    app.server.holdAllResponses();

    await restartApp(app);

    expect(screen.getByText('Today, 14:00–16:00, 17:00–22:00')).toBeOnTheScreen();
    expect(screen.getByText('Bring keys')).toBeOnTheScreen();
  });

  test('a day in the week strip opens its shift', async () => {
    await renderPublication({ rows: { B: 'M-N' } });

    await pressButton('Wednesday 3 March, Night');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ShiftDetail',
      params: { teamId: TEAM_ID, date: '2027-03-03' },
    });
  });

  test('the team’s zone is named when the phone’s differs', async () => {
    const timeZone = 'Pacific/Chatham';

    await renderPublication({ snapshot: buildSnapshot({ timeZone, rows: { B: '--M' } }) });

    expect(screen.getByText('Chatham time')).toBeOnTheScreen();
  });

  test('a shift with a pending offer stays listed and is marked', async () => {
    const shiftRequests = [buildShiftRequest({ date: '2027-03-03' })];

    await renderPublication({ rows: { B: 'M-M' } }, { shiftRequests });

    expect(screen.getByRole('button', { name: /^Wed 3 March/ })).toHaveTextContent(/On offer/);
  });

  test('a shift during approved leave is marked and is not the next one, offline too', async () => {
    const ownLeave = [buildLeave({ startDate: '2027-03-01' })];
    const app = await renderPublication({ rows: { B: 'EM' }, ownLeave });
    app.server.setReachable(false);

    await restartApp(app);

    expect(screen.getByRole('button', { name: /^Mon 1 March/ })).toHaveTextContent(/On leave/);
    expect(screen.getByRole('button', { name: /^Monday .*Evening, On leave$/ })).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 07:00 – 15:00')).toBeOnTheScreen();
  });

  test('the link to requests counts only the offers that the user can take', async () => {
    const requester = { id: CHLOE.id, displayName: CHLOE.displayName };
    const shiftRequests = ['2027-03-02', '2027-03-03'].map((date) =>
      buildShiftRequest({ id: date, date, requester }),
    );

    await renderPublication({ rows: { B: '-E', C: '-MM' } }, { shiftRequests });

    expect(screen.getByText('1 shift to pick up')).toBeOnTheScreen();
  });
});

describe('a night on the roster’s last day', () => {
  const snapshot = buildSnapshot({ startDate: '2027-02-01', rows: { B: '------N' } });

  test('is on now after midnight', async () => {
    await renderPublication({ snapshot }, { now: '2027-02-08T00:30:00Z' });

    expect(screen.getByText('On now · 5 h 30 min left')).toBeOnTheScreen();
    expect(screen.getByText('22:00 – 06:00 today')).toBeOnTheScreen();
  });

  test('is on now after an offline cold start', async () => {
    const app = await renderPublication({ snapshot }, { now: '2027-02-07T18:12:00Z' });
    app.server.setReachable(false);
    jest.setSystemTime(new Date('2027-02-08T00:30:00Z'));

    await restartApp(app);

    expect(screen.getByText(/^On now/)).toBeOnTheScreen();
    expect(screen.getByText('Showing your shifts as of yesterday, 18:12.')).toBeOnTheScreen();
  });

  test('is gone once it has ended', async () => {
    await renderPublication({ snapshot }, { now: '2027-02-08T05:59:00Z' });

    await advanceTime(2 * 60_000);

    expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('counts the user’s shifts in a roster that is new to them', async () => {
    await renderPublication({ rows: { B: 'MM-N', C: 'EEEEE' } });

    expect(screen.getByText('You have 3 shifts')).toBeOnTheScreen();
  });

  test('says when the user’s shifts are unchanged', async () => {
    await renderSecondVersion('MM', []);

    expect(screen.getByText('Your shifts are unchanged')).toBeOnTheScreen();
  });

  test('names a new time zone instead of calling the shifts unchanged', async () => {
    await renderPublication({
      snapshot: buildSnapshot({ timeZone: 'Europe/Athens', rows: { B: '-M' } }),
      version: 2,
      acknowledgedVersion: 1,
      timeZoneChanged: true,
    });

    expect(screen.getByText('Shifts are now in Athens time')).toBeOnTheScreen();
    expect(screen.queryByText('Your shifts are unchanged')).toBeNull();
  });

  test('names a changed note instead of calling the shifts unchanged', async () => {
    const ownNoteChanges = [{ date: '2027-03-02', before: '', after: 'Come early' }];

    await renderPublication({
      rows: { B: '-M' },
      version: 2,
      acknowledgedVersion: 1,
      ownNoteChanges,
    });

    expect(screen.getByText('Tue 2: Note “Come early”')).toBeOnTheScreen();
    expect(screen.queryByText('Your shifts are unchanged')).toBeNull();
  });

  test('names each kind of change', async () => {
    await renderSecondVersion('MM-NM', [
      buildChange('added', '2027-03-02', undefined, MORNING),
      buildChange('removed', '2027-03-03', EVENING, undefined),
      buildChange('replaced', '2027-03-04', EVENING, NIGHT),
      buildChange('retimed', '2027-03-05', { ...MORNING, start: '08:00' }, MORNING),
    ]);

    await pressButton('Show 1 more change');

    expect(screen.getAllByText(/^\w{3} \d: /).map(({ props }) => props.children)).toEqual([
      'Tue 2: Morning added',
      'Wed 3: Evening removed',
      'Thu 4: Evening is now Night',
      'Fri 5: Morning is now 07:00 – 15:00',
    ]);
  });

  test('changed and removed shifts are marked until they are acknowledged', async () => {
    await renderSecondVersion('M--N', [
      buildChange('removed', '2027-03-03', EVENING, undefined),
      buildChange('replaced', '2027-03-04', EVENING, NIGHT),
    ]);
    const markPattern = /^(Changed|Removed|New roster version)$/;
    expect(screen.getAllByText(markPattern)).toHaveLength(3);

    await pressButton('Acknowledge');

    expect(screen.queryByText(markPattern)).toBeNull();
  });

  test('two published weeks are both listed and acknowledged separately', async () => {
    const publications = ['2027-02-01', '2027-02-08'].map((startDate) =>
      buildPublication({
        rosterId: startDate,
        snapshot: buildSnapshot({ startDate, rows: { B: '---MM' } }),
      }),
    );
    const { user } = await renderApp({ role: 'staff', publications, now: '2027-02-03T12:00:00Z' });

    await user.press(screen.getAllByRole('button', { name: 'Acknowledge' })[1]);
    await settleApp();

    expect(screen.getAllByText(/^Fri (5|12) February$/)).toHaveLength(2);
    expect(screen.queryByText('8 – 14 February')).toBeNull();
    expect(screen.getByText('1 – 7 February')).toBeOnTheScreen();
  });

  test('an acknowledged banner keeps its place while another is pending', async () => {
    const nextWeek = { rosterId: 'next', snapshot: buildSnapshot({ startDate: '2027-03-08' }) };
    const publications = [buildPublication(), buildPublication(nextWeek)];
    const { user } = await renderApp({ role: 'staff', publications });

    await user.press(screen.getAllByRole('button', { name: 'Acknowledge' })[0]);
    await settleApp();

    const labels = screen.getAllByText(/^Acknowledged?$/).map(({ props }) => props.children);
    expect(labels).toEqual(['Acknowledged', 'Acknowledge']);
  });

  test('stays, with the new version, when the acknowledged one is outdated', async () => {
    const { server } = await renderPublication({ rows: { B: 'M' } });
    server.data.publications = [buildPublication({ version: 2, rows: { B: 'MM' } })];
    server.failNext('acknowledgePublication', { status: 409, code: 'outdated_publication' });

    await pressButton('Acknowledge');

    expect(screen.getByText('You have 2 shifts')).toBeOnTheScreen();
  });

  test('cannot be acknowledged offline', async () => {
    const { server } = await renderPublication({ rows: { B: 'M' } });
    server.setReachable(false);

    await foregroundApp();

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  test('is not shown to a manager', async () => {
    await renderPublication({ rows: { A: 'M' } }, { role: 'manager', route: 'MyShifts' });

    expect(screen.getByText('Today, 07:00 – 15:00')).toBeOnTheScreen();
    expect(screen.queryByText('New roster version')).toBeNull();
  });
});

describe('in two teams', () => {
  function renderTwoTeams(cafeRow = 'E-E') {
    const membership = { membershipId: 'B', role: 'staff' };
    return renderApp({
      role: 'staff',
      teams: [buildTeam(membership), buildTeam({ id: 'cafe', name: 'Cafe', ...membership })],
      publications: [
        buildPublication({ rows: { B: '-M-M' }, ...ACKNOWLEDGED }),
        buildPublication({
          rosterId: 'cafe',
          teamId: 'cafe',
          rows: { B: cafeRow },
          ...ACKNOWLEDGED,
        }),
      ],
    });
  }

  async function selectAllTeams(user) {
    await pressButton('Show shifts from');
    await user.press(screen.getByRole('radio', { name: 'All teams' }));
  }

  test('only the selected team’s shifts are listed at first', async () => {
    await renderTwoTeams();

    expect(screen.getByText('Tomorrow, 07:00 – 15:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Evening/)).toBeNull();
  });

  test('overlapping shifts are pointed out, whichever team is selected', async () => {
    await renderTwoTeams('-E');

    expect(screen.getByText('Shifts overlap on Tue 2 March')).toBeOnTheScreen();
    expect(screen.getByText(/^Morning at Ward 3 and Evening at Cafe/)).toBeOnTheScreen();
  });

  test('two shifts at different times of one day are no overlap', async () => {
    await renderTwoTeams('-N');

    expect(screen.queryByText(/^Shifts overlap/)).toBeNull();
  });

  test('pulling down in All teams reloads the other team too', async () => {
    const { user, server } = await renderTwoTeams();
    await selectAllTeams(user);
    server.data.publications[1] = buildPublication({
      rosterId: 'cafe',
      teamId: 'cafe',
      version: 2,
      rows: { B: 'N' },
    });

    await pullToRefresh();

    expect(screen.getByText('Today, 22:00 – Tue 06:00')).toBeOnTheScreen();
  });

  test('All teams names a team whose shifts could not be loaded', async () => {
    const { user, server } = await renderTwoTeams();
    await selectAllTeams(user);
    server.data.teams.push(buildTeam({ id: 'clinic', name: 'Clinic', role: 'staff' }));
    server.failAll('listLatestPublications', { status: 500, code: 'internal_error' });

    await pullToRefresh();

    expect(screen.getByText('Shifts from Clinic haven’t loaded yet.')).toBeOnTheScreen();
  });

  test('All teams merges the shifts in time order and names each team', async () => {
    const { user } = await renderTwoTeams();

    await selectAllTeams(user);

    expect(screen.getByText('Today, 14:00 – 22:00')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\w+ing · /).map(({ props }) => props.children)).toEqual([
      expect.stringContaining('Ward 3'),
      expect.stringContaining('Cafe'),
      expect.stringContaining('Ward 3'),
    ]);
  });
});
