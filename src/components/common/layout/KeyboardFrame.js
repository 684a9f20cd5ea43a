import { useLayoutEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'];
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'];

/** The screen coordinate of the keyboard's top edge, or null while it is closed. */
function useKeyboardTop() {
  const [metrics, setMetrics] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : null));

  useLayoutEffect(() => {
    const subscriptions = [...SHOW_EVENTS, ...HIDE_EVENTS].map((eventName) =>
      Keyboard.addListener(eventName, (event) => {
        if (eventName.startsWith('keyboardWill')) Keyboard.scheduleLayoutAnimation(event);
        setMetrics(SHOW_EVENTS.includes(eventName) ? event.endCoordinates : null);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS reports 0 when the user prefers cross-fade transitions.
  return metrics?.screenY || null;
}

/**
 * A view at the top of the screen, padded where the keyboard covers it. `KeyboardAvoidingView` only
 * listens for events, so it misses a keyboard that stays open from the previous screen.
 *
 * @param {number} [props.bottomInset] The height of the content that the keyboard may cover.
 */
export function KeyboardFrame({ bottomInset = 0, style, ...viewProps }) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(height - bottomInset - keyboardTop, 0);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
      {...viewProps}
    />
  );
}
