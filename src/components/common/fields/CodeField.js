import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { TextField } from './TextField';

const CODE_LENGTH = 6;
const STANDALONE_CODE_PATTERN = new RegExp(`\\b[A-Z0-9]{${CODE_LENGTH}}\\b`, 'g');

/**
 * Takes the last code of a pasted message, as chat apps copy only whole messages. Separators are
 * dropped before the length is limited, so that a pasted "004 217" stays whole.
 */
function normalizeCode(text) {
  return (text.match(STANDALONE_CODE_PATTERN)?.at(-1) ?? text)
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}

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
      normalize={normalizeCode}
      rules={rules}
      contentStyle={[styles.code, { fontSize: fonts.headlineSmall.fontSize }]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '700', letterSpacing: SPACING.sm },
});
