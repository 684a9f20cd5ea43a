import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getHoursFlag, HOURS_FLAGS } from '../../scheduling/fairnessRules';
import { getWeeklyDemand, sumWeeklyTargetMinutes } from '../../scheduling/requiredCounts';
import { listActiveShiftTypes } from '../../scheduling/shifts';
import { formatMinutesAsHours } from '../../utils/formatHours';
import { Button, Note } from '../common';

/** Appears when members are under target because full cover takes too few hours to share out. */
export function LowDemandNote({ preview: { context, flags } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const demandMinutes = getWeeklyDemand(listActiveShiftTypes(context.shiftTypes)).minutes;
  const targetMinutes = sumWeeklyTargetMinutes(context.members);
  const isDemandLow = getHoursFlag(demandMinutes, targetMinutes) === HOURS_FLAGS.under;
  if (!isDemandLow || !flags.some(({ row }) => row.hoursFlag === HOURS_FLAGS.under)) return null;

  return (
    <Note
      icon={null}
      message={t('autoFill.lowDemand.message', {
        hours: formatMinutesAsHours(demandMinutes),
        targetHours: formatMinutesAsHours(targetMinutes),
      })}
      action={
        <Button
          compact
          mode="text"
          accessibilityLabel={t('autoFill.lowDemand.actionLabel')}
          onPress={() => navigation.navigate('CoverEditor')}
        >
          {t('autoFill.lowDemand.action')}
        </Button>
      }
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
