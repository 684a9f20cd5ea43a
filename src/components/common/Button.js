import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useIsDisabled } from '../../hooks/useIsDisabled';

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
  const destructiveTheme = { colors: { primary: colors.error, onPrimary: colors.onError } };

  return (
    <PaperButton
      mode={mode}
      icon={icon}
      compact
      loading={loading}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      onPress={() => !loading && onPress()}
      theme={destructive ? destructiveTheme : undefined}
      style={[styles.button, style]}
      contentStyle={compact ? styles.compactContent : styles.content}
      labelStyle={compact && styles.compactLabel}
    >
      {children}
    </PaperButton>
  );
}

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: { minHeight: SIZES.button, paddingHorizontal: SPACING.md },
  compactContent: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  compactLabel: { fontSize: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  rowItem: { flexGrow: 1, minWidth: '47.5%' },
});
