import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { hideConfirmationToast } from '../../../services/toast';
import { registerOverlay, useHasOverlay, useOverlayStore } from '../../../stores/overlayStore';

/**
 * Draws overlays above its children, and hides the children from screen readers meanwhile.
 * `aria-modal` cannot do that: Android ignores it, and on iOS it hides only sibling views.
 */
export function OverlayHost({ children }) {
  const hasOverlay = useHasOverlay();
  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/**
 * The modal layer of a sheet or dialog. The last one mounted is on top, and Android's back button
 * dismisses it. So does leaving its screen, as when a notification is tapped.
 */
export function Overlay({ label, onDismiss, children }) {
  // Undefined for an overlay that is opened from within another.
  const navigation = useContext(NavigationContext);
  const dismiss = useEffectEvent(() => onDismiss());
  const overlayId = useId();
  const isCovered = useOverlayStore(({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );

  useEffect(() => registerOverlay(overlayId), [overlayId]);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    hideConfirmationToast();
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
        aria-hidden={isCovered}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
