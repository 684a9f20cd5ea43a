import { screen } from '@testing-library/react-native';

import { buildPublication, buildSnapshot, buildTeam, TEAM_ID } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const WEDNESDAY = '2027-03-03';

function renderWednesday(options) {
  const snapshot = buildSnapshot({
    rows: { B: '--M', C: '---NE', D: '--M' },
    dayNotes: [{ date: WEDNESDAY, text: 'Fire drill at 11' }],
  });
  return renderApp({
    role: 'staff',
    route: 'ShiftDetail',
    params: { teamId: TEAM_ID, date: WEDNESDAY },
    publications: [buildPublication({ snapshot })],
    ...options,
  });
}

test('shows who is on the shift and the day’s note', async () => {
  await renderWednesday();

  expect(screen.getByText('Dev Patel')).toBeOnTheScreen();
  expect(screen.queryByText('Chloe Tan')).toBeNull();
  expect(screen.getByText('Fire drill at 11')).toBeOnTheScreen();
});

test('says when the user no longer has a shift on the date', async () => {
  await renderWednesday({ publications: [buildPublication()] });

  expect(screen.getByText('You’re off that day')).toBeOnTheScreen();
});

test('a shift that has started cannot be offered or swapped', async () => {
  await renderWednesday({ now: '2027-03-03T07:00:00Z' });

  expect(screen.getByText(/^On now/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Offer|Swap) shift$/ })).toBeNull();
});

test('an offered shift is still held by the user and cannot be offered again', async () => {
  await renderWednesday();

  await pressButton('Offer shift');
  await pressButton('Offer it');

  expect(screen.getByText(/Still yours for now$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Offer shift' })).toBeNull();
});

test('Retry after a lost response creates one offer', async () => {
  const { server } = await renderWednesday();
  server.loseNextResponse('createShiftRequest');

  await pressButton('Offer shift');
  await pressButton('Offer it');
  await pressButton('Retry');

  expect(server.getRequests('createShiftRequest')).toHaveLength(2);
  expect(server.data.shiftRequests).toHaveLength(1);
});

test('a swap is proposed for the chosen day and colleague', async () => {
  const { user, server } = await renderWednesday();

  await pressButton('Swap shift');
  await user.press(screen.getByRole('radio', { name: 'Friday 5 March' }));
  await user.press(screen.getByRole('radio', { name: /Chloe Tan/ }));
  await pressButton('Ask Chloe to swap');

  expect(server.getRequests('createShiftRequest')[0].body).toMatchObject({
    kind: 'swap',
    date: WEDNESDAY,
    shiftTypeId: 'M',
    colleagueId: 'C',
    swapDate: '2027-03-05',
  });
  expect(getCurrentRoute().name).toBe('ShiftDetail');
});

test('a swap starts on the first possible day from the shift’s own', async () => {
  await renderWednesday({ publications: [buildPublication({ rows: { B: '--M', C: 'E---E' } })] });

  await pressButton('Swap shift');

  expect(screen.getByRole('radio', { name: 'Friday 5 March' })).toBeChecked();
});

test('with nothing to swap with, the shift can be offered from there', async () => {
  await renderWednesday({ publications: [buildPublication({ rows: { B: '--M' } })] });
  await pressButton('Swap shift');

  await pressButton('Offer shift');
  await pressButton('Offer it');

  expect(getCurrentRoute().name).toBe('ShiftDetail');
  expect(screen.getByText('You offered a shift')).toBeOnTheScreen();
});

test('another team’s shift can be offered after one tap to switch team', async () => {
  const membership = { membershipId: 'B', role: 'staff' };
  await renderWednesday({
    params: { teamId: 'cafe', date: WEDNESDAY },
    teams: [buildTeam(membership), buildTeam({ id: 'cafe', name: 'Cafe', ...membership })],
    publications: [buildPublication({ teamId: 'cafe', rows: { B: '--E' } })],
  });

  await pressButton('Switch team to offer or swap');

  expect(screen.getByRole('button', { name: 'Offer shift' })).toBeOnTheScreen();
});
