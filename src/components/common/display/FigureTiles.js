import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../constants/theme';
import { Card } from '../layout/Card';
import { ToneText } from './ToneText';

/** A row of headline numbers. `figures` is a list of `{ value, label, tone? }`. */
export function FigureTiles({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, tone = 'primary' }) => (
        <Card key={label} accessible aria-label={`${value} ${label}`} style={styles.tile}>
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
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
