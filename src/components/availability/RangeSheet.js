import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import {
  useCreateWeeklyRanges,
  useUpdateAvailability,
} from '../../hooks/availability/availability';
import { isWholeDay, WHOLE_DAY } from '../../utils/format/formatAvailability';
import { formatWeekday } from '../../utils/format/formatDates';
import { Button, SwitchRow, TimeField, WeekdaysField } from '../common';
import { FormSheet } from './FormSheet';
import { SegmentedField } from './SegmentedField';

const KINDS = ['unavailable', 'preferred'];
const NEW_RANGE = { kind: 'unavailable', ...WHOLE_DAY };
const DEFAULT_TIMES = { from: '09:00', to: '17:00' };

function getDefaultValues(range, weekday) {
  const { from, to } = isWholeDay(range) ? DEFAULT_TIMES : range;
  return { kind: range.kind, isAllDay: isWholeDay(range), from, to, weekdays: [weekday] };
}

/** Edits `range`, or without one adds a range to `weekday` and any other days that are chosen. */
export function RangeSheet({ membershipId, weekday, range, onDismiss }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(range ?? NEW_RANGE, weekday),
  });
  const { kind, isAllDay, from, to, weekdays } = useWatch({ control });
  const createRanges = useCreateWeeklyRanges();
  const updateRange = useUpdateAvailability();
  const endsNextDay = to <= from && to !== WHOLE_DAY.to;

  const handleSave = handleSubmit(() => {
    const fields = { kind, ...(isAllDay ? WHOLE_DAY : { from, to }) };
    const options = { onSuccess: onDismiss };
    if (range) updateRange.mutate({ id: range.id, ...fields }, options);
    else createRanges.mutate({ membershipId, weekdays, ...fields }, options);
  });

  return (
    <FormSheet
      title={
        weekdays.length === 1
          ? t('availability.everyWeekday', { day: formatWeekday(weekdays[0]) })
          : t('availability.everyWeek')
      }
      subtitle={t(`availability.kindHints.${kind}`)}
      hasChanges={formState.isDirty}
      onDismiss={onDismiss}
      footer={
        <Button
          requiresConnection
          loading={createRanges.isPending || updateRange.isPending}
          onPress={handleSave}
        >
          {t('common.save')}
        </Button>
      }
    >
      <SegmentedField
        control={control}
        name="kind"
        label={t('common.tabs.availability')}
        values={KINDS}
        getLabel={(value) => t(`availability.kinds.${value}`)}
      />
      <Controller
        control={control}
        name="isAllDay"
        render={({ field }) => (
          <SwitchRow
            title={t('availability.allDay')}
            value={field.value}
            onValueChange={field.onChange}
            style={styles.switchRow}
          />
        )}
      />
      {!isAllDay && (
        <View style={styles.times}>
          <TimeField
            control={control}
            name="from"
            label={t('availability.from')}
            style={styles.time}
          />
          <TimeField
            control={control}
            name="to"
            label={t('availability.to')}
            hint={endsNextDay && t('availability.nextDay')}
            style={styles.time}
          />
        </View>
      )}
      {!range && (
        <WeekdaysField
          control={control}
          name="weekdays"
          label={t('availability.days')}
          rules={{ required: t('availability.daysRequired') }}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
  times: { flexDirection: 'row', gap: SPACING.md },
  time: { flex: 1 },
});
