import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { LIMITS } from '../../constants/limits';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { stepRequiredCounts } from '../../scheduling/setup/requiredCounts';
import {
  formatShortWeekday,
  formatWeekday,
  WEEKDAYS_FROM_MONDAY,
} from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { formatCountRange } from './formatSetup';
import { Stepper, ToneText, Touchable } from '../common';

function DayCount({ weekday, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const tone = isSelected ? 'primary' : 'muted';
  const { fill: backgroundColor, text } = tones[tone];
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('setup.cover.day', { weekday: formatWeekday(weekday), count })}
      onPress={onPress}
      style={[styles.day, { backgroundColor, borderColor: isSelected ? text : backgroundColor }]}
    >
      <ToneText {...textProps} variant="labelSmall" tone={tone}>
        {formatShortWeekday(weekday)}
      </ToneText>
      <ToneText {...textProps} variant="titleMedium" tone={count > 0 ? 'neutral' : 'muted'}>
        {count}
      </ToneText>
    </Touchable>
  );
}

/**
 * A field whose value is a shift type's `requiredCounts`. Its stepper changes the selected days, or
 * every day while none is selected.
 */
export function RequiredCountsField({ control, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [selectedWeekdays, setSelectedWeekdays] = useState([]);
  const weekdays = WEEKDAYS_FROM_MONDAY.filter(
    (weekday) => selectedWeekdays.length === 0 || selectedWeekdays.includes(weekday),
  );
  const counts = weekdays.map((weekday) => field.value[weekday]);
  const highestCount = Math.max(...counts);

  function handleToggle(weekday) {
    setSelectedWeekdays(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
        : [...selectedWeekdays, weekday],
    );
  }

  function handleStep(nextCount) {
    field.onChange(stepRequiredCounts(field.value, weekdays, nextCount - highestCount));
  }

  return (
    <>
      <View style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <DayCount
            key={weekday}
            weekday={weekday}
            count={field.value[weekday]}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => handleToggle(weekday)}
          />
        ))}
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: SIZES.selectedBorder,
    borderRadius: RADIUS.sm,
  },
  stepperRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  scope: { flex: 1 },
});
