import { screen } from '@testing-library/react-native';

import { buildRoster } from '../../../dev/testing/builders';
import { pickTime } from '../../../dev/testing/pickTime';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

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
