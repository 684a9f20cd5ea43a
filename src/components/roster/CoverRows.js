import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { summarizeCover } from '../../scheduling/weekGrid';
import { formatLongDate } from '../../utils/formatDates';
import { FittedText, Icon, ToneText, Touchable } from '../common';
import { DayColumn } from './DayColumn';
import { GRID_TEXT_PROPS, gridStyles } from './gridLayout';
import { memoByValue } from './memoByValue';

const MAXIMUM_UNCOLLAPSED_ROWS = 3;
const ROW_HEIGHT = 24;

function CoverCell({ name, cover, role, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { date, assignedCount, requiredCount, openCount } = cover;
  const hasGap = openCount > 0;
  const label = t(requiredCount > 0 ? 'roster.cover.cellLabel' : 'roster.cover.assignedLabel', {
    name,
    date: formatLongDate(date),
    assignedCount,
    requiredCount,
  });

  return (
    <DayColumn date={date} label={label} role={role} onPress={onPress}>
      <View style={[styles.count, hasGap && { backgroundColor: colors.errorContainer }]}>
        <FittedText
          variant="labelSmall"
          tone={hasGap ? 'error' : 'muted'}
          style={hasGap ? styles.gapText : styles.text}
        >
          {requiredCount > 0 ? `${assignedCount}/${requiredCount}` : assignedCount}
        </FittedText>
      </View>
    </DayColumn>
  );
}

function ShiftCoverRow({ rows, rowIndex, onGapPress }) {
  const { shiftType, cells } = rows[rowIndex];
  const height = rows.length === 1 ? SIZES.touchTarget : ROW_HEIGHT;

  // `ROW_HEIGHT` is below the minimum touch target, so the cells above and below a gap extend it.
  function getPressProps(dayIndex) {
    const gap = [rowIndex, rowIndex - 1, rowIndex + 1]
      .map((index) => rows[index]?.cells[dayIndex])
      .find((cover) => cover?.openCount > 0);
    if (!gap || !onGapPress) return {};
    return { role: gap === cells[dayIndex] ? 'button' : 'group', onPress: () => onGapPress(gap) };
  }

  return (
    <View style={[gridStyles.row, { height }]}>
      <View aria-hidden style={gridStyles.nameColumn}>
        <ToneText {...GRID_TEXT_PROPS} variant="labelSmall" style={styles.text}>
          {shiftType.name}
        </ToneText>
      </View>
      {cells.map((cover, dayIndex) => (
        <CoverCell
          key={cover.date}
          name={shiftType.name}
          cover={cover}
          {...getPressProps(dayIndex)}
        />
      ))}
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
        <CoverCell
          key={cover.date}
          name={t('roster.cover.allShifts')}
          cover={cover}
          onPress={onToggle}
        />
      ))}
    </View>
  );
}

/** Assigned against required, under the grid. `rows` comes from `buildCoverRows`. */
export const CoverRows = memoByValue(function CoverRows({ rows, onGapPress }) {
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
          {rows.map(({ shiftType }, rowIndex) => (
            <ShiftCoverRow
              key={shiftType.id}
              rows={rows}
              rowIndex={rowIndex}
              onGapPress={onGapPress}
            />
          ))}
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
