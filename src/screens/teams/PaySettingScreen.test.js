import { screen } from '@testing-library/react-native';

import { AMARA, buildMember } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ currencyCode: 'EUR', decimalSeparator: ',' }],
}));

test('a team without rates is offered no budget or currency', async () => {
  await renderApp({ route: 'TeamTab' });

  expect(screen.getByText('Timesheet')).toBeOnTheScreen();
  expect(screen.queryByText(/budget|Currency/)).toBeNull();
});

test('the first rate gives the team the phone’s currency', async () => {
  const { user, server } = await renderApp({ route: 'StaffDetail', params: { membershipId: 'B' } });

  await pressButton(/^Pay/);
  await user.paste(screen.getByLabelText('Hourly rate'), '12,60');
  await pressButton('Save');

  expect(server.data.members[1].hourlyRate).toBe(1260);
  expect(server.data.teams[0].currency).toBe('EUR');
});

test('a budget is saved in the team’s currency, not the phone’s', async () => {
  const { user, server } = await renderApp({
    route: 'TeamTab',
    members: [AMARA, buildMember({ hourlyRate: 1200 })],
  });
  server.data.teams[0].currency = 'JPY';
  await pressButton(/Weekly budget/);

  await user.paste(screen.getByLabelText('Budget for a week'), '150.000');
  await pressButton('Save');

  expect(screen.getByText('¥150,000')).toBeOnTheScreen();
});
