import { screen } from '@testing-library/react-native';

import { buildRoster, MONDAY, ROSTER_ID } from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

function renderDayNote(dayNotes = []) {
  const params = { rosterId: ROSTER_ID, date: MONDAY };
  return renderApp({ route: 'DayNote', params, rosters: [buildRoster({ dayNotes })] });
}

test('saves the note without surrounding spaces', async () => {
  const { user, server } = await renderDayNote();

  await user.paste(screen.getByLabelText('Note'), ' Inspection at 10 ');
  await user.press(screen.getByLabelText('Save'));
  await settleApp();

  expect(server.data.rosters[0].dayNotes).toEqual([{ date: MONDAY, text: 'Inspection at 10' }]);
});

test('removes the note', async () => {
  const { user, server } = await renderDayNote([{ date: MONDAY, text: 'Inspection' }]);

  await user.press(screen.getByLabelText('Remove note'));
  await settleApp();

  expect(server.data.rosters[0].dayNotes).toEqual([]);
});

test('refuses a note over the limit and names the limit', async () => {
  const { user, server } = await renderDayNote();

  await user.paste(screen.getByLabelText('Note'), 'a'.repeat(201));
  await user.press(screen.getByLabelText('Save'));

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(server.getRequests('setDayNote')).toEqual([]);
});

test('asks before leaving an edited note', async () => {
  const { user } = await renderDayNote();
  await user.paste(screen.getByLabelText('Note'), 'Inspection');

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
