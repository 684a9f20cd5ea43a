import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  AMARA,
  BEN,
  buildLeave,
  buildPattern,
  buildPublication,
  buildPublishedRoster,
  buildRoster,
  buildShiftRequest,
  buildSnapshot,
  MONDAY,
  NIGHT,
  parseRows,
  ROSTER_ID,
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

const NEXT_ROSTER = buildRoster({ id: 'next', startDate: '2027-03-08', weeks: 2 });

async function renderRoster({ rows, ...options } = {}) {
  const app = await renderApp({ rosters: [buildRoster({ rows })], ...options });

  async function pressElement(element) {
    await app.user.press(element);
    await settleApp();
  }

  return {
    ...app,
    pressLabel: (label) => pressElement(screen.getByLabelText(label)),
    pressText: (text) => pressElement(screen.getByText(text)),
    getSavedAssignments: () => new Set(app.server.data.rosters[0].assignments),
  };
}

function buildAssignments(rows) {
  return new Set(parseRows(rows));
}

describe('with no roster', () => {
  test('a first step that is not done leads to its screen', async () => {
    const { pressText } = await renderRoster({ rosters: [], members: [AMARA] });

    await pressText('Add your staff');

    expect(getCurrentRoute().name).toBe('AddStaff');
  });

  test('a first step that is done is ticked', async () => {
    await renderRoster({ rosters: [] });

    expect(screen.getByLabelText('Add shift types, done')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('an edited publication shows its changes and the version that staff see', async () => {
    const rosters = [buildPublishedRoster({ status: 'draft', changeCount: 3 })];

    await renderRoster({ rosters, publications: [buildPublication()] });

    expect(screen.getByLabelText('Draft, 3 changes')).toBeOnTheScreen();
    expect(screen.getByText(/ · staff see v1$/)).toBeOnTheScreen();
  });

  test('the acknowledgment count opens Acknowledgments', async () => {
    const rosters = [buildPublishedRoster({ acknowledgedCount: 2 })];
    const { pressText } = await renderRoster({ rosters, publications: [buildPublication()] });

    await pressText('2/3');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Acknowledgments',
      params: { publicationId: rosters[0].publicationId },
    });
  });

  test('counts only the shift requests that wait for a manager', async () => {
    const shiftRequests = ['open', 'accepted', 'declined'].map((status) =>
      buildShiftRequest({ id: status, status }),
    );

    await renderRoster({ shiftRequests });

    expect(screen.getByLabelText('Requests, 1 waiting')).toBeOnTheScreen();
  });

  test('an edit that failed to send can be retried from the status line', async () => {
    const { server, pressLabel, pressText, getSavedAssignments } = await renderRoster();
    server.failNext('updateAssignments', { status: 500, code: 'internal_error' });
    await pressLabel('Quick assign');
    await pressLabel('Ben, Monday 1 March, no shift');

    await pressText('Not saved · Retry');

    expect(getSavedAssignments()).toEqual(buildAssignments({ B: 'M' }));
  });
});

describe('periods', () => {
  test('the next arrow moves on into the next roster', async () => {
    const { pressLabel } = await renderRoster({ rosters: [buildRoster(), NEXT_ROSTER] });

    await pressLabel('Next week');

    expect(screen.getByLabelText(/^8 – 14 March, Week 1 of 2/)).toBeOnTheScreen();
  });

  test('the last week leads on to a new roster', async () => {
    const { pressLabel } = await renderRoster();

    await pressLabel('Start the next roster');

    expect(getCurrentRoute().name).toBe('NewRoster');
  });

  test('the list opens another roster', async () => {
    const { pressLabel, pressText } = await renderRoster({ rosters: [buildRoster(), NEXT_ROSTER] });

    await pressLabel(/choose a roster$/);
    await pressText('8 – 21 March');

    expect(screen.getByLabelText('Ben, Monday 8 March, no shift')).toBeOnTheScreen();
  });

  test('only a roster that was never published can be deleted', async () => {
    const rosters = [buildPublishedRoster(), NEXT_ROSTER];
    const { pressLabel } = await renderRoster({ rosters, publications: [buildPublication()] });

    await pressLabel(/choose a roster$/);

    expect(screen.getAllByLabelText(/^Delete the roster/)).toHaveLength(1);
  });

  test('a roster is deleted once confirmed', async () => {
    const { server, pressLabel } = await renderRoster({ rosters: [buildRoster(), NEXT_ROSTER] });
    await pressLabel(/choose a roster$/);

    await pressLabel('Delete the roster for 8 – 21 March');
    await pressLabel('Delete');

    expect(server.data.rosters.map(({ id }) => id)).toEqual([ROSTER_ID]);
  });

  test('route params open a cell in another roster’s week', async () => {
    const params = { rosterId: 'next', date: '2027-03-17', membershipId: 'C' };

    await renderRoster({ rosters: [buildRoster(), NEXT_ROSTER], route: 'RosterTab', params });

    expect(screen.getByText('Chloe Tan')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday 17 March · 0 h this week')).toBeOnTheScreen();
  });
});

describe('Quick assign', () => {
  test('a tap replaces a filled cell before the server responds', async () => {
    const { server, pressLabel } = await renderRoster({ rows: { B: 'N' } });
    server.holdNextResponse('updateAssignments');
    await pressLabel('Quick assign');

    await pressLabel('Ben, Monday 1 March, Night');

    expect(screen.getByLabelText('Ben, Monday 1 March, Morning')).toBeOnTheScreen();
  });

  test('a tap plays a haptic', async () => {
    const { device, pressLabel } = await renderRoster();
    await pressLabel('Quick assign');

    await pressLabel('Ben, Monday 1 March, no shift');

    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('approved leave still blocks', async () => {
    const { server, pressLabel } = await renderRoster({ leave: [buildLeave()] });
    await pressLabel('Quick assign');

    await pressLabel('Ben, Monday 1 March, on annual leave');

    expect(screen.getByText('Ben is on leave that day.')).toBeOnTheScreen();
    expect(server.getRequests('updateAssignments')).toEqual([]);
  });

  test('a shift type that has been deleted since it was chosen is not assigned', async () => {
    const { server, pressLabel } = await renderRoster();
    await pressLabel('Quick assign');
    server.data.shiftTypes[0].archived = true;
    await foregroundApp();

    await pressLabel('Ben, Monday 1 March, no shift');

    expect(screen.getByText('Morning has been deleted. Choose another shift.')).toBeOnTheScreen();
    expect(server.getRequests('updateAssignments')).toEqual([]);
  });

  test('Clear empties a tapped cell', async () => {
    const { pressLabel, pressText, getSavedAssignments } = await renderRoster({
      rows: { B: 'MM' },
    });
    await pressLabel('Quick assign');
    await pressText('Clear');

    await pressLabel('Ben, Monday 1 March, Morning');

    expect(getSavedAssignments()).toEqual(buildAssignments({ B: '-M' }));
  });

  test('the back button ends it', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { pressLabel } = await renderRoster();
    await pressLabel('Quick assign');
    const [, pressBack] = addEventListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByLabelText('Apply patterns')).toBeOnTheScreen();
  });

  test('asks for shift types when there are none', async () => {
    const { pressLabel } = await renderRoster({ shiftTypes: [] });

    await pressLabel('Quick assign');

    expect(screen.getByText('No shift types yet')).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  const patternData = {
    patterns: [buildPattern()],
    members: [AMARA, { ...BEN, patternId: 'rotation' }],
  };

  test('Apply patterns reports what it filled and skipped', async () => {
    const { pressLabel } = await renderRoster({
      ...patternData,
      rows: { B: '-E' },
      leave: [buildLeave()],
    });

    await pressLabel('Apply patterns');

    expect(
      screen.getByText('Filled 3 shifts. Skipped 1 on leave and 1 already filled.'),
    ).toBeOnTheScreen();
  });

  test('Apply patterns says when nobody has a pattern', async () => {
    const { pressLabel } = await renderRoster({ patterns: [buildPattern()] });

    await pressLabel('Apply patterns');

    expect(screen.getByText('Nobody has a pattern yet.')).toBeOnTheScreen();
  });

  test('one Undo takes back a whole bulk action', async () => {
    const { pressLabel, getSavedAssignments } = await renderRoster({
      ...patternData,
      rows: { A: 'N' },
    });
    await pressLabel('Apply patterns');

    await pressLabel('Undo');

    expect(getSavedAssignments()).toEqual(buildAssignments({ A: 'N' }));
  });

  test('Undo moves to the week that it changes', async () => {
    const { pressLabel } = await renderRoster({ rosters: [buildRoster({ weeks: 2 })] });
    await pressLabel('Quick assign');
    await pressLabel('Ben, Monday 1 March, no shift');
    await pressLabel('Next week');

    await pressLabel('Undo');

    expect(screen.getByLabelText('Ben, Monday 1 March, no shift')).toBeOnTheScreen();
  });

  test('Copy previous week reads the previous roster', async () => {
    const rosters = [buildRoster({ boundaryAssignments: parseRows({ B: 'ME' }, '2027-02-22') })];
    const { pressLabel, pressText, getSavedAssignments } = await renderRoster({ rosters });

    await pressLabel('More options');
    await pressText('Copy previous week');

    expect(getSavedAssignments()).toEqual(buildAssignments({ B: 'ME' }));
    expect(screen.getByText('Copied 2 shifts.')).toBeOnTheScreen();
  });

  test('a week is copied from a roster ten weeks earlier', async () => {
    const earlierRoster = buildRoster({
      id: 'earlier',
      startDate: '2026-12-21',
      rows: { B: '-E' },
    });
    const { pressLabel, pressText } = await renderRoster({
      rosters: [earlierRoster, buildRoster()],
    });

    await pressLabel('More options');
    await pressText('Copy an earlier week');
    await pressText('Copy 1 shift');

    expect(screen.getByLabelText('Ben, Tuesday 2 March, Evening')).toBeOnTheScreen();
  });

  test('an empty week offers to copy the previous one', async () => {
    const rosters = [buildRoster({ weeks: 2, rows: { B: 'M' } })];
    const { pressLabel, getSavedAssignments } = await renderRoster({ rosters });
    await pressLabel('Next week');

    await pressLabel('Same as last week');

    expect(getSavedAssignments()).toEqual(buildAssignments({ B: 'M------M' }));
  });

  test.each([
    ['Clear week', ['More options'], { B: '-------N' }],
    ['Clear row', ['Quick assign', 'Ben Carter, 16 h'], { B: '-------N', C: 'EE' }],
    ['Clear day', ['Tuesday 2 March'], { B: 'M------N', C: 'E' }],
  ])('%s empties its cells once confirmed', async (action, openerLabels, expectedRows) => {
    const rosters = [buildRoster({ weeks: 2, rows: { B: 'MM-----N', C: 'EE' } })];
    const { pressLabel, pressText, getSavedAssignments } = await renderRoster({ rosters });

    for (const label of openerLabels) await pressLabel(label);
    await pressText(action);
    await pressButton(action);

    expect(getSavedAssignments()).toEqual(buildAssignments(expectedRows));
  });
});

test('shows another manager’s edit within 30 seconds', async () => {
  const { server } = await renderRoster();
  Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ B: 'N' }) });

  await advanceTime(30_000);

  expect(screen.getByLabelText('Ben, Monday 1 March, Night')).toBeOnTheScreen();
});

describe('day view', () => {
  test('lists the people on the chosen day only', async () => {
    const { pressLabel } = await renderRoster({ rows: { B: '-N', C: 'M' } });

    await pressLabel('Tuesday 2 March');

    expect(screen.getByText('Ben Carter')).toBeOnTheScreen();
    expect(screen.queryByText('Chloe Tan')).toBeNull();
  });

  test('marks the shift that is on now', async () => {
    const { pressLabel } = await renderRoster({
      rows: { B: 'N', C: 'M' },
      now: '2027-03-01T08:00:00Z',
    });

    await pressLabel('Monday 1 March, today');

    expect(screen.getAllByText('On now')).toHaveLength(1);
  });

  test('shows the day’s note', async () => {
    const rosters = [buildRoster({ dayNotes: [{ date: MONDAY, text: 'Inspection at 10' }] })];
    const { pressLabel } = await renderRoster({ rosters });

    await pressLabel(/^Monday 1 March/);

    expect(screen.getByText('Inspection at 10')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  test('a roster that fails to load offers Retry', async () => {
    await renderRoster({
      prepareServer: (server) =>
        server.failAll('getRoster', { status: 500, code: 'internal_error' }),
    });

    expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
  });

  test('a loaded draft stays, with its write buttons disabled', async () => {
    const { server } = await renderRoster({ rows: { B: 'M' } });

    server.setReachable(false);
    await foregroundApp();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ben, Monday 1 March, Morning')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quick assign')).toBeDisabled();
    expect(screen.getByLabelText('Apply patterns')).toBeDisabled();
  });

  test('a draft that was not loaded gives way to its published version', async () => {
    const snapshot = buildSnapshot({ startDate: '2027-03-08', weeks: 2, rows: { B: 'E' } });
    const { server, pressLabel } = await renderRoster({
      rosters: [buildRoster(), NEXT_ROSTER],
      publications: [buildPublication({ rosterId: 'next', snapshot })],
    });
    server.setReachable(false);

    await pressLabel('Next week');

    expect(await screen.findByLabelText('Ben, Monday 8 March, Evening')).toBeOnTheScreen();
  });

  test('a cold start shows the published version, read-only', async () => {
    const app = await renderRoster({
      rosters: [buildPublishedRoster({ status: 'draft', rows: { B: 'N' } })],
      publications: [buildPublication({ rows: { B: 'M' } })],
    });
    await advanceTime(5000);

    app.server.setReachable(false);
    await restartApp(app);

    expect(await screen.findByText('Showing published version 1.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ben, Monday 1 March, Morning')).not.toHaveProp('role', 'button');
  });
});

test('a draft counts 10 hours for a published Night that is retimed to 21:00–07:00', async () => {
  await renderRoster({
    shiftTypes: [{ ...NIGHT, start: '21:00', end: '07:00' }],
    rosters: [buildPublishedRoster({ status: 'draft', changeCount: 1, rows: { B: '--N' } })],
    publications: [buildPublication({ rows: { B: '--N' } })],
  });

  expect(await screen.findByLabelText('Ben Carter, 10 h')).toBeOnTheScreen();
});
