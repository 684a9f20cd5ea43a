import { screen } from '@testing-library/react-native';

import { buildRoster, MONDAY, ROSTER_ID } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { foregroundApp, renderApp, settleApp } from '../../../dev/testing/renderApp';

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
  expect(server.getRequests('updateAssignments')).toEqual([]);
});

test('asks before leaving an edited note', async () => {
  const { user } = await renderDayNote();
  await user.paste(screen.getByLabelText('Note'), 'Inspection');

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when another manager saves a note first', () => {
  async function saveStaleNote() {
    const app = await renderDayNote();
    await app.user.paste(screen.getByLabelText('Note'), 'Inspection');
    app.server.data.rosters[0].dayNotes = [{ date: MONDAY, text: 'Fire drill' }];
    await foregroundApp();
    app.server.failNext('updateAssignments', { status: 409, code: 'stale_day_note' });
    await pressButton('Save');
    return app;
  }

  test('Save expects the text that the form opened with', async () => {
    const { server } = await saveStaleNote();

    expect(server.getRequests('updateAssignments')[0].body.noteChanges[0].expectedText).toBe('');
  });

  test('shows their text and keeps what was typed', async () => {
    await saveStaleNote();

    expect(screen.getByText('Fire drill')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Inspection');
  });

  test('Replace note expects their text', async () => {
    const { server } = await saveStaleNote();

    await pressButton('Replace note');

    expect(server.getRequests('updateAssignments')[1].body.noteChanges).toEqual([
      { date: MONDAY, expectedText: 'Fire drill', text: 'Inspection' },
    ]);
  });
});
