import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { sumAssignedMinutes } from '../../../scheduling/roster/rosterContext';
import { hasRates } from '../../../scheduling/timesheet/cost';
import { sumBy } from '../../../utils/collections';
import { formatMinutesAsHours } from '../../../utils/format/formatHours';
import { ToneText } from '../../common';
import { WeekCost } from '../../timesheet/WeekCost';
import { GRID_TEXT_PROPS, NAME_INSET } from '../gridLayout';

/** The week's paid hours and their cost. A team without rates has no such line. */
export function WeekTotals({ context, dates }) {
  const { t } = useTranslation();
  if (!hasRates(context.members)) return null;
  const minutes = sumBy(context.members, ({ id }) => sumAssignedMinutes(context, id, dates));
  const textProps = { ...GRID_TEXT_PROPS, variant: 'labelMedium' };

  return (
    <View style={styles.totals}>
      <ToneText {...textProps} style={styles.text}>
        {t('rosterViews.weekHours', { hours: formatMinutesAsHours(minutes) })}
      </ToneText>
      <WeekCost
        {...textProps}
        context={context}
        dates={dates}
        numberOfLines={2}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: NAME_INSET,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
  },
  text: { fontWeight: '400' },
});
