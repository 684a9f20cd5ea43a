import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateField,
  ListCard,
  Note,
  Screen,
  SectionHeader,
  SwitchRow,
  TextField,
  UnsavedChangesDialog,
} from '../../components/common';
import { DeleteButton } from '../../components/setup/DeleteButton';
import { ScreenHint } from '../../components/setup/ScreenHint';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { SpecialCountsField } from '../../components/setup/SpecialCountsField';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import {
  useCreateSpecialDate,
  useDeleteSpecialDate,
  useSpecialDates,
  useUpdateSpecialDate,
} from '../../hooks/setup/specialDates';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { getCountsByShiftTypeId, listRequiredCounts } from '../../scheduling/setup/specialDates';
import { formatFullDate } from '../../utils/format/formatDates';
import { getNameRules } from '../../utils/formRules';

const validateOptionalName = (name) => name.trim() === '' || getNameRules().validate(name);

function toValues(specialDate) {
  const { date, name, isPublicHoliday } = specialDate;
  return { date, name, isPublicHoliday, countsByShiftTypeId: getCountsByShiftTypeId(specialDate) };
}

function SpecialDateForm({ title, storedDate, specialDates, shiftTypes }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const deleteSpecialDate = useDeleteSpecialDate();
  const findSpecialDate = (date) => specialDates.find((entry) => entry.date === date);
  const specialDate = findSpecialDate(storedDate);
  const { form, isSaving, saveRecord } = useRecordForm({
    record: specialDate,
    defaultValues: {
      date: storedDate ?? today,
      name: '',
      isPublicHoliday: false,
      countsByShiftTypeId: {},
    },
    toValues,
    toFields: ({ countsByShiftTypeId, ...values }) => ({
      ...values,
      name: values.name.trim(),
      requiredCounts: listRequiredCounts(countsByShiftTypeId, shiftTypes),
    }),
    createMutation: useCreateSpecialDate(),
    updateMutation: useUpdateSpecialDate(storedDate),
  });
  const { control } = form;
  const [date, isPublicHoliday] = useWatch({ control, name: ['date', 'isPublicHoliday'] });
  const wasPublicHoliday = specialDate?.isPublicHoliday ?? false;
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={title}
      actions={
        specialDate && (
          <DeleteButton
            label={t('specialDates.editor.delete')}
            record={{ id: date, name: specialDate.name || formatFullDate(date) }}
            message={t('specialDates.editor.deleteMessage', {
              context: date < today && wasPublicHoliday ? 'pastHoliday' : undefined,
            })}
            mutation={deleteSpecialDate}
            onDeleted={guard.leaveScreen}
          />
        )
      }
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('specialDates.editor.save')}
        </Button>
      }
    >
      {storedDate && <SectionHeader title={formatFullDate(storedDate)} />}
      <Card>
        {!storedDate && (
          <DateField
            control={control}
            name="date"
            label={t('specialDates.editor.date')}
            rules={{
              validate: (value) => !findSpecialDate(value) || t('specialDates.editor.dateInUse'),
            }}
          />
        )}
        <TextField
          control={control}
          name="name"
          label={t('specialDates.editor.name')}
          rules={{ validate: validateOptionalName }}
          autoCapitalize="sentences"
          autoComplete="off"
          returnKeyType="done"
        />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('specialDates.publicHoliday')}
          subtitle={t('specialDates.editor.holidayHint')}
          value={isPublicHoliday}
          onValueChange={(value) => form.setValue('isPublicHoliday', value, { shouldDirty: true })}
        />
      </ListCard>
      {date < today && isPublicHoliday !== wasPublicHoliday && (
        <Note tone="warning" message={t('specialDates.editor.correctsTimesheet')} />
      )}
      <SectionHeader title={t('setup.cover.title')} />
      <SpecialCountsField control={control} date={date} shiftTypes={shiftTypes} />
      <ScreenHint variant="bodySmall">{t('specialDates.editor.note')}</ScreenHint>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Edits the special date `date`. Without that route parameter it creates one. */
export function SpecialDateEditorScreen({ route }) {
  const { t } = useTranslation();
  const { date } = route.params ?? {};
  const specialDatesQuery = useSpecialDates();
  const title = date ? t('specialDates.editor.editTitle') : t('specialDates.editor.newTitle');

  return (
    <ShiftTypesRequired
      title={title}
      message={t('setup.noShiftTypes.cover')}
      queries={[specialDatesQuery]}
    >
      {(shiftTypes) => (
        <SpecialDateForm
          title={title}
          storedDate={date}
          specialDates={specialDatesQuery.data}
          shiftTypes={shiftTypes}
        />
      )}
    </ShiftTypesRequired>
  );
}
