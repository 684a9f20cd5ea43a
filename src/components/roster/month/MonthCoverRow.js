import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../../constants/theme';
import { splitIntoWeeks } from '../../../scheduling/roster/monthGrid';
import { formatWeekday } from '../../../utils/format/formatDates';
import { getWeekday } from '../../../utils/time/dates';
import { Icon, ToneText } from '../../common';
import { GRID_TEXT_PROPS } from '../gridLayout';
import { memoByValue } from '../memoByValue';
import { monthStyles } from './monthLayout';
import { WeekColumn } from './WeekColumn';

const GAP_ICON_SIZE = 10;

function CoverMark({ cover: { requiredCount, gapCount } }) {
  const { colors } = useTheme();
  if (requiredCount === 0) return null;
  if (gapCount === 0) return <View style={[styles.covered, { backgroundColor: colors.success }]} />;
  return (
    <View style={[styles.gap, { backgroundColor: colors.error }]}>
      <Icon name="exclamation-thick" size={GAP_ICON_SIZE} color={colors.onError} />
    </View>
  );
}

/** Marks each date as covered or short. `covers` comes from `summarizeRosterCover`. */
export const MonthCoverRow = memoByValue(function MonthCoverRow({ covers, weeks, onWeekPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderWeek(weekCovers, weekIndex) {
    const week = weeks[weekIndex];
    const weekdays = weekCovers
      .filter(({ gapCount }) => gapCount > 0)
      .map(({ date }) => formatWeekday(getWeekday(date)))
      .join(', ');
    const label = t(weekdays ? 'rosterViews.month.gaps' : 'rosterViews.month.covered', {
      range: week.range,
      weekdays,
    });
    return (
      <WeekColumn key={weekIndex} week={week} label={label} onPress={onWeekPress}>
        {weekCovers.map((cover) => (
          <View key={cover.date} style={monthStyles.dayColumn}>
            <CoverMark cover={cover} />
          </View>
        ))}
      </WeekColumn>
    );
  }

  return (
    <View style={[monthStyles.row, styles.row, { borderColor: colors.outlineVariant }]}>
      <View aria-hidden style={monthStyles.nameColumn}>
        <ToneText {...GRID_TEXT_PROPS} variant="labelMedium">
          {t('rosterViews.cover.title')}
        </ToneText>
      </View>
      {splitIntoWeeks(covers).map(renderWeek)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: 28, borderTopWidth: 1 },
  covered: { width: 5, height: 5, borderRadius: RADIUS.pill, opacity: 0.75 },
  gap: { width: GAP_ICON_SIZE, height: 16, borderRadius: 3, justifyContent: 'center' },
});
