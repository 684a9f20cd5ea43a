import { screen } from '@testing-library/react-native';

import { buildRoster, MONDAY } from '../../../dev/testing/builders';
import { pickTime } from '../../../dev/testing/pickTime';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

const CELL = { membershipId: 'B', date: MONDAY };

async function renderEditor(details = null) {
  const roster = buildRoster({ assignments: [{ ...CELL, shiftTypeId: 'M', details }] });
  const { user, server } = await renderApp({
    route: 'EditShift',
    params: { rosterId: roster.id, ...CELL },
    rosters: [roster],
  });
  async function pressLabel(label) {
    await user.press(screen.getByLabelText(label));
    await settleApp();
  }
  const getStoredAssignment = () => server.data.rosters[0].assignments[0];
  return { user, server, pressLabel, getStoredAssignment };
}

test('refuses a break that does not fit the shift, at its field', async () => {
  const { user, pressLabel, getStoredAssignment } = await renderEditor();

  await pressLabel('Other break');
  await user.paste(screen.getByLabelText('Break in minutes'), '480');
  await pressLabel('Save');

  expect(screen.getByText('The break must fit inside the shift.')).toBeOnTheScreen();
  expect(getStoredAssignment().details).toBeNull();
});

test('Use usual times keeps the note', async () => {
  const { pressLabel, getStoredAssignment } = await renderEditor({
    start: '09:00',
    breakMinutes: 45,
    note: 'Keys',
  });

  await pressLabel('Use usual times');
  await pressLabel('Save');

  expect(getStoredAssignment().details).toEqual({ note: 'Keys' });
});

test('a late start keeps the note that another manager has just added', async () => {
  const { server, pressLabel, getStoredAssignment } = await renderEditor();
  await pressLabel('Start 1 h later');
  getStoredAssignment().details = { note: 'Has the keys' };
  server.failNext('updateAssignments', { status: 409, code: 'stale_assignment' });
  await pressLabel('Save');

  await pressLabel('Save');

  expect(getStoredAssignment().details).toMatchObject({ start: '08:00', note: 'Has the keys' });
});

test('keeps the input and shows the other change when another manager saved first', async () => {
  const { server, pressLabel, getStoredAssignment } = await renderEditor();
  await pressLabel('Start 1 h later');
  getStoredAssignment().details = { end: '13:00' };
  server.failNext('updateAssignments', { status: 409, code: 'stale_assignment' });

  await pressLabel('Save');

  expect(server.getRequests('updateAssignments')[0].body.changes[0].expectedDetails).toBeNull();
  expect(screen.getByText(/It is now Morning, 07:00 – 13:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Start, 08:00')).toBeOnTheScreen();
});

// The picker takes three taps: the field, the hour, and Done or OK.
test('a late start with the native picker takes the cell, Edit shift, the picker and Save', async () => {
  const { user, server } = await renderApp({
    route: 'RosterTab',
    rosters: [buildRoster({ rows: { B: 'M' } })],
  });

  await user.press(screen.getByLabelText(/^Ben, Monday /));
  await user.press(screen.getByLabelText('Edit shift'));
  await settleApp();
  await pickTime(user, 'Start', '10:00');
  await user.press(screen.getByLabelText('Save'));
  await settleApp();

  expect(server.data.rosters[0].assignments[0].details).toEqual({ start: '10:00', end: '15:00' });
});
