import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isAutoFillMember } from '../../scheduling/autoFill/profiles';
import { getWeeklyDemand, isDemandLow } from '../../scheduling/setup/requiredCounts';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Button, Note } from '../common';

/** Appears when the cover is too small for the team, as a ready-made set can be. */
export function LowDemandNote({ context }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const demand = getWeeklyDemand(listActiveShiftTypes(context.shiftTypes));
  const members = context.members.filter(isAutoFillMember);
  if (!isDemandLow(demand, members)) return null;

  return (
    <Note
      icon={null}
      message={t('autoFill.lowDemand.message', {
        hours: formatMinutesAsHours(demand.minutes),
        count: members.length,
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
