import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPattern, NIGHT } from '../../../dev/testing/builders';
import { pickTime } from '../../../dev/testing/pickTime';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

const renderNewEditor = (options) => renderApp({ route: 'ShiftTypeEditor', ...options });
const renderNightEditor = (options) =>
  renderNewEditor({ params: { shiftTypeId: 'N' }, ...options });

async function saveShiftType(user) {
  await user.press(screen.getByLabelText('Save shift type'));
  await settleApp();
}

test('creates a shift type from the form', async () => {
  const { user, server } = await renderNewEditor({ shiftTypes: [] });

  await user.paste(screen.getByLabelText('Name'), ' Long day ');
  await pickTime(user, 'End', '21:30');
  await user.press(screen.getByText('Violet'));
  await act(async () => fireEvent(screen.getByLabelText('Unpopular'), 'valueChange', true));
  await user.press(screen.getByLabelText('Increase people needed'));
  await saveShiftType(user);

  expect(server.data.shiftTypes).toMatchObject([
    {
      name: 'Long day',
      start: '09:00',
      end: '21:30',
      category: 'morning',
      colour: 'violet',
      unpopular: true,
      requiredCounts: [1, 1, 1, 1, 1, 1, 1],
    },
  ]);
});

test('shows the hours and “overnight” as the times change', async () => {
  const { user } = await renderNewEditor();

  await pickTime(user, 'Start', '19:30');
  await pickTime(user, 'End', '07:45');

  expect(screen.getByText('12.25 hours')).toBeOnTheScreen();
  expect(screen.getByText(/^Overnight/)).toBeOnTheScreen();
});

test('preselects the category from the times', async () => {
  const { user } = await renderNewEditor();

  await pickTime(user, 'Start', '22:00');

  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('keeps a category that the manager chose when the times change', async () => {
  const { user } = await renderNightEditor({ shiftTypes: [{ ...NIGHT, category: 'other' }] });

  await pickTime(user, 'Start', '21:00');

  expect(screen.getByRole('radio', { name: 'Other', checked: true })).toBeOnTheScreen();
});

test('preselects a colour that no shift type has', async () => {
  await renderNewEditor();

  expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
});

test('refuses an end that equals the start', async () => {
  const { user, server } = await renderNightEditor();

  await pickTime(user, 'Start', '06:00');
  await saveShiftType(user);

  expect(screen.getByText('The end must differ from the start.')).toBeOnTheScreen();
  expect(server.getRequests('updateShiftType')).toEqual([]);
});

test('shows at the field that a name is taken', async () => {
  const { user, server } = await renderNewEditor();
  const fieldErrors = [{ field: 'name', rule: 'unique' }];
  server.failNext('createShiftType', { status: 422, code: 'validation_failed', fieldErrors });

  await user.paste(screen.getByLabelText('Name'), 'night');
  await saveShiftType(user);

  expect(screen.getByText('That’s already in use.')).toBeOnTheScreen();
});

test('keeps what another manager saved in a field that was not edited', async () => {
  const { user, server } = await renderNightEditor({ shiftTypes: [NIGHT] });
  server.data.shiftTypes[0].name = 'Waking night';

  await pickTime(user, 'Start', '21:00');
  await saveShiftType(user);

  expect(server.data.shiftTypes).toMatchObject([{ name: 'Waking night', start: '21:00' }]);
});

test('warns that new times return rosters to Draft', async () => {
  const { user } = await renderNightEditor();

  await pickTime(user, 'Start', '21:00');

  expect(screen.getByText(/go back to Draft/)).toBeOnTheScreen();
});

test('archives the shift type once deleting is confirmed', async () => {
  const { user, server } = await renderNightEditor({ shiftTypes: [NIGHT] });

  await user.press(screen.getByLabelText('Delete shift type'));
  await user.press(screen.getByLabelText('Delete'));
  await settleApp();

  expect(server.data.shiftTypes).toMatchObject([{ archived: true }]);
});

test('names the pattern that keeps the shift type from being deleted', async () => {
  const { user } = await renderNightEditor({ patterns: [buildPattern({ cycle: ['N', null] })] });

  await user.press(screen.getByLabelText('Delete shift type'));

  expect(screen.getByText(/The pattern “Rotation” uses this shift type/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});

test('asks before leaving an edited shift type', async () => {
  const { user } = await renderNightEditor();
  await user.press(screen.getByText('Coral'));

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the input, and says so, when another manager has deleted the shift type', async () => {
  const { user, server } = await renderNightEditor();
  await user.press(screen.getByText('Coral'));
  server.failNext('updateShiftType', { status: 404, code: 'not_found' });

  await saveShiftType(user);

  expect(screen.getByText(/Someone may have deleted it/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Coral' })).toBeChecked();
});

test('suggests a label that is free, and splits the chosen times in the middle', async () => {
  const { user, server } = await renderNewEditor();

  await user.paste(screen.getByLabelText('Name'), 'Midday');
  await pickTime(user, 'End', '21:00');
  await act(async () => fireEvent(screen.getByLabelText('Split shift'), 'valueChange', true));
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Mi');
  await saveShiftType(user);

  expect(server.data.shiftTypes.at(-1)).toMatchObject({ breakStart: '13:00', breakMinutes: 240 });
});

test('a new name and a break leave the label as it is', async () => {
  const { user, server } = await renderNightEditor({ shiftTypes: [NIGHT] });

  await user.paste(screen.getByLabelText('Name'), 'Waking night');
  await user.press(screen.getByLabelText('30 min'));
  await saveShiftType(user);

  expect(server.data.shiftTypes).toMatchObject([{ label: 'N', breakMinutes: 30 }]);
});
