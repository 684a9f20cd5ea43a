import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import {
  useCreateAvailability,
  useDeleteAvailability,
} from '../../hooks/availability/availability';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { showToast } from '../../services/toast';
import { formatRangeDates, isWholeDay } from '../../utils/format/formatAvailability';
import { formatWeekday } from '../../utils/format/formatDates';
import { Button, ButtonRow, IconButton, ListRow, Sheet } from '../common';
import { APPEARANCE_BY_KIND } from './kindAppearances';

function RangeRow({ range, onEdit }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormat();
  const createRange = useCreateAvailability();
  const deleteRange = useDeleteAvailability();
  const isDisabled = deleteRange.isPending || range.isDeleted;
  const { icon, tone } = APPEARANCE_BY_KIND[range.kind];
  const kind = t(`availability.kinds.${range.kind}`);
  const details = [kind, formatRangeDates(range, useTeamToday())].filter(Boolean).join(' · ');
  const times = isWholeDay(range)
    ? t('availability.allDay')
    : formatTimeRange(range.from, range.to);

  function offerUndo() {
    showToast({
      type: 'info',
      message: t('availability.rangeRemoved'),
      actionLabel: t('availability.undo'),
      onAction: () => createRange.mutate(range),
    });
  }

  return (
    <ListRow
      icon={icon}
      iconTone={range.isDeleted ? 'muted' : tone}
      title={times}
      subtitle={range.isDeleted ? t('availability.removed') : details}
      style={styles.row}
      trailing={
        <View style={styles.actions}>
          <IconButton
            requiresConnection
            icon="pencil-outline"
            label={t('availability.editRange', { kind, times })}
            disabled={isDisabled}
            onPress={onEdit}
          />
          <IconButton
            requiresConnection
            icon="trash-can-outline"
            label={t('availability.removeRange', { kind, times })}
            disabled={isDisabled}
            onPress={() => deleteRange.mutate(range.id, { onSuccess: offerUndo })}
          />
        </View>
      }
    />
  );
}

/** Lists the `ranges` of one weekday. */
export function WeekdaySheet({ weekday, ranges, onAdd, onEdit, onDismiss }) {
  const { t } = useTranslation();
  const retainedRanges = useRetainedItems(ranges);
  return (
    <Sheet
      title={t('availability.everyWeekday', { day: formatWeekday(weekday) })}
      subtitle={ranges.length === 0 && t('availability.availableAllDay')}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button requiresConnection mode="outlined" icon="plus" onPress={onAdd}>
            {t('availability.addRange')}
          </Button>
          <Button onPress={onDismiss}>{t('common.done')}</Button>
        </ButtonRow>
      }
    >
      <View>
        {retainedRanges.map((range) => (
          <RangeRow key={range.id} range={range} onEdit={() => onEdit(range)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  actions: { flexDirection: 'row' },
});
