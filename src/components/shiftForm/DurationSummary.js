import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getShiftMinutes, hasValidBreak } from '../../scheduling/shifts/shifts';
import { formatHours, formatNumber } from '../../utils/format/formatHours';
import { isOvernight } from '../../utils/time/clockTimes';
import { Pill } from '../common';
import { useChangeAnnouncement } from '../../hooks/ui/useChangeAnnouncement';

/** The paid hours that `times` come to. */
export function DurationSummary({ times }) {
  const { t } = useTranslation();
  const hours = getShiftMinutes(times) / minutesInHour;
  const label = hasValidBreak(times)
    ? t('shift.times.paid', { hours: formatHours(hours) })
    : t('shift.times.duration', { count: hours, hours: formatNumber(hours) });

  useChangeAnnouncement(hours > 0 && label);
  if (hours === 0) return null;

  return (
    <View style={styles.summary}>
      <Pill tone="primary" icon="timer-outline" label={label} />
      {isOvernight(times) && <Pill icon="weather-night" label={t('shift.times.overnight')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
