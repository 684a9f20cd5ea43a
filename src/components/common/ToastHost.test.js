import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { renderApp } from '../../../dev/testing/renderApp';
import { SPACING } from '../../constants/theme';
import { showToast } from '../../services/toast';

test('moves a toast above a keyboard that shortens the content', async () => {
  const keyboardHeight = 300;
  await renderApp({ role: 'staff', route: 'JoinTeam' });
  await act(async () => showToast({ type: 'error', message: 'Save failed' }));
  const layout = { y: 0, height: initialWindowMetrics.frame.height - keyboardHeight };

  await fireEventAsync(screen.getByTestId('screen-content'), 'layout', { nativeEvent: { layout } });

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: keyboardHeight + SPACING.md });
});
