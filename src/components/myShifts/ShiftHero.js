import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { useShiftText } from '../../hooks/myShifts/useShiftText';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { describeBreak } from '../../utils/format/formatShifts';
import { GradientCard, Icon, Pill, SHIFT_CATEGORY_ICONS } from '../common';

function DetailLine({ icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={SIZES.iconSmall} color={colors.onHero} />
      <Text variant="bodyMedium" numberOfLines={2} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

/** One of the user's shifts on the gradient, above `details`: a list of `{ icon, text }`, or false. */
export function ShiftHero({ shift, isNext, details }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeStatus, describeTimes } = useShiftText();
  const { timeZone, startsAt, endsAt } = shift;
  const timeZoneHint = useTimeZoneHint(timeZone, [startsAt, endsAt]);
  const { name, category } = shift.shiftType;
  const breakText = describeBreak(shift);

  return (
    <GradientCard>
      <View style={styles.heading}>
        <View style={styles.row}>
          <View style={[styles.fill, styles.heading]}>
            <Text variant="bodyMedium">{describeStatus(shift, isNext)}</Text>
            <View style={styles.nameLine}>
              <Text
                variant="headlineMedium"
                numberOfLines={isNext ? 2 : undefined}
                style={styles.name}
              >
                {name}
              </Text>
              {shift.change && <Pill tone="primary" label={t('myShifts.changed')} />}
            </View>
          </View>
          <Icon
            name={SHIFT_CATEGORY_ICONS[category]}
            size={SIZES.iconLarge}
            color={colors.onHero}
          />
        </View>
        <View style={styles.times}>
          <Text variant="titleMedium">{describeTimes(shift)}</Text>
          {breakText !== '' && <Text variant="bodyMedium">{breakText}</Text>}
        </View>
      </View>
      <Divider bold />
      <View style={styles.details}>
        {timeZoneHint && <DetailLine icon="earth" text={timeZoneHint} />}
        {details.filter(Boolean).map((detail) => (
          <DetailLine key={detail.icon} {...detail} />
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  heading: { gap: SPACING.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  details: { gap: SPACING.xs },
});
