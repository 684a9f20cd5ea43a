import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ToneText } from '../common';

/** Guidance between cards, aligned with the section headings. */
export function ScreenHint({ variant = 'bodyMedium', children }) {
  return (
    <ToneText variant={variant} style={styles.hint}>
      {children}
    </ToneText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
