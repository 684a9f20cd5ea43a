import { Pressable, StyleSheet } from 'react-native';

import { OPACITY } from '../../../constants/theme';

/** A `Pressable` with the button role, which dims while pressed or disabled. */
export function Touchable({ disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
