import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { listRosterViews } from '../../scheduling/roster/rosterViews';
import { Icon, ToneText, Touchable } from '../common';
import { GRID_TEXT_PROPS } from './gridLayout';

const ICONS_BY_VIEW = {
  day: 'view-agenda-outline',
  week: 'view-week-outline',
  month: 'calendar-month',
};
const ICON_SIZE = 18;
const TRACK_INSET = 7;
/** The mean width of a segment with its word, at the default text size. */
const LABELED_SEGMENT_WIDTH = 51;

/** Day, Week and Month. It shows icons where the words would not fit `availableWidth`. */
export const ViewSwitch = memo(function ViewSwitch({
  view,
  weekCount,
  availableWidth = Infinity,
  onViewChange,
  style,
}) {
  const { t } = useTranslation();
  const { colors, dark, shadows } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);
  const views = listRosterViews(weekCount);
  const showsIcons = views.length * LABELED_SEGMENT_WIDTH * fontScale > availableWidth;
  const selectedStyle = {
    backgroundColor: dark ? colors.primaryContainer : colors.surface,
    boxShadow: shadows.card,
  };

  function renderSegment(value) {
    const label = t(`rosterViews.view.${value}`);
    const tone = value === view ? 'primary' : 'muted';
    return (
      <Touchable
        key={value}
        role="radio"
        aria-label={label}
        aria-checked={value === view}
        onPress={() => onViewChange(value)}
        style={styles.segment}
      >
        <View style={[styles.thumb, value === view && selectedStyle]}>
          {showsIcons ? (
            <Icon name={ICONS_BY_VIEW[value]} size={ICON_SIZE} tone={tone} />
          ) : (
            <ToneText {...GRID_TEXT_PROPS} variant="labelMedium" tone={tone}>
              {label}
            </ToneText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('rosterViews.view.label')} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]} />
      {views.map(renderSegment)}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', height: SIZES.touchTarget, paddingHorizontal: SPACING.xxs },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    opacity: 0.7,
  },
  segment: { flexGrow: 1, minWidth: SIZES.touchTarget, paddingVertical: TRACK_INSET + SPACING.xxs },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 1,
    borderRadius: RADIUS.pill,
  },
});
