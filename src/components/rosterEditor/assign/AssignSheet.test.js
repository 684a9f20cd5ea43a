import { screen } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildAvailability,
  buildLeave,
  buildMember,
  buildRoster,
  EVENING,
  MONDAY,
  MORNING,
  NIGHT,
  parseRows,
} from '../../../../dev/testing/builders';
import { advanceTime, renderApp, settleApp } from '../../../../dev/testing/renderApp';

const TUESDAY = '2027-03-02';

/** Opens Ben's cell on `date`. */
function renderSheet({ date = MONDAY, rows, weeks, ...data } = {}) {
  const params = { membershipId: 'B', date };
  return renderApp({
    route: 'RosterTab',
    params,
    rosters: [buildRoster({ rows, weeks })],
    ...data,
  });
}

function getOption(name) {
  return screen.getByRole('radio', { name: new RegExp(name) });
}

test('saves the chosen shift', async () => {
  const { user, server } = await renderSheet();

  await user.press(getOption('Evening'));
  await user.press(screen.getByLabelText('Save'));
  await settleApp();

  expect(server.data.rosters[0].assignments).toEqual(parseRows({ B: 'E' }));
});

test('clears the cell', async () => {
  const { user, server } = await renderSheet({ rows: { B: 'M' } });

  await user.press(screen.getByLabelText('Clear'));
  await settleApp();

  expect(server.data.rosters[0].assignments).toEqual([]);
});

test('a second shift on the same day is blocked', async () => {
  const { user } = await renderSheet({ rows: { B: 'M' } });

  await user.press(getOption('Evening'));

  expect(screen.getByText('Double booking')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a replacement’s warnings show before Replace is pressed', async () => {
  const { user } = await renderSheet({ date: TUESDAY, rows: { B: 'NN' } });

  await user.press(getOption('Morning'));

  expect(screen.getByText('Only 1 hour of rest')).toBeOnTheScreen();
});

test('Replace swaps the shift in one tap', async () => {
  const { user, server } = await renderSheet({ rows: { B: 'M' } });
  await user.press(getOption('Evening'));

  await user.press(screen.getByLabelText('Replace Morning'));
  await settleApp();

  expect(server.data.rosters[0].assignments).toEqual(parseRows({ B: 'E' }));
});

test('approved leave is named before a shift is chosen', async () => {
  await renderSheet({ leave: [buildLeave({ endDate: TUESDAY })] });

  expect(screen.getByText('Leave is approved for 1 – 2 March.')).toBeOnTheScreen();
});

test('approved leave blocks saving', async () => {
  const { user } = await renderSheet({ leave: [buildLeave()] });

  await user.press(getOption('Morning'));

  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test.each([
  [
    'Only 1 hour of rest',
    'Night ends at 06:00 on Tuesday. The minimum is 11 h.',
    'Morning',
    { rows: { B: 'N' } },
  ],
  [
    'Only 9 hours of rest',
    'Morning starts at 07:00 on Wednesday. The minimum is 11 h.',
    'Evening',
    { rows: { B: '--M' } },
  ],
  [
    'Not available',
    'Can’t work on Tuesdays.',
    'Morning',
    { availability: [buildAvailability({ weekday: 2 })] },
  ],
  [
    'Runs into leave',
    'Leave is approved for 3 March.',
    'Night',
    { leave: [buildLeave({ startDate: '2027-03-03' })] },
  ],
  [
    'Outside fixed days',
    'Doesn’t usually work on Tuesdays.',
    'Morning',
    { members: [AMARA, buildMember({ id: 'B', fixedDays: [1] })] },
  ],
])('warns "%s" and still allows saving', async (title, detail, shiftName, data) => {
  const { user } = await renderSheet({ date: TUESDAY, ...data });

  await user.press(getOption(shiftName));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(`${detail} You can still save.`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save anyway')).toBeEnabled();
});

test('an option says how many more people its shift needs', async () => {
  await renderSheet({
    rows: { C: 'M' },
    shiftTypes: [{ ...MORNING, requiredCounts: [0, 3, 0, 0, 0, 0, 0] }],
  });

  expect(getOption('Morning')).toHaveTextContent(/Needs 2/);
});

test('only a shift inside a preferred range has the hint', async () => {
  await renderSheet({
    availability: [buildAvailability({ kind: 'preferred', from: '06:00', to: '16:00' })],
  });

  expect(getOption('Morning')).toHaveTextContent(/Preferred/);
  expect(getOption('Evening')).not.toHaveTextContent(/Preferred/);
});

test('says when a choice continues a run of weekends', async () => {
  const { user } = await renderSheet({
    date: '2027-03-20',
    weeks: 3,
    rows: { B: '-----M------M' },
  });

  await user.press(getOption('Morning'));

  expect(screen.getByText('Third weekend in a row')).toBeOnTheScreen();
});

test('does not fetch the history again for the next cell', async () => {
  const { user, server } = await renderSheet();
  await user.press(screen.getByLabelText('Cancel'));
  await advanceTime(30_000);

  await user.press(screen.getByLabelText('Ben, Tuesday 2 March, no shift'));
  await settleApp();

  expect(server.getRequests('getRosterHistory')).toHaveLength(1);
});

test('does not offer an archived shift type', async () => {
  await renderSheet({ shiftTypes: [MORNING, EVENING, { ...NIGHT, archived: true }] });

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('offers a removed member no other shift', async () => {
  await renderSheet({ rows: { B: 'M' }, members: [AMARA, { ...BEN, active: false }] });

  expect(screen.getByText('Ben is no longer in the team.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('Off sick opens Find cover with sick leave ticked', async () => {
  const { user } = await renderSheet({ rows: { B: 'M' } });

  await user.press(screen.getByLabelText('Off sick'));

  expect(await screen.findByRole('checkbox')).toBeChecked();
});

test('reopens with the choice kept when another manager filled the cell first', async () => {
  const { user, server } = await renderSheet();
  Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ B: 'M' }) });
  server.failNext('updateAssignments', { status: 409, code: 'double_booking' });

  await user.press(getOption('Evening'));
  await user.press(screen.getByLabelText('Save'));

  expect(await screen.findByText('Double booking')).toBeOnTheScreen();
  expect(getOption('Evening')).toBeChecked();
});

test('a rest warning leads to its setting', async () => {
  const { user } = await renderSheet({ date: TUESDAY, rows: { B: 'NM' } });

  await user.press(screen.getByLabelText(/^Change this limit/));
  await settleApp();

  expect(screen.getByText('Working rules', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the week’s hours are set against those due after leave', async () => {
  await renderSheet({
    members: [AMARA, buildMember({ id: 'B', weeklyHoursTarget: 40 })],
    leave: [buildLeave({ startDate: TUESDAY, hours: 8 })],
  });

  expect(screen.getByText(/0 of 32 h this week/)).toBeOnTheScreen();
});
