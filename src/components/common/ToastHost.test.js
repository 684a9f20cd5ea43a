import { fireEventAsync, screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { renderApp } from '../../../dev/testing/renderApp';

test('shows toasts above a keyboard that has shortened the content', async () => {
  const keyboardHeight = 300;
  await renderApp({ route: 'CreateTeam' });
  const layout = { y: 0, height: initialWindowMetrics.frame.height - keyboardHeight };

  await fireEventAsync(screen.getByTestId('screen-content'), 'layout', { nativeEvent: { layout } });

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(keyboardHeight);
});
