import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '../../utils/format/formatDates';
import { Icon, ListCard, ToneText, Touchable } from '../common';
import { RangePill } from './RangePill';
import { RangeSheet } from './RangeSheet';
import { WeekdaySheet } from './WeekdaySheet';

/** Not a `ListRow`, because pills that do not fit beside the weekday must wrap below it. */
function WeekdayRow({ weekday, ranges, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.rowContent}>
        <Text variant="titleMedium">{formatWeekday(weekday)}</Text>
        <View style={styles.ranges}>
          {ranges.map((range) => (
            <RangePill key={range.id} range={range} />
          ))}
          {ranges.length === 0 && (
            <ToneText variant="bodyMedium">{t('availability.available')}</ToneText>
          )}
        </View>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** One member's seven weekdays and the sheets that edit them. `availability` may be the team's. */
export function WeeklyAvailability({ membershipId, availability }) {
  const timeZoneHint = useTimeZoneHint(useSelectedTeam().timeZone);
  const [sheet, setSheet] = useState(null);
  const handleDismiss = () => setSheet(null);

  function listRanges(weekday) {
    return availability.filter(
      (range) => range.membershipId === membershipId && range.weekday === weekday,
    );
  }

  function handleWeekdayPress(weekday) {
    setSheet({ kind: listRanges(weekday).length > 0 ? 'weekday' : 'range', weekday });
  }

  return (
    <>
      <ListCard>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            ranges={listRanges(weekday)}
            onPress={() => handleWeekdayPress(weekday)}
          />
        ))}
      </ListCard>
      {timeZoneHint ? <ToneText style={styles.timeZoneHint}>{timeZoneHint}</ToneText> : null}
      {sheet?.kind === 'weekday' && (
        <WeekdaySheet
          weekday={sheet.weekday}
          ranges={listRanges(sheet.weekday)}
          onAdd={() => setSheet({ ...sheet, kind: 'range' })}
          onEdit={(range) => setSheet({ ...sheet, kind: 'range', range })}
          onDismiss={handleDismiss}
        />
      )}
      {sheet?.kind === 'range' && (
        <RangeSheet
          membershipId={membershipId}
          weekday={sheet.weekday}
          range={sheet.range}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.button,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  timeZoneHint: { textAlign: 'center' },
  ranges: { maxWidth: '100%', alignItems: 'flex-end', gap: SPACING.xs },
});
