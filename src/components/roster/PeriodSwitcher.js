import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { listRosterDates } from '../../scheduling/roster/rosterPeriods';
import { formatDateRange } from '../../utils/format/formatDates';
import { resolveLocalTime } from '../../utils/time/timeZones';
import { FittedText, Icon, IconButton, ToneText, Touchable } from '../common';

const MENU_ICON_SIZE = 20;

/**
 * Names the week on screen and steps through weeks, or through rosters when `view` is `month`.
 * `week` is the result of `useRosterWeek`. `detail` extends the second line. With `onAddRoster`, the
 * last period offers the next roster instead of a disabled arrow.
 */
export function PeriodSwitcher({ week, view, detail, onLabelPress, onAddRoster }) {
  const { t } = useTranslation();
  const { roster, weekIndex } = week;
  const isMonth = view === 'month';
  const dates = isMonth ? listRosterDates(roster) : week.dates;
  const { onPrevious, onNext } = week.getStepHandlers(isMonth ? 'month' : 'week');
  const range = formatDateRange(dates[0], dates.at(-1));
  const position = t(isMonth ? 'roster.list.weeks' : 'roster.period.position', {
    number: weekIndex + 1,
    count: roster.weeks,
  });
  const team = useSelectedTeam();
  // A snapshot keeps the zone that it was published in.
  const timeZone = roster.timeZone ?? team.timeZone;
  const timeZoneHint = useTimeZoneHint(timeZone, [
    resolveLocalTime(dates[0], '00:00', timeZone),
    resolveLocalTime(dates.at(-1), '23:59', timeZone),
  ]);
  const LabelContainer = onLabelPress ? Touchable : View;

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t('roster.period.previous', { context: view })}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <LabelContainer
        aria-label={
          onLabelPress &&
          t('roster.period.chooseRoster', {
            range,
            position: [position, detail].filter(Boolean).join(', '),
          })
        }
        onPress={onLabelPress}
        style={styles.label}
      >
        <View style={[styles.range, onLabelPress && styles.rangeWithIcon]}>
          <FittedText variant="titleMedium" tone="neutral" style={styles.rangeText}>
            {range}
          </FittedText>
          {onLabelPress && <Icon name="menu-down" size={MENU_ICON_SIZE} tone="neutral" />}
        </View>
        <ToneText numberOfLines={1}>
          {[position, timeZoneHint, detail].filter(Boolean).join(' · ')}
        </ToneText>
      </LabelContainer>
      {onAddRoster && !onNext ? (
        <IconButton
          icon="calendar-plus"
          label={t('roster.period.addRoster')}
          requiresConnection
          onPress={onAddRoster}
        />
      ) : (
        <IconButton
          icon="chevron-right"
          label={t('roster.period.next', { context: view })}
          disabled={!onNext}
          onPress={onNext}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  label: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  range: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  rangeWithIcon: { gap: SPACING.xxs, paddingLeft: SPACING.sm },
  rangeText: { flexShrink: 1 },
});
