import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import {
  Button,
  Card,
  ListCard,
  Note,
  Screen,
  SectionHeader,
  SwitchRow,
  ToneText,
  UnsavedChangesDialog,
} from '../../components/common';
import { CategoryField } from '../../components/setup/CategoryField';
import { ColourField } from '../../components/setup/ColourField';
import { DeleteShiftTypeButton } from '../../components/setup/DeleteShiftTypeButton';
import { NameField } from '../../components/setup/NameField';
import { RequiredCountsField } from '../../components/setup/RequiredCountsField';
import { ShiftTimesFields } from '../../components/setup/ShiftTimesFields';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import {
  useCreateShiftType,
  useShiftTypes,
  useUpdateShiftType,
} from '../../hooks/setup/shiftTypes';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { listActiveShiftTypes, suggestCategory } from '../../scheduling/shifts/shifts';

function getNewValues(colours, shiftTypes) {
  const usedColours = new Set(listActiveShiftTypes(shiftTypes).map(({ colour }) => colour));
  return {
    name: '',
    start: '09:00',
    end: '17:00',
    category: null,
    colour: colours.find((colour) => !usedColours.has(colour)) ?? colours[0],
    unpopular: false,
    requiredCounts: { ...Array(DAYS_PER_WEEK).fill(0) },
  };
}

function toValues({ name, start, end, category, colour, unpopular, requiredCounts }) {
  return {
    name,
    start,
    end,
    category: category === suggestCategory({ start, end }) ? null : category,
    colour,
    unpopular,
    requiredCounts: { ...requiredCounts },
  };
}

function toFields(values) {
  return {
    ...values,
    name: values.name.trim(),
    category: values.category ?? suggestCategory(values),
    requiredCounts: Object.values(values.requiredCounts),
  };
}

function ShiftTypeForm({ title, shiftTypeId, shiftTypes }) {
  const { t } = useTranslation();
  const { shiftColors } = useTheme();
  const shiftType = shiftTypes.find(({ id }) => id === shiftTypeId);
  const { form, isSaving, saveRecord } = useRecordForm({
    mode: 'onChange',
    record: shiftType,
    defaultValues: getNewValues(Object.keys(shiftColors), shiftTypes),
    toValues,
    toFields,
    createMutation: useCreateShiftType(),
    updateMutation: useUpdateShiftType(),
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { field: unpopularField } = useController({ control, name: 'unpopular' });
  const guard = useUnsavedChangesGuard(isDirty);
  const editsRosters = shiftType && (dirtyFields.name || dirtyFields.start || dirtyFields.end);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={title}
      actions={
        shiftType && <DeleteShiftTypeButton shiftType={shiftType} onDeleted={guard.leaveScreen} />
      }
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('setup.shiftTypeEditor.save')}
        </Button>
      }
    >
      <Card>
        <NameField control={control} />
        <ShiftTimesFields control={control} />
      </Card>
      {editsRosters && <Note message={t('setup.shiftTypeEditor.draftWarning')} />}
      <Card>
        <CategoryField control={control} />
        <ColourField control={control} />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('setup.shiftTypes.unpopular')}
          subtitle={t('setup.shiftTypeEditor.unpopularHint')}
          value={unpopularField.value}
          onValueChange={unpopularField.onChange}
        />
      </ListCard>
      <SectionHeader title={t('setup.cover.title')} />
      <Card>
        <ToneText>{t('setup.cover.hint')}</ToneText>
        <RequiredCountsField control={control} name="requiredCounts" />
      </Card>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Edits the shift type `shiftTypeId`, or creates one when the route has no such parameter. */
export function ShiftTypeEditorScreen({ route }) {
  const { t } = useTranslation();
  const shiftTypeId = route.params?.shiftTypeId;
  const shiftTypesQuery = useShiftTypes();
  const title = shiftTypeId
    ? t('setup.shiftTypeEditor.editTitle')
    : t('setup.shiftTypeEditor.newTitle');

  if (!shiftTypesQuery.data) return <Screen title={title} queries={[shiftTypesQuery]} />;
  return (
    <ShiftTypeForm title={title} shiftTypeId={shiftTypeId} shiftTypes={shiftTypesQuery.data} />
  );
}
