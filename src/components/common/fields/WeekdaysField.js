import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { formatShortWeekday, WEEKDAYS_FROM_MONDAY } from '../../../utils/format/formatDates';
import { formatList } from '../../../utils/format/formatNames';
import { WeekdayChips } from '../controls/WeekdayChips';
import { ToneText } from '../display/ToneText';
import { FieldMessage } from './FieldMessage';

function formatWeekdays(weekdays) {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  return formatList(orderedWeekdays.map(formatShortWeekday));
}

/** The `WeekdayChips` of a form. */
export function WeekdaysField({ control, name, rules, label }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <ToneText>{label}</ToneText>
      <WeekdayChips value={field.value} onValueChange={field.onChange} />
      <FieldMessage isInset={false} error={fieldState.error} formatValue={formatWeekdays} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
