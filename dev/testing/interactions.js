import { screen, userEvent } from '@testing-library/react-native';

import { settleApp } from './createTestServices';

/** Presses the topmost button named `name`, and lets the requests that it starts finish. */
export async function pressButton(name) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}
