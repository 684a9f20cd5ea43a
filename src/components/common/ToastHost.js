import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasOverlay } from '../../stores/overlayStore';
import { useToastAnchorStore } from '../../stores/toastAnchorStore';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_TYPE = { success: 'check-circle', error: 'alert-circle', info: 'information' };

/** Clears the buttons at the bottom of a sheet. */
const DEFAULT_BOTTOM_OFFSET = 140;

function useBottomOffset() {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasOverlay = useHasOverlay();
  const contentBottom = useToastAnchorStore((state) => state.contentBottom);

  if (hasOverlay || contentBottom === null) return insets.bottom + DEFAULT_BOTTOM_OFFSET;
  return Math.max(windowHeight - contentBottom, insets.bottom) + SPACING.md;
}

function ToastCard({ type, message, actionLabel, onAction, onDismiss }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const marginBottom = useBottomOffset();

  useAnnouncement(message);

  return (
    <View
      role="alert"
      testID="toast"
      style={[
        styles.toast,
        { marginBottom, backgroundColor: colors.inverseSurface, boxShadow: shadows.floating },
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
  );
}

function renderToast({ isVisible, type, text1, props, hide }) {
  return isVisible && <ToastCard type={type} message={text1} onDismiss={() => hide()} {...props} />;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/**
 * Draws the toasts of `showToast` at the bottom of the screen's content, clear of its footer, the
 * tab bar and the keyboard. Mount it last, so that it is above sheets and dialogs.
 */
export function ToastHost() {
  // The library would keep the offset with which a toast appeared, and avoids only iOS's keyboard.
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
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
