import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useRequestWarnings } from '../../hooks/requests/useRequestWarnings';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { groupBy } from '../../utils/collections';
import { formatDate } from '../../utils/format/formatDates';
import { Card, ListCard, OptionCard, SectionHeader, ShiftIcon, Touchable } from '../common';
import { ShiftRow } from '../myShifts/ShiftRow';
import { DayLabel, describeDay } from '../roster/DayLabel';

const DATE_GAP = SPACING.xs;

function DateSelector({ dates, selectedDate, onSelect }) {
  const today = useTeamToday();
  const scrollRef = useRef(null);

  // A date that is cut by the left edge shows that the row scrolls back.
  function scrollToSelectedDate() {
    const x = (dates.indexOf(selectedDate) - 1.5) * (SIZES.touchTarget + DATE_GAP);
    scrollRef.current.scrollTo({ x: Math.max(x, 0), animated: false });
  }

  return (
    <Card style={styles.dateCard}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelectedDate}
        contentContainerStyle={styles.dates}
      >
        {dates.map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={describeDay({ date, isToday: date === today })}
            aria-checked={date === selectedDate}
            onPress={() => onSelect(date)}
            style={styles.date}
          >
            <DayLabel date={date} isToday={date === today} isHighlighted={date === selectedDate} />
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

/** Chooses a day, then one of its `options`. Changing the day calls `onSelect(null)`. */
export function SwapOptionList({ ownShift, options, selectedOption, refreshControl, onSelect }) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const listWarnings = useRequestWarnings();
  const [requestedDate, setRequestedDate] = useState(null);
  const optionsByDate = groupBy(options, ({ shift }) => shift.date);
  const dates = [...optionsByDate.keys()];
  const defaultDate = dates.find((candidate) => candidate >= ownShift.date) ?? dates.at(-1);
  const date = optionsByDate.has(requestedDate) ? requestedDate : defaultDate;

  function handleDateSelect(nextDate) {
    setRequestedDate(nextDate);
    onSelect(null);
  }

  const renderOption = ({ item: option }) => {
    const { shiftType, details } = option.shift;
    const warnings = listWarnings({
      date,
      shiftTypeId: shiftType.id,
      details,
      ownerId: option.colleague.id,
      givenDate: ownShift.date,
    });
    const lines = [
      `${shiftType.name} · ${formatShiftTimes(option.shift, date)}`,
      ...warnings.map(({ title }) => title),
    ];
    return (
      <OptionCard
        leading={<ShiftIcon shiftType={shiftType} />}
        title={option.colleague.displayName}
        subtitle={lines.join('\n')}
        subtitleTone={warnings.length > 0 ? 'warning' : 'muted'}
        selected={option === selectedOption}
        onPress={() => onSelect(option)}
      />
    );
  };

  return (
    <FlatList
      data={optionsByDate.get(date)}
      keyExtractor={({ colleague }) => colleague.id}
      renderItem={renderOption}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionHeader title={t('requests.swap.give')} />
          <ListCard>
            <ShiftRow
              date={ownShift.date}
              shiftType={ownShift.shiftType}
              timeZone={ownShift.timeZone}
              details={ownShift.details}
            />
          </ListCard>
          <SectionHeader title={t('requests.swap.take')} detail={formatDate(date)} />
          <DateSelector dates={dates} selectedDate={date} onSelect={handleDateSelect} />
        </View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  dateCard: { padding: 0 },
  dates: { gap: DATE_GAP, padding: SPACING.sm },
  date: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
