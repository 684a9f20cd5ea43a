import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../../../constants/theme';
import { useIsDisabled } from '../../../hooks/ui/useIsDisabled';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** `label` is what a screen reader says. `tonal` adds a tinted circle. Children overlay the icon. */
export function IconButton({
  icon,
  label,
  tonal,
  disabled,
  requiresConnection,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresConnection });

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, tonal && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} color={tonal ? colors.onPrimaryContainer : colors.onSurface} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
