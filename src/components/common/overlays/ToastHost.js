import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useHasOverlay } from '../../../stores/overlayStore';
import { useToastAnchorStore } from '../../../stores/toastAnchorStore';
import { Icon } from '../display/Icon';
import { Touchable } from '../controls/Touchable';

const ICONS_BY_TYPE = { success: 'check-circle', error: 'alert-circle', info: 'information' };

/** Clears the buttons of a screen that sets no anchor. */
const DEFAULT_BOTTOM_OFFSET = 140;

/** Returns the style of the toast's frame, which the library aligns with the window's bottom. */
function useFrameStyle() {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasOverlay = useHasOverlay();
  const contentBottom = useToastAnchorStore((state) => state.contentBottom);

  if (hasOverlay) return { height: windowHeight - insets.top - SPACING.md };
  if (contentBottom === null) return { marginBottom: insets.bottom + DEFAULT_BOTTOM_OFFSET };
  return { marginBottom: Math.max(windowHeight - contentBottom, insets.bottom) + SPACING.md };
}

function ToastCard({ type, message, actionLabel, onAction, onDismiss }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const frameStyle = useFrameStyle();

  useAnnouncement(message);

  return (
    <View testID="toast" style={[styles.frame, frameStyle]}>
      <View
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: colors.inverseSurface, boxShadow: shadows.floating },
        ]}
      >
        <Icon name={ICONS_BY_TYPE[type]} color={colors.inverseOnSurface} />
        <Text variant="bodyMedium" style={[styles.message, { color: colors.inverseOnSurface }]}>
          {message}
        </Text>
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.button}>
            <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
        <Touchable aria-label={t('common.dismiss')} onPress={onDismiss} style={styles.button}>
          <Icon name="close" color={colors.inverseOnSurface} />
        </Touchable>
      </View>
    </View>
  );
}

function renderToast({ isVisible, type, text1, props, hide }) {
  return isVisible && <ToastCard type={type} message={text1} onDismiss={() => hide()} {...props} />;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/**
 * Draws the toasts of `showToast` at the bottom of the screen's content, clear of its footer, the
 * tab bar and the keyboard. While a sheet or dialog is open they are at the top of the window, clear
 * of its controls. Mount it last, so that it is above sheets and dialogs.
 */
export function ToastHost() {
  // The library would keep the offset with which a toast appeared, and avoids only iOS's keyboard.
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, padding: SPACING.sm },
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
