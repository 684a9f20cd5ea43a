import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { ListCardItem, ListRow, Pill, ShiftIcon } from '../../common';
import { CoverPill } from '../CoverPill';

/** The top of a shift's card in the day view of `date`. */
export function DayShiftHeader({
  section: { shift, cover, entries },
  date,
  skillsById,
  onGapPress,
}) {
  const { t } = useTranslation();
  const times = useTimeFormat().formatShiftRange(shift);
  const onNowCount = entries.filter(({ isOnNow }) => isOnNow).length;
  const onNowKey =
    onNowCount === entries.length ? 'rosterViews.day.onNow' : 'rosterViews.day.someOnNow';
  const hasGap = cover?.gapCount > 0;

  return (
    <View style={styles.header}>
      <ListCardItem index={0} count={entries.length + 1}>
        <ListRow
          leading={<ShiftIcon shiftType={shift.shiftType} />}
          title={shift.shiftType.name}
          subtitle={shift.date < date ? t('rosterViews.day.sinceYesterday', { times }) : times}
          trailing={
            <View style={styles.pills}>
              {onNowCount > 0 && <Pill tone="success" label={t(onNowKey, { onNowCount })} />}
              {hasGap && <CoverPill cover={cover} skillsById={skillsById} />}
            </View>
          }
          onPress={onGapPress && hasGap ? () => onGapPress(cover) : undefined}
          style={styles.row}
        />
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  row: { minHeight: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  pills: { maxWidth: '45%', alignItems: 'flex-end', gap: SPACING.xs },
});
