import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { BreakField } from '../../components/shiftForm/BreakField';
import { DurationSummary } from '../../components/shiftForm/DurationSummary';
import { LabelField } from '../../components/shiftForm/LabelField';
import { SplitShiftCard } from '../../components/shiftForm/SplitShiftCard';
import { TimeRangeFields } from '../../components/shiftForm/TimeRangeFields';
import { SPACING } from '../../constants/theme';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import {
  useCreateShiftType,
  useShiftTypes,
  useUpdateShiftType,
} from '../../hooks/setup/shiftTypes';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { DAYS_PER_WEEK } from '../../utils/time/dates';
import { toTimes, toTimeValues } from '../../scheduling/shifts/shiftForm';
import { listActiveShiftTypes, suggestCategory } from '../../scheduling/shifts/shifts';

/** A change to one of these is an edit of the rosters that use the shift type. */
const ROSTER_FIELDS = ['name', 'start', 'end', 'breakMinutes', 'isSplit', 'breakStart', 'breakEnd'];

function getNewValues(colours, shiftTypes) {
  const usedColours = new Set(listActiveShiftTypes(shiftTypes).map(({ colour }) => colour));
  return {
    name: '',
    label: null,
    ...toTimeValues({ start: '09:00', end: '17:00', breakMinutes: 0 }),
    category: null,
    colour: colours.find((colour) => !usedColours.has(colour)) ?? colours[0],
    unpopular: false,
    requiredCounts: { ...Array(DAYS_PER_WEEK).fill(0) },
  };
}

function toValues(shiftType) {
  const { name, label, start, end, category, colour, unpopular, requiredCounts } = shiftType;
  return {
    name,
    label,
    ...toTimeValues(shiftType),
    category: category === suggestCategory({ start, end }) ? null : category,
    colour,
    unpopular,
    requiredCounts: { ...requiredCounts },
  };
}

function toFields(values) {
  const { isSplit, breakEnd, label, ...fields } = values;
  return {
    ...fields,
    ...toTimes(values),
    ...(label && { label: label.trim() }),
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
  const values = useWatch({ control });
  const otherShiftTypes = listActiveShiftTypes(shiftTypes).filter(({ id }) => id !== shiftTypeId);
  const editsRosters = shiftType && ROSTER_FIELDS.some((name) => dirtyFields[name]);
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
        <View style={styles.names}>
          <View style={styles.name}>
            <NameField control={control} />
          </View>
          <View style={styles.label}>
            <LabelField
              control={control}
              storedLabel={shiftType?.label}
              otherShiftTypes={otherShiftTypes}
            />
          </View>
        </View>
        <TimeRangeFields control={control} />
        {!values.isSplit && <BreakField control={control} />}
        <DurationSummary times={toTimes(values)} />
      </Card>
      <SplitShiftCard form={form} />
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

const styles = StyleSheet.create({
  names: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 5 },
  label: { flex: 2 },
});
