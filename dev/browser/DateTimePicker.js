import {
  addDays,
  addMonths,
  format,
  isSameDay,
  isSameMonth,
  set,
  startOfDay,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { OPACITY, RADIUS, SIZES, SPACING } from '../../src/constants/theme';

const CALENDAR_COLUMN_COUNT = 7;
const CALENDAR_DAY_COUNT = 42;
const CLOCK_COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** An inline picker, as on iOS, with the props of @react-native-community/datetimepicker. */
export function DateTimePicker({ mode = 'date', onValueChange, ...props }) {
  const handleSelect = (date) =>
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  const Picker = mode === 'time' ? TimeGrid : MonthCalendar;
  return (
    <View style={styles.container}>
      <Picker {...props} onSelect={handleSelect} />
    </View>
  );
}

function MonthCalendar({ value, minimumDate, onSelect }) {
  const [month, setMonth] = useState(() => startOfMonth(value));
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => addDays(firstDay, index));
  const isOutOfRange = (day) => day < startOfDay(minimumDate ?? day);

  return (
    <>
      <View style={styles.monthHeader}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="titleMedium" testID="calendar-month">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, CALENDAR_COLUMN_COUNT).map((day) => (
          <Caption key={day.getDay()} style={styles.weekday}>
            {format(day, 'EEE')}
          </Caption>
        ))}
      </View>
      <View style={styles.grid}>
        {days.map((day) => (
          <Option
            key={day.getTime()}
            columnCount={CALENDAR_COLUMN_COUNT}
            text={format(day, 'd')}
            label={format(day, 'EEEE d MMMM yyyy')}
            isSelected={isSameDay(day, value)}
            isMuted={!isSameMonth(day, month)}
            isDisabled={isOutOfRange(day)}
            onPress={() =>
              onSelect(set(day, { hours: value.getHours(), minutes: value.getMinutes() }))
            }
          />
        ))}
      </View>
    </>
  );
}

function TimeGrid({ value, is24Hour = true, onSelect }) {
  const groups = [
    {
      title: 'Hour',
      unit: 'hours',
      values: HOURS,
      selected: value.getHours(),
      pattern: is24Hour ? 'HH' : 'h aaa',
    },
    {
      title: 'Minute',
      unit: 'minutes',
      values: MINUTES,
      selected: value.getMinutes(),
      pattern: ':mm',
    },
  ];

  return groups.map(({ title, unit, values, selected, pattern }) => (
    <View key={unit}>
      <Caption style={styles.groupTitle}>{title}</Caption>
      <View style={styles.grid}>
        {values.map((unitValue) => {
          const date = set(value, { [unit]: unitValue });
          return (
            <Option
              key={unitValue}
              columnCount={CLOCK_COLUMN_COUNT}
              text={format(date, pattern)}
              label={`${title} ${unitValue}`}
              isSelected={unitValue === selected}
              onPress={() => onSelect(date)}
            />
          );
        })}
      </View>
    </View>
  ));
}

function Caption({ style, children }) {
  const { colors } = useTheme();
  return (
    <Text variant="labelMedium" style={[style, { color: colors.onSurfaceVariant }]}>
      {children}
    </Text>
  );
}

function Option({ columnCount, text, label, isSelected, isMuted, isDisabled, onPress }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        borderless
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.option,
          isSelected && { backgroundColor: colors.primary },
          (isDisabled || (isMuted && !isSelected)) && styles.muted,
        ]}
      >
        <Text
          variant="labelLarge"
          style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}
        >
          {text}
        </Text>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
  groupTitle: { paddingVertical: SPACING.sm, textAlign: 'center' },
  cell: { padding: SPACING.xxs },
  option: {
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  muted: { opacity: OPACITY.disabled },
});
