import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator, Button as PaperButton, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { useIsDisabled } from '../../../hooks/ui/useIsDisabled';

/**
 * Paper's `Button` as a pill.
 *
 * @param {object} props
 * @param {'contained'|'contained-tonal'|'outlined'|'text'} [props.mode]
 * @param {boolean} [props.loading] Shows progress and ignores taps.
 * @param {boolean} [props.requiresConnection] Disables the button while offline.
 */
export function Button({
  mode = 'contained',
  icon,
  compact,
  destructive,
  loading,
  disabled,
  requiresConnection,
  onPress,
  style,
  children,
  accessibilityLabel = children,
}) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  const destructiveColors = { primary: colors.error, onPrimary: colors.onError };
  const { primary, onPrimary } = destructive ? destructiveColors : colors;
  // Paper's spinner replaces the icon. Without one it would widen the button and wrap its row.
  const hidesLabel = loading && !icon;

  return (
    <View style={style}>
      <PaperButton
        mode={mode}
        icon={icon}
        compact
        loading={loading && !hidesLabel}
        disabled={isDisabled}
        accessibilityLabel={accessibilityLabel}
        onPress={() => !loading && onPress()}
        theme={destructive ? { colors: destructiveColors } : undefined}
        style={styles.button}
        contentStyle={compact ? styles.compactContent : styles.content}
        labelStyle={[compact && styles.compactLabel, hidesLabel && styles.hiddenLabel]}
      >
        {children}
      </PaperButton>
      {hidesLabel && (
        <ActivityIndicator
          color={mode === 'contained' ? onPrimary : primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  // With larger text, equal widths would stack buttons that fit side by side.
  const itemStyle = [styles.rowItem, useWindowDimensions().fontScale <= 1 && styles.halfWidth];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={itemStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: { minHeight: SIZES.button, paddingHorizontal: SPACING.md },
  compactContent: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  compactLabel: { fontSize: 14 },
  hiddenLabel: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  halfWidth: { minWidth: '47.5%' },
});
