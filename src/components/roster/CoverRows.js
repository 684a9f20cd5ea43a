import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { summarizeCover } from '../../scheduling/roster/weekGrid';
import { formatLongDate } from '../../utils/format/formatDates';
import { FittedText, Icon, ToneText, Touchable } from '../common';
import { DayColumn } from './DayColumn';
import { GRID_TEXT_PROPS, gridStyles } from './gridLayout';
import { memoByValue } from './memoByValue';

const MAXIMUM_UNCOLLAPSED_ROWS = 3;
const ROW_HEIGHT = 24;

function CoverCount({ cover: { assignedCount, requiredCount, gapCount } }) {
  const { colors } = useTheme();
  const hasGap = gapCount > 0;
  return (
    <View style={[styles.count, hasGap && { backgroundColor: colors.errorContainer }]}>
      <FittedText
        variant="labelSmall"
        tone={hasGap ? 'error' : 'muted'}
        style={hasGap ? styles.gapText : styles.text}
      >
        {requiredCount > 0 ? `${assignedCount}/${requiredCount}` : assignedCount}
      </FittedText>
    </View>
  );
}

/** One day's counts as one touch target, since `ROW_HEIGHT` is too small for one. */
function CoverColumn({ names, covers, onPress }) {
  const { t } = useTranslation();
  const { date } = covers[0];
  const counts = covers.map(({ assignedCount, requiredCount }, rowIndex) =>
    t(requiredCount > 0 ? 'roster.cover.countOfRequired' : 'roster.cover.count', {
      name: names[rowIndex],
      assignedCount,
      requiredCount,
    }),
  );
  const label = t('roster.cover.dayLabel', {
    date: formatLongDate(date),
    counts: counts.join(', '),
  });

  return (
    <DayColumn date={date} label={label} onPress={onPress}>
      {covers.map((cover, rowIndex) => (
        <View key={rowIndex} style={[styles.cell, styles.countCell]}>
          <CoverCount cover={cover} />
        </View>
      ))}
    </DayColumn>
  );
}

function ShiftCoverRows({ rows, onGapsPress }) {
  const names = rows.map(({ shiftType }) => shiftType.name);
  const height = Math.max(rows.length * ROW_HEIGHT, SIZES.touchTarget);

  function renderColumn({ date }, dayIndex) {
    const covers = rows.map(({ cells }) => cells[dayIndex]);
    const gaps = covers.filter(({ gapCount }) => gapCount > 0);
    const onPress = onGapsPress && gaps.length > 0 ? () => onGapsPress(gaps) : undefined;
    return <CoverColumn key={date} names={names} covers={covers} onPress={onPress} />;
  }

  return (
    <View style={[gridStyles.row, { height }]}>
      <View aria-hidden style={gridStyles.nameColumn}>
        {rows.map(({ shiftType }) => (
          <View key={shiftType.id} style={styles.cell}>
            <ToneText {...GRID_TEXT_PROPS} variant="labelSmall" style={styles.text}>
              {shiftType.name}
            </ToneText>
          </View>
        ))}
      </View>
      {rows[0].cells.map(renderColumn)}
    </View>
  );
}

function SummaryRow({ rows, isExpanded, onToggle }) {
  const { t } = useTranslation();
  return (
    <View style={[gridStyles.row, styles.summaryRow]}>
      <Touchable
        aria-label={t('roster.cover.byShift')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[gridStyles.nameColumn, styles.toggle]}
      >
        <ToneText {...GRID_TEXT_PROPS} variant="labelMedium" tone="primary">
          {t('roster.cover.title')}
        </ToneText>
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-up'}
          size={SIZES.iconSmall}
          tone="primary"
        />
      </Touchable>
      {summarizeCover(rows).map((cover) => (
        <CoverColumn
          key={cover.date}
          names={[t('roster.cover.allShifts')]}
          covers={[cover]}
          onPress={onToggle}
        />
      ))}
    </View>
  );
}

/** Assigned against required, under the grid. `rows` comes from `buildCoverRows`. */
export const CoverRows = memoByValue(function CoverRows({ rows, onGapsPress }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = rows.length > MAXIMUM_UNCOLLAPSED_ROWS;
  if (rows.length === 0) return null;

  return (
    <View style={[styles.container, { borderColor: colors.outlineVariant }]}>
      {isCollapsible && (
        <SummaryRow
          rows={rows}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(!isCollapsible || isExpanded) && (
        <ScrollView alwaysBounceVertical={false}>
          <ShiftCoverRows rows={rows} onGapsPress={onGapsPress} />
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { maxHeight: '45%', borderTopWidth: 1 },
  summaryRow: { height: SIZES.touchTarget },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xxs,
  },
  cell: { flex: 1, justifyContent: 'center' },
  countCell: { alignSelf: 'stretch', alignItems: 'center' },
  count: {
    minWidth: '72%',
    maxWidth: '100%',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    paddingVertical: 1,
  },
  text: { fontWeight: '400' },
  gapText: { fontWeight: '700' },
});
