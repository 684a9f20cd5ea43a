import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

async function renderRenamedTeam() {
  const app = await renderApp({ route: 'TeamSettings', parentRoute: 'TeamTab' });
  await app.user.paste(screen.getByLabelText('Team name'), 'Ward 4');
  return app;
}

/** Returns a function that delivers the response of the save. */
async function goBackDuringSave(server, error) {
  const releaseResponse = server.holdNextResponse('updateTeam', error);
  await pressButton('Save');
  await pressButton('Back');
  return async () => {
    releaseResponse();
    await settleApp();
  };
}

test('saves a new name', async () => {
  await renderRenamedTeam();

  await pressButton('Save');

  expect(screen.getByLabelText('Ward 4, switch team')).toBeOnTheScreen();
});

test('saves a time zone that a search has found', async () => {
  const { user } = await renderApp({ route: 'TeamSettings', parentRoute: 'TeamTab' });
  await pressButton(/^Time zone, /);
  await user.paste(screen.getByLabelText('City or country'), 'Auckland');
  await user.press(screen.getByRole('radio', { name: /Auckland/ }));

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('TeamTab');
  expect(screen.getByText('Auckland')).toBeOnTheScreen();
});

test('shows another manager’s name for the team under the typed one', async () => {
  const { server } = await renderRenamedTeam();
  server.data.teams[0].name = 'Ward 5';

  await pressButton('Save');

  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Ward 4');
  expect(screen.getByText('Changed to Ward 5 while you were editing.')).toBeOnTheScreen();
});

test('Back during a save offers no Discard, and leaves once it is saved', async () => {
  const { server } = await renderRenamedTeam();

  const deliverResponse = await goBackDuringSave(server);

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await deliverResponse();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(getCurrentRoute().name).toBe('TeamTab');
});

test('Back during a save that then fails asks before discarding', async () => {
  const { server } = await renderRenamedTeam();
  const deliverResponse = await goBackDuringSave(server, { status: 500, code: 'internal_error' });

  await deliverResponse();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
