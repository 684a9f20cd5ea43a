import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DateField,
  Note,
  Screen,
  UnsavedChangesDialog,
} from '../../components/common';
import { AutoScrollView } from '../../components/setup/patterns/AutoScrollView';
import { CycleCard } from '../../components/setup/patterns/CycleCard';
import { DayPalette } from '../../components/setup/patterns/DayPalette';
import { DeleteButton } from '../../components/setup/DeleteButton';
import { NameField } from '../../components/setup/NameField';
import { ShiftTypesRequired } from '../../components/setup/ShiftTypesRequired';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useCycleEditor } from '../../hooks/setup/useCycleEditor';
import { useMembers } from '../../hooks/staff/members';
import {
  useCreatePattern,
  useDeletePattern,
  usePatterns,
  useUpdatePattern,
} from '../../hooks/setup/patterns';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { listPatternMembers } from '../../scheduling/setup/patternUsage';
import { suggestStartDate } from '../../scheduling/roster/rosterPeriods';
import { showToast } from '../../services/toast';

function DeletePatternButton({ pattern, members, onDeleted }) {
  const { t } = useTranslation();
  const deletePattern = useDeletePattern();
  const count = listPatternMembers(members, pattern.id).length;
  return (
    <DeleteButton
      label={t('setup.patternEditor.delete')}
      record={pattern}
      message={t('setup.patternEditor.deleteMessage', { count })}
      mutation={deletePattern}
      onDeleted={onDeleted}
    />
  );
}

function PatternForm({ title, pattern, isNew, template, shiftTypes, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextMonday = suggestStartDate([], useTeamToday());
  const { form, isSaving, saveRecord } = useRecordForm({
    record: pattern,
    defaultValues: { name: '', cycle: [], anchorDate: nextMonday, ...template },
    toValues: ({ name, cycle, anchorDate }) => ({ name, cycle, anchorDate }),
    toFields: (values) => ({ ...values, name: values.name.trim() }),
    createMutation: useCreatePattern(),
    updateMutation: useUpdatePattern(),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const currentAnchorDate = useWatch({ control, name: 'anchorDate' });
  const { field, fieldState } = useController({
    control,
    name: 'cycle',
    rules: { validate: (days) => days.some(Boolean) || t('setup.patternEditor.shiftRequired') },
  });
  const editor = useCycleEditor(field.value, field.onChange);
  const selectedDayRef = useRef(null);

  function handleCreated() {
    showToast({ type: 'success', message: t('setup.patternEditor.created') });
    guard.allowLeaving();
    // The list of ready-made patterns closes together with the editor that it opened.
    navigation.pop(template ? 2 : 1);
  }

  const handleSave = () => saveRecord({ onSuccess: isNew ? handleCreated : guard.leaveScreen });

  return (
    <Screen
      title={title}
      scrollable={false}
      actions={
        pattern && (
          <DeletePatternButton pattern={pattern} members={members} onDeleted={guard.leaveScreen} />
        )
      }
      footer={
        <>
          <DayPalette editor={editor} shiftTypes={shiftTypes} anchorDate={currentAnchorDate} />
          <Button requiresConnection loading={isSaving} onPress={handleSave}>
            {t('setup.patternEditor.save')}
          </Button>
        </>
      }
    >
      <AutoScrollView targetRef={selectedDayRef} targetKey={editor.selectedIndex}>
        <Card>
          <NameField control={control} />
          <DateField
            control={control}
            name="anchorDate"
            label={t('setup.patternEditor.anchorDate')}
          />
        </Card>
        <CycleCard
          editor={editor}
          shiftTypes={shiftTypes}
          error={fieldState.error}
          selectedDayRef={selectedDayRef}
        />
        {isNew && !template && <Note message={t('setup.patternEditor.instructions')} />}
        {pattern && isDirty && <Note message={t('setup.patternEditor.editNote')} />}
      </AutoScrollView>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/**
 * Edits the pattern `patternId`. Without that route parameter it creates one, starting from the
 * parameter `template`, a `{ name, cycle }`, if there is one.
 */
export function PatternEditorScreen({ route }) {
  const { t } = useTranslation();
  const { patternId, template } = route.params ?? {};
  const patternsQuery = usePatterns();
  const membersQuery = useMembers();
  const title = patternId ? t('setup.patternEditor.editTitle') : t('setup.patternEditor.newTitle');

  return (
    <ShiftTypesRequired
      title={title}
      message={t('setup.noShiftTypes.pattern')}
      queries={[patternsQuery, membersQuery]}
    >
      {(shiftTypes) => (
        <PatternForm
          title={title}
          pattern={patternsQuery.data.find(({ id }) => id === patternId)}
          isNew={!patternId}
          template={template}
          shiftTypes={shiftTypes}
          members={membersQuery.data}
        />
      )}
    </ShiftTypesRequired>
  );
}
