import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { SPACING } from '../../../constants/theme';
import { showToast } from '../../../services/toast';

test('moves a toast above a keyboard that shortens the content', async () => {
  const keyboardHeight = 300;
  await renderApp({ role: 'staff', route: 'JoinTeam' });
  await act(async () => showToast({ type: 'error', message: 'Save failed' }));
  const layout = { y: 0, height: Dimensions.get('window').height - keyboardHeight };

  await fireEventAsync(screen.getByTestId('screen-content'), 'layout', { nativeEvent: { layout } });

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: keyboardHeight + SPACING.md });
});

test('moves a toast to the top of the window while a dialog is open', async () => {
  await renderApp({ role: 'staff', route: 'Account' });
  await act(async () => showToast({ type: 'error', message: 'Save failed' }));

  await pressButton('Sign out');

  expect(screen.getByTestId('toast')).toHaveStyle({
    height: Dimensions.get('window').height - SPACING.md,
  });
});

test.each([
  ['success', 0],
  ['error', 1],
])('opening a dialog over a toast of type %s leaves %i on screen', async (type, expectedCount) => {
  await renderApp({ role: 'staff', route: 'Account' });
  await act(async () => showToast({ type, message: 'Result' }));

  await pressButton('Sign out');

  expect(screen.queryAllByTestId('toast')).toHaveLength(expectedCount);
});

test('discarding a form removes the Retry that would save it', async () => {
  const { server, user } = await renderApp({ role: 'staff', route: 'CreateTeam' });
  server.failNext('createTeam', { status: 500, code: 'internal_error' });
  await user.paste(screen.getByLabelText('Team name'), 'Ward 4');
  await pressButton('Create team');
  const retryButton = screen.getByRole('button', { name: 'Retry' });

  await pressButton('Back');
  await pressButton('Discard');

  expect(retryButton).not.toBeOnTheScreen();
});
