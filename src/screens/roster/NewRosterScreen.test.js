import { fireEvent, screen } from '@testing-library/react-native';

import { buildRoster, buildTeam } from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';
import { parseDate } from '../../utils/time/dates';

function renderNewRoster(options) {
  return renderApp({ route: 'NewRoster', rosters: [buildRoster({ weeks: 2 })], ...options });
}

test('on the free plan it defaults to four weeks after the last roster', async () => {
  await renderNewRoster();

  expect(screen.getByText('15 March – 11 April')).toBeOnTheScreen();
});

test('on Pro it defaults to the last roster’s length', async () => {
  await renderNewRoster({ teams: [buildTeam({ plan: 'pro', proUntil: '2027-04-01' })] });

  expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
});

test('creating a roster opens its first week', async () => {
  const { user } = await renderNewRoster();

  await user.press(screen.getByRole('radio', { name: '3' }));
  await user.press(screen.getByLabelText('Create roster'));

  expect(await screen.findByLabelText(/^15 – 21 March, Week 1 of 3/)).toBeOnTheScreen();
});

test('an overlap names the other roster and sends nothing', async () => {
  const { user, server } = await renderNewRoster();
  await user.press(screen.getByLabelText(/^Start date/));
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, parseDate('2027-03-14'));
  await user.press(screen.getByLabelText('Done'));

  await user.press(screen.getByLabelText('Create roster'));
  await settleApp();

  expect(screen.getByText('This overlaps the roster for 1 – 14 March.')).toBeOnTheScreen();
  expect(server.getRequests('createRoster')).toEqual([]);
});

test('a failed save keeps the form and offers Retry', async () => {
  const { user, server } = await renderNewRoster();
  server.failNext('createRoster', { status: 500, code: 'internal_error' });
  await user.press(screen.getByRole('radio', { name: '1' }));

  await user.press(screen.getByLabelText('Create roster'));

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
});
