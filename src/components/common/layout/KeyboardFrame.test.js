import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { KeyboardFrame } from './KeyboardFrame';

/** Emits the native event that React Native's own `Keyboard` module receives. */
function emitKeyboardEvent(eventName, screenY = 500) {
  act(() => DeviceEventEmitter.emit(eventName, { duration: 0, endCoordinates: { screenY } }));
}

function renderFrame(props) {
  render(<KeyboardFrame testID="frame" {...props} />);
  fireEvent(screen.getByTestId('frame'), 'layout', { nativeEvent: { layout: { height: 800 } } });
}

function expectPadding(paddingBottom) {
  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom });
}

beforeEach(() => {
  if (Keyboard.isVisible()) emitKeyboardEvent('keyboardDidHide');
});

test('avoids a keyboard that was open before it mounted', () => {
  emitKeyboardEvent('keyboardDidShow');

  renderFrame();

  expectPadding(300);
});

test.each(['keyboardWillShow', 'keyboardDidShow'])('avoids the keyboard on %s', (eventName) => {
  renderFrame({ bottomInset: 34 });

  emitKeyboardEvent(eventName);

  expectPadding(266);
});

test.each(['keyboardWillHide', 'keyboardDidHide'])('removes its padding on %s', (eventName) => {
  emitKeyboardEvent('keyboardDidShow');
  renderFrame();

  emitKeyboardEvent(eventName);

  expectPadding(0);
});

test('ignores a keyboard whose screenY is 0', () => {
  renderFrame();

  emitKeyboardEvent('keyboardWillShow', 0);

  expectPadding(0);
});
