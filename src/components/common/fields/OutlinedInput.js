import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { RADIUS } from '../../../constants/theme';
import { FieldMessage } from './FieldMessage';

/** Paper's outlined `TextInput` with its message. Its label is drawn for a card's background. */
export function OutlinedInput({ label, icon, error, hint, style, inputStyle, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <TextInput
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
