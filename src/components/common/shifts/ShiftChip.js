import i18next from 'i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { FittedText } from '../display/FittedText';

/** Longer hours, such as "10p–6a", fill the chip's width at the default text size. */
const MAXIMUM_SCALABLE_LENGTH = 5;

function ChipHours({ shiftType, color }) {
  const maximumLength = PixelRatio.getFontScale() > 1 ? MAXIMUM_SCALABLE_LENGTH : undefined;
  const hours = useTimeFormat().formatChipHours(shiftType, maximumLength);
  const fontScaleLimit = hours.length > MAXIMUM_SCALABLE_LENGTH ? 1 : COMPACT_FONT_SCALE_LIMIT;
  return (
    <FittedText variant="labelTiny" maxFontSizeMultiplier={fontScaleLimit} style={{ color }}>
      {hours}
    </FittedText>
  );
}

/**
 * A shift type's short `label` above its hours, or "Off" without a `shiftType`.
 * `dashed` marks a proposal that is not saved yet.
 */
export function ShiftChip({ shiftType, label, dashed, selected, style }) {
  const { colors, shiftColors, tones } = useTheme();
  const { fill, text: color } = shiftType ? shiftColors[shiftType.colour] : tones.muted;

  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {shiftType ? (
        <>
          <FittedText variant="titleSmall" style={[styles.label, { color }]}>
            {label}
          </FittedText>
          <ChipHours shiftType={shiftType} color={color} />
        </>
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
  // An overlay, so that the border takes no width from the hours.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.sm,
    borderWidth: SIZES.selectedBorder,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
