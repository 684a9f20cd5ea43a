import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { formatRoundedMoney } from '../../utils/format/formatMoney';
import { GradientCard } from '../common';
import { formatTotalHours, listLeaveTexts } from './timesheetText';

function Figure({ label, value, style }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={style}>
      <Text variant="bodyMedium">{label}</Text>
      <Text variant="headlineMedium">{value}</Text>
    </View>
  );
}

/** The team's totals on the gradient. */
export function TimesheetSummary({ timesheet }) {
  const { t } = useTranslation();
  const { paidMinutes, hasBreaks, hasRates, cost, currency } = timesheet;
  const details = [...listLeaveTexts(timesheet), ...(hasBreaks ? [t('timesheet.breaks')] : [])];

  return (
    <GradientCard>
      <View style={styles.figures}>
        <Figure label={t('timesheet.hours')} value={formatTotalHours(paidMinutes)} />
        {hasRates && (
          <Figure
            label={t('timesheet.cost')}
            value={formatRoundedMoney(cost, currency)}
            style={styles.cost}
          />
        )}
      </View>
      {details.length > 0 && (
        <>
          <Divider bold />
          <Text variant="bodyMedium">{details.join(' · ')}</Text>
        </>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  cost: { flexGrow: 1, alignItems: 'flex-end' },
});
