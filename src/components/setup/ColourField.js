import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { FieldMessage, ToneText, Touchable } from '../common';

/** The field `colour`, as one named swatch for each of the theme's shift colours. */
export function ColourField({ control }) {
  const { t } = useTranslation();
  const { colors, shiftColors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'colour' });
  const label = t('setup.shiftTypeEditor.colour');
  const formatColour = (colour) => t(`setup.colours.${colour}`);

  return (
    <>
      <ToneText>{label}</ToneText>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(shiftColors).map(([colour, { fill, text }]) => {
          const borderColor = colour === field.value ? colors.primary : fill;
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-checked={colour === field.value}
              onPress={() => field.onChange(colour)}
              style={[styles.swatch, { backgroundColor: fill, borderColor }]}
            >
              <Text
                variant="labelMedium"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={{ color: text }}
              >
                {formatColour(colour)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage isInset={false} error={fieldState.error} formatValue={formatColour} />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The basis fits four swatches in a row, and not five.
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderWidth: SIZES.selectedBorder,
    borderRadius: RADIUS.sm,
  },
});
