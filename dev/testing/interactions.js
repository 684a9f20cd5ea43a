import { screen, userEvent } from '@testing-library/react-native';

import { settleApp } from './createTestServices';

/** Presses the topmost button named `name`, and lets the requests that it starts finish. */
export async function pressButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}

/** Presses the element that shows each of `texts`, and lets the app settle after each press. */
export async function pressInOrder(user, ...texts) {
  for (const text of texts) {
    await user.press(screen.getByText(text));
    await settleApp();
  }
}
