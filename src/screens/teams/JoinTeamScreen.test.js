import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

async function submitCode(code, prepareServer) {
  const app = await renderApp({ route: 'JoinTeam', prepareServer });
  await app.user.paste(screen.getByLabelText('Invite code'), code);
  await pressButton('Join team');
  return app;
}

test('ignores case, spaces and hyphens in the code', async () => {
  const { server } = await submitCode(' k7m-2 qx');

  expect(server.getRequests('joinTeam')).toMatchObject([{ body: { code: 'K7M2QX' } }]);
});

test('opens the joined team as staff', async () => {
  await submitCode('K7M2QX');

  expect(getCurrentRoute().name).toBe('MyShiftsTab');
});

test('explains a short code without a request', async () => {
  const { server } = await submitCode('K7M');

  expect(screen.getByText('An invite code has 6 characters.')).toBeOnTheScreen();
  expect(server.getRequests('joinTeam')).toEqual([]);
});

test('explains an unknown code', async () => {
  await submitCode('K7M2QX', (server) =>
    server.failNext('joinTeam', { status: 404, code: 'invalid_invite_code' }),
  );

  expect(screen.getByText(/^No team has that code/)).toBeOnTheScreen();
});
