import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { RADIUS } from '../../../constants/theme';
import { FieldMessage } from './FieldMessage';

/** Paper's outlined `TextInput` with its message. Its label is drawn for a card's background. */
export function OutlinedInput({ ref, label, icon, error, hint, style, inputStyle, ...inputProps }) {
  const { colors } = useTheme();
  const inputRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      // A form focuses its invalid field, which scrolls into view only if it did not have the focus.
      focus() {
        inputRef.current?.blur();
        inputRef.current?.focus();
      },
    }),
    [],
  );

  return (
    <View style={style}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={Boolean(error)}
        left={icon && <TextInput.Icon icon={icon} aria-hidden focusable={false} />}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, inputStyle]}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.sm },
});
