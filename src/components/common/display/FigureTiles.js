import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../constants/theme';
import { Card } from '../layout/Card';
import { ToneText } from './ToneText';

// This much of the row is divided equally. A tile with a long value gets more of the rest.
const EQUAL_WIDTH_PERCENT = 84;

/** A row of headline numbers. `figures` is a list of `{ value, label, tone? }`. */
export function FigureTiles({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, tone = 'primary' }) => (
        <Card
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.tile, { minWidth: `${EQUAL_WIDTH_PERCENT / figures.length}%` }]}
        >
          <ToneText
            variant="headlineSmall"
            tone={tone}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {value}
          </ToneText>
          <ToneText numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {label}
          </ToneText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
