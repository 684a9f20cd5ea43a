import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { CODE_LENGTH, extractCode } from '../../../utils/codes';
import { TextField } from './TextField';

/** A field for a sign-in or invite code. `onComplete` runs when its last character is entered. */
export function CodeField({ incompleteMessage, onComplete, ...fieldProps }) {
  const { fonts } = useTheme();
  const rules = {
    validate: (code) => code.length === CODE_LENGTH || incompleteMessage,
    onChange: ({ target }) => target.value.length === CODE_LENGTH && onComplete?.(),
  };

  return (
    <TextField
      autoFocus
      autoCorrect={false}
      returnKeyType="go"
      normalize={extractCode}
      rules={rules}
      contentStyle={[styles.code, { fontSize: fonts.headlineSmall.fontSize }]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '700', letterSpacing: SPACING.sm },
});
