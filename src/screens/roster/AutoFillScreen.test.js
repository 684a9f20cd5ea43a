import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStepBudget, requireCover } from '../../../dev/testing/autoFillBuilders';
import {
  AMARA,
  BEN,
  buildLeave,
  buildRoster,
  CHLOE,
  DEV,
  MORNING,
  NIGHT,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import {
  advanceTime,
  foregroundApp,
  getCurrentRoute,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { runAutoFill } from '../../scheduling/autoFill/runAutoFill';
import { createWorkSettings } from '../../scheduling/roster/workSettings';

// The real search runs for a fixed number of steps, so that no test depends on the clock.
jest.mock('../../scheduling/autoFill/runAutoFill');
const actualModule = jest.requireActual('../../scheduling/autoFill/runAutoFill');

beforeEach(() => {
  runAutoFill.mockReset();
  runAutoFill.mockImplementation((context, options) =>
    actualModule.runAutoFill(context, { ...options, ...createStepBudget() }),
  );
});

const STAFF = [BEN, CHLOE, DEV].map((member) => ({
  ...member,
  ...createWorkSettings({ weeklyHoursTarget: 16 }),
}));

function renderAutoFill(overrides) {
  return renderApp({
    route: 'AutoFill',
    params: { rosterId: ROSTER_ID },
    members: [AMARA, ...STAFF],
    shiftTypes: [requireCover(MORNING, '1111110'), NIGHT],
    rosters: [buildRoster({ rows: { B: 'M' } })],
    ...overrides,
  });
}

/** Leaves the next run unfinished. */
function holdNextRun() {
  runAutoFill.mockImplementationOnce(() => new Promise(() => {}));
}

const getLastRunOptions = () => runAutoFill.mock.lastCall[1];
const findButton = (name) => screen.findByRole('button', { name });
const getSavedAssignments = (server) => server.data.rosters[0].assignments;

describe('while it runs', () => {
  test('shows its progress', async () => {
    holdNextRun();
    await renderAutoFill();

    act(() => getLastRunOptions().onProgress(0.4));

    expect(screen.getByLabelText('Finding a fair roster…')).toHaveAccessibilityValue({ now: 40 });
  });

  test('Cancel stops the search and returns to the roster', async () => {
    holdNextRun();
    const { user } = await renderAutoFill({ parentRoute: 'RosterTab' });

    await user.press(await findButton('Cancel'));

    expect(getLastRunOptions().signal.aborted).toBe(true);
    expect(getCurrentRoute().name).toBe('RosterTab');
  });
});

describe('the preview', () => {
  test('ticks cover and rules, and nothing that the team has not set up', async () => {
    await renderAutoFill();

    expect(await screen.findByText('Every shift covered')).toBeOnTheScreen();
    expect(screen.getByText('Working rules kept')).toBeOnTheScreen();
    expect(screen.queryByText(/skill|wish|off their hours/)).toBeNull();
  });

  test('saves nothing when it is closed', async () => {
    const { user, server } = await renderAutoFill();
    await findButton('Keep 5 shifts');

    await user.press(await findButton('Close'));
    await settleApp();

    expect(getSavedAssignments(server)).toHaveLength(1);
  });

  test('Try another searches again with a new seed', async () => {
    const { user } = await renderAutoFill();

    await user.press(await findButton('Try another'));
    await findButton('Keep 5 shifts');

    expect(runAutoFill.mock.calls.map(([, { seed }]) => seed)).toEqual([1, 2]);
  });

  test('Try another saves nothing', async () => {
    const { user, server } = await renderAutoFill();

    await user.press(await findButton('Try another'));
    await screen.findByText('Every shift covered');
    await settleApp();

    expect(getSavedAssignments(server)).toHaveLength(1);
  });

  test('is worked out again when someone else edits the roster', async () => {
    const { server } = await renderAutoFill();
    await findButton('Keep 5 shifts');

    getSavedAssignments(server).push({ membershipId: 'C', date: '2027-03-03', shiftTypeId: 'M' });
    await advanceTime(60_000);
    await foregroundApp();

    expect(await findButton('Keep 4 shifts')).toBeEnabled();
  });

  test('says why a shift could not be filled', async () => {
    const { user } = await renderAutoFill({
      shiftTypes: [MORNING, requireCover(NIGHT, '0000010')],
      rosters: [buildRoster({ rows: { C: '------M', D: 'MM' } })],
      leave: [buildLeave({ startDate: '2027-03-06' })],
    });

    await user.press(await findButton(/1 unfilled/));

    expect(screen.getByText('Sat 6 March, Night: 1 short')).toBeOnTheScreen();
    expect(
      screen.getByText(/^1 on leave, 1 needs rest, 1 at their hours limit\.\sMore hours for Dev/),
    ).toBeOnTheScreen();
  });

  test('leads from a gap to the limit that causes it', async () => {
    const { user } = await renderAutoFill({
      members: [AMARA, BEN],
      shiftTypes: [MORNING, requireCover(NIGHT, '0000100')],
      rosters: [buildRoster({ rows: { B: 'NNNN' } })],
    });
    await user.press(await findButton(/1 unfilled/));

    await user.press(await findButton(/Only Ben Carter could.*the limit for nights is 4/));

    expect(getCurrentRoute()).toMatchObject({
      name: 'WorkingRules',
      params: { setting: 'maxConsecutiveNights' },
    });
  });

  test('says why a wish was not met', async () => {
    const { user } = await renderAutoFill({ leave: [buildLeave({ status: 'requested' })] });

    await user.press(await findButton(/1 wish not met/));

    expect(screen.getByText('Ben Carter would rather not work Mon 1 March')).toBeOnTheScreen();
    expect(screen.getByText(/^That day was already filled/)).toBeOnTheScreen();
  });

  test('lists the warnings that the roster already had', async () => {
    const { user } = await renderAutoFill({ rosters: [buildRoster({ rows: { B: 'NM' } })] });

    await user.press(await findButton(/1 warning/));

    expect(screen.getByText('Ben Carter has 1 hour of rest')).toBeOnTheScreen();
  });

  test('lists those who end a shift from their hours', async () => {
    const { user } = await renderAutoFill({ rosters: [buildRoster({ rows: { B: 'MMM' } })] });

    await user.press(await findButton(/2 off their hours/));

    expect(screen.getByText('8 h over their 16 h')).toBeOnTheScreen();
  });

  test('leads to a member who has no hours target', async () => {
    const { user } = await renderAutoFill({ members: [AMARA, BEN] });

    await user.press(await findButton(/1 with no target/));
    await user.press(await findButton(/Set hours/));

    expect(getCurrentRoute()).toMatchObject({ name: 'StaffDetail', params: { membershipId: 'B' } });
  });
});

describe('the options', () => {
  test('fill one week of the roster', async () => {
    const { user } = await renderAutoFill({
      rosters: [buildRoster({ weeks: 2, rows: { B: 'M' } })],
    });
    await user.press(await findButton('Auto-fill options'));

    await user.press(screen.getByRole('radio', { name: '8 – 14 March' }));
    await user.press(await findButton('Done'));

    expect(await findButton('Keep 6 shifts')).toBeEnabled();
  });

  test('give everyone their hours in a roster that is already covered', async () => {
    const { user } = await renderAutoFill({ rosters: [buildRoster({ rows: { B: 'MMMMMM' } })] });
    await user.press(await findButton('Auto-fill options'));

    fireEvent(screen.getByLabelText('Give everyone their hours'), 'valueChange', true);
    await user.press(await findButton('Done'));

    expect(await findButton('Keep 4 shifts')).toBeEnabled();
  });
});

describe('Keep', () => {
  test('saves the shifts and returns to the roster', async () => {
    const { user, server } = await renderAutoFill({ parentRoute: 'RosterTab' });

    await user.press(await findButton('Keep 5 shifts'));
    await settleApp();

    expect(getSavedAssignments(server)).toHaveLength(6);
    expect(getCurrentRoute().name).toBe('RosterTab');
  });

  test('is taken back by one Undo', async () => {
    const { user, server } = await renderAutoFill({ parentRoute: 'RosterTab' });
    await user.press(await findButton('Keep 5 shifts'));

    await user.press(await findButton('Undo'));
    await settleApp();

    expect(getSavedAssignments(server)).toHaveLength(1);
  });

  test('is disabled when no shift could be added', async () => {
    await renderAutoFill({
      members: [AMARA, { ...BEN, ...createWorkSettings({ weeklyHoursTarget: 8 }) }],
    });

    expect(await findButton('No shifts could be added')).toBeDisabled();
  });

  test('is disabled offline', async () => {
    const { server } = await renderAutoFill();

    server.setReachable(false);
    await advanceTime(60_000);
    await foregroundApp();

    expect(await findButton('Keep 5 shifts')).toBeDisabled();
  });
});

describe('with nothing to work on', () => {
  test('leads to the cover editor when no cover is set', async () => {
    const { user } = await renderAutoFill({ shiftTypes: [MORNING] });

    await user.press(await findButton('Set people needed'));

    expect(getCurrentRoute().name).toBe('CoverEditor');
  });

  test('runs as soon as the people needed are set', async () => {
    const { user } = await renderAutoFill({ shiftTypes: [MORNING] });
    await user.press(await findButton('Set people needed'));

    await user.press(await findButton('Increase people needed'));
    await user.press(await findButton('Save'));

    expect(await findButton('Keep 5 shifts')).toBeEnabled();
  });

  test('leads to adding staff when the team has none', async () => {
    const { user } = await renderAutoFill({ members: [AMARA], rosters: [buildRoster()] });

    await user.press(await findButton('Add staff'));

    expect(getCurrentRoute().name).toBe('AddStaff');
  });

  test('says so when every shift is covered', async () => {
    await renderAutoFill({ rosters: [buildRoster({ rows: { B: 'MMMMMM' } })] });

    expect(screen.getByText('Nothing to fill')).toBeOnTheScreen();
    expect(runAutoFill).not.toHaveBeenCalled();
  });

  test('offers a new roster when the covered one is the last', async () => {
    const { user } = await renderAutoFill({ rosters: [buildRoster({ rows: { B: 'MMMMMM' } })] });

    await user.press(await findButton('New roster'));

    expect(getCurrentRoute().name).toBe('NewRoster');
  });

  test('offers to fill the next roster', async () => {
    const rosters = [
      buildRoster({ rows: { B: 'MMMMMM' } }),
      buildRoster({ id: 'next', startDate: '2027-03-08' }),
    ];
    const { user } = await renderAutoFill({ rosters });

    await user.press(await findButton('Fill 8 – 14 March'));

    expect(await findButton('Keep 6 shifts')).toBeEnabled();
  });
});

test('leads to the people needed when they are too few for the hours targets', async () => {
  const { user } = await renderAutoFill({ shiftTypes: [requireCover(MORNING, '1110000')] });

  await user.press(await findButton('Adjust people needed'));

  expect(getCurrentRoute().name).toBe('CoverEditor');
});

test('points out a leave request that covers a proposed shift', async () => {
  const leave = [buildLeave({ membershipId: 'D', endDate: '2027-03-07', status: 'requested' })];

  await renderAutoFill({ leave });

  expect(await screen.findByText('1 leave request')).toBeOnTheScreen();
});
