import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../constants/theme';

/**
 * The modal layer of a sheet or dialog. The last one mounted is on top, and Android's back button
 * dismisses it. So does leaving its screen, as when a notification is tapped.
 */
export function Overlay({ label, onDismiss, children }) {
  // Undefined for an overlay that is opened from within another.
  const navigation = useContext(NavigationContext);
  const dismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => navigation?.addListener('blur', () => dismiss()), [navigation]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
