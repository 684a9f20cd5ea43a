import { act } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { settleApp } from './createTestServices';

/** For hook tests, which render no toast. */
export function spyOnToasts() {
  const showSpy = jest.spyOn(Toast, 'show').mockClear();
  const listToasts = () =>
    showSpy.mock.calls.map(([{ text1, props }]) => ({ message: text1, ...props }));
  return {
    listToasts,
    async pressToastAction() {
      // Each toast replaces the one before it.
      const [visibleToast] = showSpy.mock.lastCall;
      await act(async () => visibleToast.props.onAction());
      await settleApp();
    },
  };
}
