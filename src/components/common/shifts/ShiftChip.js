import i18next from 'i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { FittedText } from '../display/FittedText';

/** Longer hours, such as "10p–6a", fill the chip's width at the default text size. */
const MAXIMUM_SCALABLE_LENGTH = 5;

function ChipText({ label, times, color }) {
  const isScaled = PixelRatio.getFontScale() > 1;
  const { listChipLines } = useTimeFormat();
  const lines = listChipLines(times, isScaled ? MAXIMUM_SCALABLE_LENGTH : undefined);
  // Larger text leaves room for only the first line.
  const visibleLines = isScaled ? lines.slice(0, 1) : lines;
  const isDense = visibleLines.length > 1;
  return (
    <>
      <FittedText
        variant={isDense ? 'labelMedium' : 'titleSmall'}
        style={[styles.label, isDense && styles.denseLine, { color }]}
      >
        {label}
      </FittedText>
      {visibleLines.map((line) => (
        <FittedText
          key={line}
          variant="labelTiny"
          maxFontSizeMultiplier={
            line.length > MAXIMUM_SCALABLE_LENGTH ? 1 : COMPACT_FONT_SCALE_LIMIT
          }
          style={[isDense && styles.denseLine, { color }]}
        >
          {line}
        </FittedText>
      ))}
    </>
  );
}

/**
 * A label above the hours of a resolved `shift`, or of a `shiftType` where there is no date, or "Off"
 * with neither. `dashed` marks a proposal that is not saved yet.
 */
export function ShiftChip({ shift, shiftType = shift?.shiftType, dashed, selected, style }) {
  const { colors, shiftColors, tones } = useTheme();
  const { fill, text: color } = shiftType ? shiftColors[shiftType.colour] : tones.muted;

  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {shiftType ? (
        <ChipText label={shiftType.label} times={shift ?? shiftType} color={color} />
      ) : (
        <FittedText style={{ color }}>{i18next.t('common.off')}</FittedText>
      )}
      {dashed && <View style={[styles.border, styles.dashed, { borderColor: color }]} />}
      {selected && <View style={[styles.border, { borderColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: SIZES.chip,
    maxWidth: '100%',
    height: SIZES.chip,
    borderRadius: RADIUS.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontWeight: '700' },
  denseLine: { marginVertical: -0.5 },
  // An overlay, so that the border takes no width from the hours.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.sm,
    borderWidth: SIZES.selectedBorder,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
