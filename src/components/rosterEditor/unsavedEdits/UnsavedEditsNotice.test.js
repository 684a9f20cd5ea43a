import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  buildRoster,
  MONDAY,
  parseRows,
  ROSTER_ID,
  TEAM_ID,
} from '../../../../dev/testing/builders';
import { pressButton } from '../../../../dev/testing/interactions';
import { openRoute, renderApp, restartApp, settleApp } from '../../../../dev/testing/renderApp';
import { createChange } from '../../../scheduling/edits/assignmentChanges';
import { getQueryKey, invalidateResources } from '../../../services/queryClient';

function buildFill(rows) {
  return {
    changes: parseRows(rows).map((assignment) => createChange(null, assignment)),
    noteChanges: [],
  };
}

async function enqueueEdits({ services }, edits) {
  act(() => {
    for (const edit of edits) {
      services.rosterEditQueue.enqueueEdit({ teamId: TEAM_ID, rosterId: ROSTER_ID, edit });
    }
  });
  await settleApp();
}

/** Another manager has given Ben Monday's Night, and the server refuses each of `edits`. */
async function renderFailedEdits(edits, code = 'double_booking') {
  const app = await renderApp({ rosters: [buildRoster({ rows: { B: 'N' } })] });
  const stopFailing = app.server.failAll('updateAssignments', { status: 409, code });
  await enqueueEdits(app, edits);
  stopFailing();
  return app;
}

describe('refused edits', () => {
  test('are listed in one notice', async () => {
    await renderFailedEdits([{ B: 'M' }, { C: '-E' }, { D: 'NNN' }].map(buildFill));

    await pressButton('Show');

    expect(screen.getByText(/Ben on Morning$/)).toBeOnTheScreen();
    expect(screen.getByText(/Chloe on Evening$/)).toBeOnTheScreen();
    expect(screen.getByText('1 – 3 March: 3 shifts')).toBeOnTheScreen();
  });

  test('can have the other 13 of 14 shifts applied after a restart', async () => {
    const app = await renderFailedEdits([buildFill({ B: 'MMMMMMM', C: 'EEEEEEE' })]);
    await restartApp(app);
    await pressButton('Show');

    await pressButton('Apply the other 13');

    const expected = parseRows({ B: 'NMMMMMM', C: 'EEEEEEE' });
    expect(new Set(app.server.data.rosters[0].assignments)).toEqual(new Set(expected));
    expect(screen.queryByText(/weren’t saved/)).not.toBeOnTheScreen();
  });

  test('of a deleted roster can be dismissed', async () => {
    const app = await renderFailedEdits([buildFill({ B: 'M' })], 'not_found');
    app.server.data.rosters = [];
    await restartApp(app);
    await pressButton('Show');

    await pressButton('Dismiss');

    expect(screen.queryByText('1 change wasn’t saved')).not.toBeOnTheScreen();
  });

  test.each([
    ['is now staff', (team) => [{ ...team, role: 'staff' }]],
    ['has no team', () => []],
  ])('are listed for a former manager who %s', async (_description, listTeams) => {
    const { services } = await renderFailedEdits([buildFill({ B: 'MM' })], 'forbidden');
    const [team] = services.queryClient.getQueryData(getQueryKey('teams'));
    jest.spyOn(services.api, 'listTeams').mockResolvedValue(listTeams(team));
    act(() => void invalidateResources(services.queryClient, ['teams']));
    await settleApp();

    await pressButton('Show');

    expect(screen.getByText('1 – 2 March: 2 shifts')).toBeOnTheScreen();
  });

  test('keep the text of a note', async () => {
    const noteChanges = [{ date: MONDAY, expectedText: 'Audit', text: 'Inspection at 10' }];
    await renderFailedEdits([{ changes: [], noteChanges }], 'stale_day_note');
    await pressButton('Show');

    await pressButton('Edit note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Inspection at 10');
  });

  test('make sign-out warn first', async () => {
    await renderFailedEdits([buildFill({ B: 'M' })]);
    await openRoute('Account');

    await pressButton('Sign out');

    expect(screen.getByText('Unsaved roster changes will be lost')).toBeOnTheScreen();
  });
});

describe('unsent edits', () => {
  async function renderUnreachableApp() {
    const app = await renderApp({ rosters: [buildRoster()] });
    app.server.setReachable(false);
    return app;
  }

  test('are said to be waiting after an offline restart', async () => {
    const app = await renderUnreachableApp();
    await enqueueEdits(app, [buildFill({ B: 'MM' })]);

    await restartApp(app);

    expect(screen.getByText('2 roster changes are waiting')).toBeOnTheScreen();
  });

  test('are said not to be stored when the phone’s storage is full', async () => {
    const app = await renderUnreachableApp();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await enqueueEdits(app, [buildFill({ B: 'M' })]);

    expect(screen.getByText(/^Not stored on this phone/)).toBeOnTheScreen();
  });

  test('are reported when their stored item cannot be read, and the others are still sent', async () => {
    const app = await renderUnreachableApp();
    await enqueueEdits(app, [buildFill({ B: 'M' })]);
    await AsyncStorage.setItem('evenrota.rosterEdit.truncated', '{"id":');
    app.server.setReachable(true);

    await restartApp(app);

    expect(screen.getByText('Some roster changes weren’t sent')).toBeOnTheScreen();
    expect(app.server.data.rosters[0].assignments).toEqual(parseRows({ B: 'M' }));
  });

  test('are said to be waiting at sign-in, across a restart, when the server ends the session', async () => {
    const app = await renderApp({ rosters: [buildRoster()] });
    app.server.failNext('updateAssignments', { status: 401, code: 'unauthenticated' });
    await enqueueEdits(app, [buildFill({ B: 'M' })]);

    await restartApp(app);

    expect(screen.getByText('1 roster change is waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^Sign in with the same account/)).toBeOnTheScreen();
  });
});
