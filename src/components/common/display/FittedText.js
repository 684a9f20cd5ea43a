import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { ToneText } from './ToneText';

/** One line of `ToneText` that shrinks to fit its width. */
export function FittedText({ style, ...props }) {
  return (
    <ToneText
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={[style, styles.text]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // If layout rounds a fixed line height down, no font size fits, and iOS picks the smallest.
  text: { lineHeight: undefined, includeFontPadding: false },
});
