import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { LIMITS } from '../../constants/limits';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../constants/theme';
import { stepRequiredCounts } from '../../scheduling/setup/requiredCounts';
import {
  formatShortWeekday,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { formatCountRange } from './formatSetup';
import { FieldMessage, Stepper, ToneText, WeekdayChips } from '../common';

function DayCount({ count }) {
  return (
    <ToneText
      variant="titleMedium"
      tone={count > 0 ? 'neutral' : 'muted'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {count}
    </ToneText>
  );
}

/**
 * A field whose value is a shift type's `requiredCounts` as an object by weekday, so that two
 * managers' changes to different days merge. Its stepper changes the selected days, or every day
 * while none is selected.
 */
export function RequiredCountsField({ control, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [selectedWeekdays, setSelectedWeekdays] = useState([]);
  const weekdays = WEEKDAYS_FROM_MONDAY.filter(
    (weekday) => selectedWeekdays.length === 0 || selectedWeekdays.includes(weekday),
  );
  const counts = weekdays.map((weekday) => field.value[weekday]);
  const highestCount = Math.max(...counts);

  function handleStep(nextCount) {
    const step = nextCount - highestCount;
    field.onChange({ ...stepRequiredCounts(Object.values(field.value), weekdays, step) });
  }

  return (
    <>
      <WeekdayChips
        value={selectedWeekdays}
        onValueChange={setSelectedWeekdays}
        getLabel={(weekday) =>
          t('setup.cover.day', { weekday: formatWeekday(weekday), count: field.value[weekday] })
        }
        renderDetail={(weekday) => <DayCount count={field.value[weekday]} />}
      />
      <View style={styles.stepperRow}>
        <Text variant="bodyLarge" style={styles.scope}>
          {weekdays.length === WEEKDAYS_FROM_MONDAY.length
            ? t('setup.cover.everyDay')
            : formatList(weekdays.map(formatShortWeekday))}
        </Text>
        <Stepper
          label={t('setup.cover.stepper')}
          value={highestCount}
          valueText={formatCountRange(counts)}
          maximum={LIMITS.requiredCount}
          onValueChange={handleStep}
        />
      </View>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <FieldMessage
          key={weekday}
          isInset={false}
          error={fieldState.error?.[weekday]}
          formatValue={(count) =>
            t('setup.cover.countOnDays', { count, days: formatWeekday(weekday) })
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stepperRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  scope: { flex: 1 },
});
