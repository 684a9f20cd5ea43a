import { screen } from '@testing-library/react-native';

import { settleApp } from './createTestServices';

/** Presses the element that shows each of `texts`, and lets the app settle after each press. */
export async function pressInOrder(user, ...texts) {
  for (const text of texts) {
    await user.press(screen.getByText(text));
    await settleApp();
  }
}
