import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { findRequiredSkillId, summarizeCover } from '../../../scheduling/roster/weekGrid';
import { indexById } from '../../../utils/collections';
import { formatLongDate } from '../../../utils/format/formatDates';
import { FittedText, Icon, ToneText, Touchable } from '../../common';
import { DayColumn } from './DayColumn';
import { GRID_TEXT_PROPS, gridStyles } from '../gridLayout';
import { memoByValue } from '../memoByValue';

const MAXIMUM_UNCOLLAPSED_ROWS = 3;
const ROW_HEIGHT = 22;

const hasGap = (cover) => cover.gapCount > 0;

/** "1/2", or the skill's name where only someone with that skill can fill the gap. */
function CoverCount({ cover, skillsById }) {
  const { colors } = useTheme();
  const { assignedCount, requiredCount } = cover;
  const isGap = hasGap(cover);
  const skill = skillsById.get(findRequiredSkillId(cover));
  const count = requiredCount > 0 ? `${assignedCount}/${requiredCount}` : assignedCount;
  // A long name is truncated, since shrinking would make it illegible.
  const CountText = skill ? ToneText : FittedText;
  return (
    <View style={[styles.count, isGap && { backgroundColor: colors.errorContainer }]}>
      <CountText
        {...GRID_TEXT_PROPS}
        variant={skill ? 'labelTiny' : 'labelSmall'}
        tone={isGap ? 'error' : 'muted'}
        style={[isGap ? styles.gapText : styles.text, skill && styles.skillName]}
      >
        {skill?.name ?? count}
      </CountText>
    </View>
  );
}

/** One day's counts as one touch target, since `ROW_HEIGHT` is too small for one. */
const CoverColumn = memoByValue(function CoverColumn({ names, covers, skills, onPress }) {
  const { t } = useTranslation();
  const { date } = covers[0];
  const skillsById = indexById(skills);
  const counts = covers.flatMap(({ assignedCount, requiredCount, skillGaps }, rowIndex) => [
    t(requiredCount > 0 ? 'rosterViews.cover.countOfRequired' : 'rosterViews.cover.count', {
      name: names[rowIndex],
      assignedCount,
      requiredCount,
    }),
    ...skillGaps.map(({ skillId, gapCount }) =>
      t('rosterViews.cover.missingSkill', { gapCount, skillName: skillsById.get(skillId)?.name }),
    ),
  ]);
  const label = t('rosterViews.cover.dayLabel', {
    date: formatLongDate(date),
    counts: counts.join(', '),
  });

  return (
    <DayColumn
      date={date}
      label={label}
      onPress={onPress && (() => onPress(covers.filter(hasGap)))}
    >
      {covers.map((cover, rowIndex) => (
        <View key={rowIndex} style={[styles.cell, styles.countCell]}>
          <CoverCount cover={cover} skillsById={skillsById} />
        </View>
      ))}
    </DayColumn>
  );
});

function ShiftCoverRows({ rows, skills, onGapsPress }) {
  const names = rows.map(({ shiftType }) => shiftType.name);
  const height = Math.max(rows.length * ROW_HEIGHT, SIZES.touchTarget);

  function renderColumn({ date }, dayIndex) {
    const covers = rows.map(({ cells }) => cells[dayIndex]);
    const onPress = covers.some(hasGap) ? onGapsPress : undefined;
    return (
      <CoverColumn key={date} names={names} covers={covers} skills={skills} onPress={onPress} />
    );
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

function SummaryRow({ rows, skills, isExpanded, onToggle }) {
  const { t } = useTranslation();
  return (
    <View style={[gridStyles.row, styles.summaryRow]}>
      <Touchable
        aria-label={t('rosterViews.cover.byShift')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[gridStyles.nameColumn, styles.toggle]}
      >
        <ToneText {...GRID_TEXT_PROPS} variant="labelMedium" tone="primary">
          {t('rosterViews.cover.title')}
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
          names={[t('rosterViews.cover.allShifts')]}
          covers={[cover]}
          skills={skills}
          onPress={onToggle}
        />
      ))}
    </View>
  );
}

/** Assigned against required, under the grid. `rows` comes from `buildCoverRows`. */
export const CoverRows = memoByValue(function CoverRows({ rows, skills, onGapsPress }) {
  const { colors } = useTheme();
  const [isExpanded, toggleExpanded] = useReducer((wasExpanded) => !wasExpanded, false);
  const isCollapsible = rows.length > MAXIMUM_UNCOLLAPSED_ROWS;
  if (rows.length === 0) return null;

  return (
    <View style={[styles.container, { borderColor: colors.outlineVariant }]}>
      {isCollapsible && (
        <SummaryRow rows={rows} skills={skills} isExpanded={isExpanded} onToggle={toggleExpanded} />
      )}
      {(!isCollapsible || isExpanded) && (
        <ScrollView alwaysBounceVertical={false}>
          <ShiftCoverRows rows={rows} skills={skills} onGapsPress={onGapsPress} />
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
  skillName: { maxWidth: '100%', paddingHorizontal: SPACING.xxs, paddingVertical: 1 },
});
