import { screen, userEvent } from '@testing-library/react-native';

import { settleApp } from './createTestServices';

/** Presses the one button named `name`, and lets its requests finish. Throws if several match. */
export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await settleApp();
}

/** Presses the element that shows each of `texts`, and lets the app settle after each press. */
export async function pressInOrder(user, ...texts) {
  for (const text of texts) {
    await user.press(screen.getByText(text));
    await settleApp();
  }
}
