import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Text } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { OverflowMenu } from './OverflowMenu';
import { OverlayHost } from './Overlay';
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

test('ends at the top of the keyboard', async () => {
  await renderComponent(<Sheet title="Edit leave" />);
  const frame = screen.getByTestId('sheet-frame');
  await fireEventAsync(frame, 'layout', { nativeEvent: { layout: { height: 800 } } });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { duration: 0, endCoordinates: { screenY: 500 } }),
  );

  expect(frame).toHaveStyle({ paddingBottom: 300 });
});

test('hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <OverlayHost>
      <Text>Roster</Text>
      <Sheet title="Assign" />
    </OverlayHost>,
  );

  expect(screen.getByText('Roster', { includeHiddenElements: true })).not.toBeVisible();
});

test('is hidden from screen readers by a sheet that opens above it', async () => {
  const { user } = await renderComponent(
    <Sheet title="Lower">
      <OverflowMenu title="Upper" items={[]} />
    </Sheet>,
  );

  await user.press(screen.getByRole('button', { name: 'More options' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});
