import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAvailability,
  buildLeave,
  buildPublication,
  buildRoster,
} from '../../../dev/testing/builders';
import { pressButton, pressInOrder } from '../../../dev/testing/interactions';
import { foregroundApp, openRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';
import { buildDateEntry } from '../../../dev/testing/schedulingBuilders';

const THURSDAY_AFTERNOON = buildAvailability({ weekday: 4, from: '15:00', to: '19:00' });
const REQUEST = buildLeave({ startDate: '2027-03-29', endDate: '2027-04-02', status: 'requested' });

function renderAsStaff(options) {
  return renderApp({ route: 'AvailabilityTab', role: 'staff', ...options });
}

function renderAsManager(options) {
  return renderApp({ route: 'StaffAvailability', params: { membershipId: 'B' }, ...options });
}

function renderLeaveAsStaff(options) {
  return renderAsStaff({ params: { section: 'leave' }, ...options });
}

function renderLeaveAsManager(options) {
  return renderAsManager({ params: { membershipId: 'B', section: 'leave' }, ...options });
}

/** `localDateTime` is in the phone's zone, as a picker reports it. */
async function pickValue(user, fieldLabel, localDateTime) {
  await user.press(screen.getByLabelText(new RegExp(`^${fieldLabel}, `)));
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, new Date(localDateTime));
  await settleApp();
  await pressInOrder(user, 'Done');
}

describe('weekly availability', () => {
  test('marks a whole day as unavailable in two taps', async () => {
    const { user, server } = await renderAsStaff();

    await pressInOrder(user, 'Sunday', 'Save');

    expect(server.data.availability).toMatchObject([
      { membershipId: 'B', weekday: 0, from: '00:00', to: '00:00', kind: 'unavailable' },
    ]);
    expect(screen.getByText('Unavailable all day')).toBeOnTheScreen();
  });

  test('adds a preferred range beside an existing one', async () => {
    const { user } = await renderAsStaff({ availability: [THURSDAY_AFTERNOON] });
    await pressInOrder(user, 'Thursday', 'Add a time', 'Preferred');
    fireEvent(screen.getByLabelText('All day'), 'valueChange', false);
    await pickValue(user, 'To', '2027-03-01T13:00');

    await pressInOrder(user, 'Save');

    expect(screen.getByText('Unavailable 15:00 – 19:00')).toBeOnTheScreen();
    expect(screen.getByText('Prefer 09:00 – 13:00')).toBeOnTheScreen();
  });

  test('adds one range to several days', async () => {
    const { user, server } = await renderAsStaff();

    await pressInOrder(user, 'Monday', 'Wed', 'Save');

    expect(server.data.availability).toMatchObject([{ weekday: 1 }, { weekday: 3 }]);
  });

  test('limits a range to term time', async () => {
    const { user, server } = await renderAsStaff();
    await pressInOrder(user, 'Monday');
    fireEvent(screen.getByLabelText('Only between two dates'), 'valueChange', true);
    await pickValue(user, 'Last day', '2027-03-26T12:00');

    await pressInOrder(user, 'Save');

    expect(server.data.availability).toMatchObject([
      { startDate: '2027-03-01', endDate: '2027-03-26' },
    ]);
    expect(screen.getByText('1 – 26 March')).toBeOnTheScreen();
  });

  test('asks for at least one day', async () => {
    const { user } = await renderAsStaff();

    await pressInOrder(user, 'Monday', 'Mon', 'Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('edits a range so that it runs past midnight', async () => {
    const { user, server } = await renderAsStaff({ availability: [THURSDAY_AFTERNOON] });
    await pressInOrder(user, 'Thursday');
    await user.press(screen.getByLabelText('Edit Unavailable, 15:00 – 19:00'));
    await pickValue(user, 'To', '2027-03-01T02:00');
    expect(screen.getByText('The next day')).toBeOnTheScreen();

    await pressInOrder(user, 'Save');

    expect(server.data.availability).toEqual([{ ...THURSDAY_AFTERNOON, to: '02:00' }]);
  });

  test('removes a range and restores it with Undo', async () => {
    const { user, server } = await renderAsStaff({ availability: [THURSDAY_AFTERNOON] });
    await pressInOrder(user, 'Thursday');
    await user.press(screen.getByLabelText('Remove Unavailable, 15:00 – 19:00'));
    await settleApp();
    expect(server.data.availability).toEqual([]);

    await pressInOrder(user, 'Undo');

    expect(server.data.availability).toMatchObject([THURSDAY_AFTERNOON]);
  });

  test('a second tap on Remove does not reach the next range', async () => {
    const evening = buildAvailability({ id: 'evening', weekday: 4, from: '20:00', to: '22:00' });
    const { user, server } = await renderAsStaff({ availability: [THURSDAY_AFTERNOON, evening] });
    await pressInOrder(user, 'Thursday');

    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      await user.press(screen.getAllByLabelText(/^Remove/)[0]);
      await settleApp();
    }

    expect(server.data.availability).toEqual([evening]);
  });

  test('shows the time that a manager saved first', async () => {
    const { user, server } = await renderAsStaff({ availability: [THURSDAY_AFTERNOON] });
    await pressInOrder(user, 'Thursday');
    await user.press(screen.getByLabelText('Edit Unavailable, 15:00 – 19:00'));
    await pickValue(user, 'To', '2027-03-01T20:00');
    server.data.availability[0].to = '18:00';

    await pressInOrder(user, 'Save');

    expect(screen.getByLabelText('To, 20:00')).toBeOnTheScreen();
    expect(screen.getByText('Changed to 18:00 while you were editing.')).toBeOnTheScreen();
  });

  test('keeps an edited sheet that was closed by mistake', async () => {
    const { user } = await renderAsStaff();
    await pressInOrder(user, 'Monday', 'Preferred');
    await user.press(screen.getByLabelText('Close'));

    await pressInOrder(user, 'Keep editing');

    expect(screen.getByRole('radio', { name: 'Preferred' })).toBeChecked();
  });
});

describe('dates', () => {
  const FRIDAY_OFF = buildDateEntry({ membershipId: 'B', date: '2027-03-05' });

  async function selectFriday(user) {
    await pressInOrder(user, 'Dates');
    await user.press(screen.getByLabelText(/^Friday 5 March/));
  }

  test('a manager marks a member’s date for one shift type', async () => {
    const { user, server } = await renderAsManager();
    await selectFriday(user);

    await pressInOrder(user, 'Rather not', 'Night', 'Save as “Rather not”');

    expect(server.data.dateAvailability).toEqual([
      { ...FRIDAY_OFF, kind: 'undesired', shiftTypeIds: ['N'] },
    ]);
    expect(screen.getByText('Rather not · Night')).toBeOnTheScreen();
  });

  test('clears a marked date', async () => {
    const { user, server } = await renderAsStaff({ dateAvailability: [FRIDAY_OFF] });
    await selectFriday(user);

    await pressInOrder(user, 'Clear');

    expect(server.data.dateAvailability).toEqual([]);
  });

  test('shows what a manager saved first, and keeps the selection', async () => {
    const { user, server } = await renderAsStaff();
    await selectFriday(user);
    server.data.dateAvailability.push(FRIDAY_OFF);

    await pressInOrder(user, 'Would like', 'Save as “Would like”');

    expect(screen.getByLabelText('Friday 5 March, Can’t work')).toBeChecked();
    expect(screen.getByText(/^Someone else changed this first/)).toBeOnTheScreen();
  });
});

describe('leave, for staff', () => {
  test('requests the chosen dates', async () => {
    const { user, server } = await renderLeaveAsStaff();
    await pressInOrder(user, 'Request leave');
    await pickValue(user, 'First day', '2027-03-29T00:00');
    await pickValue(user, 'Last day', '2027-04-02T23:59');

    await pressInOrder(user, 'Send request');

    expect(server.data.leave).toEqual([{ ...REQUEST, id: expect.any(String) }]);
    expect(screen.getByRole('button', { name: /Annual · 5 days/ })).toHaveTextContent(/Requested/);
  });

  test('moves the last day when the first day passes it', async () => {
    const { user } = await renderLeaveAsStaff();
    await pressInOrder(user, 'Request leave');

    await pickValue(user, 'First day', '2027-05-14T12:00');

    expect(screen.getByLabelText('Last day, Friday 14 May 2027')).toBeOnTheScreen();
  });

  test('points out an overlap with other leave', async () => {
    const { user } = await renderLeaveAsStaff({ leave: [REQUEST] });
    await pressInOrder(user, 'Request leave');

    await pickValue(user, 'First day', '2027-04-02T12:00');

    expect(screen.getByText('This overlaps the leave on 29 Mar – 2 Apr.')).toBeOnTheScreen();
  });

  test('names the user’s published shifts on the chosen dates', async () => {
    const publications = [buildPublication({ rows: { B: '-NNN', C: 'MMMM' } })];
    const { user } = await renderLeaveAsStaff({ publications });
    await pressInOrder(user, 'Request leave');

    await pickValue(user, 'Last day', '2027-03-03T12:00');

    expect(screen.getByText('Night: Tue 2 and Wed 3 March')).toBeOnTheScreen();
  });

  test('creates one entry when the form is edited after a lost response', async () => {
    const { user, server } = await renderLeaveAsStaff();
    server.loseNextResponse('createLeave');
    await pressInOrder(user, 'Request leave', 'Send request');
    await foregroundApp();

    await pressInOrder(user, 'Other', 'Send request');

    expect(screen.getByText('Request sent to your manager')).toBeOnTheScreen();
    expect(server.data.leave).toMatchObject([{ type: 'other' }]);
  });

  test('names the limit of a request that is too long', async () => {
    const { user, server } = await renderLeaveAsStaff();
    const limit = { name: 'leave_days', maximum: 400 };
    server.failNext('createLeave', { status: 422, code: 'limit_exceeded', limit });

    await pressInOrder(user, 'Request leave', 'Send request');

    expect(screen.getByText('Leave can last up to 400 days.')).toBeOnTheScreen();
  });

  test('names the entry that a refused request overlaps', async () => {
    const { user, server } = await renderLeaveAsStaff();
    server.failNext('createLeave', { status: 409, code: 'leave_overlap', leave: buildLeave() });

    await pressInOrder(user, 'Request leave', 'Send request');

    expect(screen.getByText('This overlaps the annual leave on 1 March.')).toBeOnTheScreen();
  });

  test('withdraws a request', async () => {
    const { user, server } = await renderLeaveAsStaff({ leave: [REQUEST] });

    await pressInOrder(user, '29 Mar – 2 Apr', 'Withdraw');

    expect(server.data.leave).toEqual([]);
  });

  test('offers no Keep while the withdrawal is being sent', async () => {
    const { user, server } = await renderLeaveAsStaff({ leave: [REQUEST] });
    server.holdNextResponse('deleteLeave');

    await pressInOrder(user, '29 Mar – 2 Apr', 'Withdraw');

    expect(screen.getByLabelText('Keep')).toBeDisabled();
  });

  test('explains a withdrawal that came after the decision', async () => {
    const { user, server } = await renderLeaveAsStaff({ leave: [REQUEST] });
    server.failNext('deleteLeave', { status: 403, code: 'forbidden' });

    await pressInOrder(user, '29 Mar – 2 Apr', 'Withdraw');

    expect(screen.getByText('Your manager has already answered this request.')).toBeOnTheScreen();
  });

  test('shows a decision when the tab is opened again', async () => {
    const { server } = await renderLeaveAsStaff({ leave: [REQUEST] });
    await openRoute('MyShiftsTab');
    server.data.leave[0].status = 'approved';

    await pressButton('Availability');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  test('offers no action on approved leave', async () => {
    await renderLeaveAsStaff({ leave: [{ ...REQUEST, status: 'approved' }] });

    expect(screen.getByText('Approved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /29 Mar/ })).toBeNull();
  });

  test('shows past leave, with its year, only on request', async () => {
    const leave = [buildLeave({ startDate: '2026-05-14', endDate: '2026-05-14' })];
    const { user } = await renderLeaveAsStaff({ leave });
    expect(screen.getByText('No upcoming leave')).toBeOnTheScreen();

    await pressInOrder(user, 'Show past');

    expect(screen.getByText('14 May 2026')).toBeOnTheScreen();
  });

  test('cannot be requested offline', async () => {
    const { server } = await renderLeaveAsStaff();

    server.setReachable(false);
    await foregroundApp();

    expect(screen.getByLabelText('Request leave')).toBeDisabled();
  });
});

describe('for a manager', () => {
  test('shows only their own entries on their own screen', async () => {
    const { user } = await renderApp({
      route: 'Availability',
      availability: [THURSDAY_AFTERNOON],
      leave: [REQUEST],
    });

    expect(screen.getAllByText('Available')).toHaveLength(7);
    await pressInOrder(user, 'Leave');
    expect(screen.getByText('No upcoming leave')).toBeOnTheScreen();
  });

  test('edits another member’s availability', async () => {
    const { user, server } = await renderAsManager();

    await pressInOrder(user, 'Friday', 'Save');

    expect(server.data.availability).toMatchObject([{ membershipId: 'B', weekday: 5 }]);
  });

  test('records leave as approved', async () => {
    const { user, server } = await renderAsManager();

    await pressInOrder(user, 'Add leave', 'Sick', 'Save');

    expect(server.data.leave).toMatchObject([
      { membershipId: 'B', type: 'sick', status: 'approved' },
    ]);
  });

  test('names the affected shifts before leave is recorded', async () => {
    const { user } = await renderAsManager({ rosters: [buildRoster({ rows: { B: 'EM' } })] });

    await pressInOrder(user, 'Add leave');

    expect(screen.getByText('1 shift will need cover')).toBeOnTheScreen();
    expect(screen.getByText('Evening: Mon 1 March')).toBeOnTheScreen();
  });

  test('reverses a decision', async () => {
    const { user, server } = await renderLeaveAsManager({
      leave: [{ ...REQUEST, status: 'declined' }],
    });

    await pressInOrder(user, '29 Mar – 2 Apr', 'Approved', 'Save');

    expect(server.data.leave[0].status).toBe('approved');
  });

  test('changing the type keeps an approval that another manager gave meanwhile', async () => {
    const { user, server } = await renderLeaveAsManager({ leave: [REQUEST] });
    await pressInOrder(user, '29 Mar – 2 Apr');
    server.data.leave[0].status = 'approved';

    await pressInOrder(user, 'Other', 'Save');

    expect(server.data.leave).toMatchObject([{ type: 'other', status: 'approved' }]);
  });

  test('sets the hours of leave', async () => {
    const { user, server } = await renderLeaveAsManager({ leave: [REQUEST] });
    await pressInOrder(user, '29 Mar – 2 Apr');
    fireEvent(screen.getByLabelText('Set the hours yourself'), 'valueChange', true);
    fireEvent.changeText(screen.getByLabelText('Hours'), '34,5');

    await pressInOrder(user, 'Save');

    expect(server.data.leave).toMatchObject([{ hours: 34.5, hasCustomHours: true }]);
  });

  test('leaves default hours to the server when the dates change', async () => {
    const { user, server } = await renderLeaveAsManager({ leave: [REQUEST] });
    await pressInOrder(user, '29 Mar – 2 Apr');
    await pickValue(user, 'Last day', '2027-03-30T12:00');

    await pressInOrder(user, 'Save');

    expect(server.getRequests('updateLeave')[0].body).toEqual({
      endDate: '2027-03-30',
      expected: { endDate: '2027-04-02' },
    });
  });

  test('deletes leave after a confirmation', async () => {
    const { user, server } = await renderLeaveAsManager({
      leave: [{ ...REQUEST, status: 'approved' }],
    });

    await pressInOrder(user, '29 Mar – 2 Apr', 'Delete', 'Delete');

    expect(server.data.leave).toEqual([]);
  });
});
