import i18next from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../../constants/theme';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { FittedText } from './FittedText';

/**
 * A shift type's short `label` above its hours, or "Off" without a `shiftType`.
 * `dashed` marks a proposal that is not saved yet.
 */
export function ShiftChip({ shiftType, label, dashed, selected, style }) {
  const { colors, shiftColors, tones } = useTheme();
  const { formatChipHours } = useTimeFormat();
  const { fill, text: color } = shiftType ? shiftColors[shiftType.colour] : tones.muted;

  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {shiftType ? (
        <>
          <FittedText variant="titleSmall" style={[styles.label, { color }]}>
            {label}
          </FittedText>
          <FittedText variant="labelTiny" style={{ color }}>
            {formatChipHours(shiftType)}
          </FittedText>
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
