import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { formatDayAndShortMonth, formatNarrowWeekday } from '../../../utils/format/formatDates';
import { getWeekday, isWeekend } from '../../../utils/time/dates';
import { Icon, ToneText } from '../../common';
import { describeDay, HOLIDAY_APPEARANCE } from '../DayLabel';
import { GRID_TEXT_PROPS } from '../gridLayout';
import { memoByValue } from '../memoByValue';
import { monthStyles } from './monthLayout';
import { WeekColumn } from './WeekColumn';

const WEEK_LABEL_HEIGHT = 20;
const WEEKDAY_HEIGHT = 16;
const HOLIDAY_ICON_SIZE = 10;

function Weekday({ day: { date, isToday, isPublicHoliday } }) {
  const { colors, fonts } = useTheme();
  const color = isToday ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <View
      style={[
        monthStyles.dayColumn,
        isToday && [styles.today, { backgroundColor: colors.primary }],
      ]}
    >
      {isPublicHoliday ? (
        <Icon
          name={HOLIDAY_APPEARANCE.icon}
          tone={HOLIDAY_APPEARANCE.tone}
          size={HOLIDAY_ICON_SIZE}
          color={isToday ? color : undefined}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[fonts.labelMonth, !isToday && styles.weekday, { color }]}
        >
          {formatNarrowWeekday(getWeekday(date))}
        </Text>
      )}
    </View>
  );
}

/** Each week's first date above its weekdays. */
export const MonthHeader = memoByValue(function MonthHeader({ weeks, onWeekPress }) {
  const { t } = useTranslation();
  const describeWeek = ({ range, days }) =>
    [
      t('rosterViews.month.week', { range }),
      ...days.filter((day) => day.isToday || day.isPublicHoliday).map(describeDay),
    ].join('; ');

  return (
    <View style={monthStyles.row}>
      <View style={monthStyles.nameColumn} />
      {weeks.map((week) => (
        <WeekColumn
          key={week.range}
          week={week}
          label={describeWeek(week)}
          onPress={onWeekPress}
          style={styles.week}
        >
          <ToneText {...GRID_TEXT_PROPS} variant="labelMedium" tone="neutral" style={styles.date}>
            {formatDayAndShortMonth(week.dates[0])}
          </ToneText>
          <View style={styles.weekdays}>
            {week.days.map((day) => (
              <Weekday key={day.date} day={day} />
            ))}
          </View>
        </WeekColumn>
      ))}
    </View>
  );
});

/** Shades the weekend columns once, behind the whole grid, so that an empty cell needs no view. */
export const WeekendShading = memoByValue(function WeekendShading({ weeks }) {
  const { colors } = useTheme();
  const shading = { backgroundColor: colors.background };
  return (
    <View aria-hidden style={[monthStyles.row, styles.shading]}>
      <View style={monthStyles.nameColumn} />
      {weeks.map(({ range, dates }) => (
        <View key={range} style={monthStyles.weekColumn}>
          {dates.map((date) => (
            <View key={date} style={[monthStyles.dayColumn, isWeekend(date) && shading]} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'column' },
  date: { height: WEEK_LABEL_HEIGHT, paddingTop: 1, paddingLeft: SPACING.xxs },
  weekdays: { flexDirection: 'row', height: WEEKDAY_HEIGHT },
  weekday: { fontWeight: '400' },
  today: { borderRadius: SPACING.xs },
  shading: { position: 'absolute', top: WEEK_LABEL_HEIGHT, bottom: 0, left: 0, right: 0 },
});
