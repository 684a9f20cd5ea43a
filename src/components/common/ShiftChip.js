import i18next from 'i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES } from '../../constants/theme';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

/**
 * A shift type's short `label` above its hours, or "Off" without a `shiftType`.
 * `dashed` marks a proposal that is not saved yet.
 */
export function ShiftChip({ shiftType, label, dashed, selected, style }) {
  const { colors, fonts, shiftColors, tones } = useTheme();
  const { formatChipHours } = useTimeFormat();
  const { fill, text: color } = shiftType ? shiftColors[shiftType.colour] : tones.muted;

  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {shiftType ? (
        <>
          <Text {...TEXT_PROPS} style={[fonts.titleSmall, styles.label, { color }]}>
            {label}
          </Text>
          <Text {...TEXT_PROPS} style={[fonts.labelTiny, { color }]}>
            {formatChipHours(shiftType)}
          </Text>
        </>
      ) : (
        <Text {...TEXT_PROPS} style={[fonts.bodySmall, { color }]}>
          {i18next.t('common.off')}
        </Text>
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
  label: { fontWeight: '700', lineHeight: 17 },
  // An overlay, so that the border takes no width from the hours.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.sm,
    borderWidth: SIZES.selectedBorder,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
