import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { formatDuration, formatMinutesAsHours } from '../../utils/format/formatHours';
import { ToneText } from '../common';
import { useChangeAnnouncement } from '../../hooks/ui/useChangeAnnouncement';

function describeOffset(t, shift, usualShift) {
  const startOffset = shift.startMinute - usualShift.startMinute;
  const offset = startOffset || shift.endMinute - usualShift.endMinute;
  if (offset === 0) return t('shift.edit.usualTimes');
  const key = (startOffset ? 'start' : 'end') + (offset > 0 ? 'Later' : 'Earlier');
  return t(`shift.edit.offset.${key}`, { duration: formatDuration(Math.abs(offset)) });
}

/** A bar for each part of `shift`, over a faint one for `usualShift`, and its paid hours. */
export function ShiftTimeline({ shift, usualShift }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().shiftColors[shift.shiftType.colour].fill;
  const firstMinute = Math.min(shift.startMinute, usualShift.startMinute);
  const totalMinutes = Math.max(shift.endMinute, usualShift.endMinute) - firstMinute;
  const offsetText = describeOffset(t, shift, usualShift);
  const paidText = t('shift.times.paid', { hours: formatMinutesAsHours(shift.minutes) });
  useChangeAnnouncement(`${offsetText}, ${paidText}`);

  const getBarStyle = ({ startMinute, endMinute }) => ({
    backgroundColor,
    left: `${((startMinute - firstMinute) / totalMinutes) * 100}%`,
    width: `${((endMinute - startMinute) / totalMinutes) * 100}%`,
  });

  return (
    <View style={styles.timeline}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, styles.usualBar, getBarStyle(usualShift)]} />
        {shift.parts.map((part) => (
          <View key={part.start} style={[styles.bar, getBarStyle(part)]} />
        ))}
      </View>
      <View style={styles.captions}>
        <ToneText style={styles.offset}>{offsetText}</ToneText>
        <Text variant="labelMedium" style={styles.paid}>
          {paidText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.xs, marginTop: SPACING.xs },
  track: { height: SPACING.md },
  bar: { position: 'absolute', height: '100%', borderRadius: SPACING.xs },
  usualBar: { opacity: 0.35 },
  captions: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  offset: { flex: 1 },
  paid: { fontWeight: '700' },
});
