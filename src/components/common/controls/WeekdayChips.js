import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import {
  formatShortWeekday,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '../../../utils/format/formatDates';
import { ToneText } from '../display/ToneText';
import { Touchable } from './Touchable';

/**
 * Seven checkboxes. `value` is an ascending list of weekday numbers, where 0 is Sunday.
 * `renderDetail(weekday)` adds a line below a day's name.
 */
export function WeekdayChips({ value, onValueChange, getLabel = formatWeekday, renderDetail }) {
  const { tones } = useTheme();

  function handleToggle(weekday) {
    const weekdays = value.includes(weekday)
      ? value.filter((otherWeekday) => otherWeekday !== weekday)
      : [...value, weekday];
    onValueChange(weekdays.sort());
  }

  function renderChip(weekday) {
    const isSelected = value.includes(weekday);
    const tone = isSelected ? 'primary' : 'muted';
    const { fill: backgroundColor, text } = tones[tone];
    const borderColor = isSelected ? text : backgroundColor;
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={getLabel(weekday)}
        aria-checked={isSelected}
        onPress={() => handleToggle(weekday)}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor, borderColor }]}>
          <ToneText
            variant={renderDetail ? 'labelSmall' : 'labelMedium'}
            tone={tone}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatShortWeekday(weekday)}
          </ToneText>
          {renderDetail?.(weekday)}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.frame}>
      <View style={styles.row}>{WEEKDAYS_FROM_MONDAY.map(renderChip)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', marginHorizontal: -SPACING.xxs },
  // On a narrow phone, seven full touch targets overflow into the card's padding.
  row: {
    flexDirection: 'row',
    width: '100%',
    minWidth: WEEKDAYS_FROM_MONDAY.length * SIZES.touchTarget,
  },
  target: { flex: 1, paddingHorizontal: SPACING.xxs },
  chip: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: SIZES.selectedBorder,
  },
});
