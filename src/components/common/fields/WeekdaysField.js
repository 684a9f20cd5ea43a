import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import {
  formatShortWeekday,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '../../../utils/format/formatDates';
import { formatList } from '../../../utils/format/formatNames';
import { ToneText } from '../display/ToneText';
import { Touchable } from '../controls/Touchable';
import { FieldMessage } from './FieldMessage';

function formatWeekdays(weekdays) {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  return formatList(orderedWeekdays.map(formatShortWeekday));
}

/** Seven chips. The form value is an ascending list of weekday numbers, where 0 is Sunday. */
export function WeekdaysField({ control, name, rules, label }) {
  const { tones } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });

  function handleToggle(weekday) {
    const weekdays = field.value.includes(weekday)
      ? field.value.filter((otherWeekday) => otherWeekday !== weekday)
      : [...field.value, weekday];
    field.onChange(weekdays.sort());
  }

  return (
    <View role="group" aria-label={label}>
      <ToneText>{label}</ToneText>
      <View style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          const tone = isSelected ? 'primary' : 'muted';
          const { fill, text } = tones[tone];
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() => handleToggle(weekday)}
              style={[
                styles.chip,
                { backgroundColor: fill, borderColor: isSelected ? text : fill },
              ]}
            >
              <ToneText
                variant="labelMedium"
                tone={tone}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatShortWeekday(weekday)}
              </ToneText>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={fieldState.error} formatValue={formatWeekdays} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm },
  chip: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: SIZES.selectedBorder,
  },
});
