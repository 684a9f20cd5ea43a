import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { Sheet } from './Sheet';

test('has no content while closed', async () => {
  await renderComponent(<Sheet visible={false} title="Assign" />);

  expect(screen.queryByText('Assign', { includeHiddenElements: true })).toBeNull();
});

test('is dismissed by a tap on the backdrop', async () => {
  const onDismiss = jest.fn();
  const { user } = await renderComponent(<Sheet title="Assign" onDismiss={onDismiss} />);

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('consumes the hardware back button to dismiss itself', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  await renderComponent(<Sheet title="Assign" onDismiss={onDismiss} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isConsumed = handleBackPress();

  expect(isConsumed).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
