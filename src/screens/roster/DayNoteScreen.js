import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Note,
  Screen,
  TextField,
  UnsavedChangesDialog,
} from '../../components/common';
import { LIMITS } from '../../constants/limits';
import { useRosterEditor } from '../../hooks/rosterEditor/useRosterEditor';
import { useRoster } from '../../hooks/roster/rosters';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { getDayNote } from '../../scheduling/roster/dayNotes';
import { deleteEditRecord } from '../../services/rosterEdits/editRecords';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { formatDate } from '../../utils/format/formatDates';
import { countCharacters } from '../../utils/formRules';

/** `failedEdit` is the record of a refused note, whose text the form starts with. */
function DayNoteForm({ rosterQuery, date, failedEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitEdit } = useRosterEditor(rosterQuery.data.id);
  const [expectedText, setExpectedText] = useState(getDayNote(rosterQuery.data, date));
  const [failedChange] = failedEdit?.edit.noteChanges ?? [];
  const [isStale, setIsStale] = useState(
    (failedChange?.expectedText ?? expectedText) !== expectedText,
  );
  const [isSaving, setIsSaving] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { text: failedChange?.text ?? expectedText },
  });
  const hasUnsavedText = formState.isDirty || (isStale && !failedEdit);
  const guard = useUnsavedChangesGuard(hasUnsavedText && !isSaving);
  const length = countCharacters(useWatch({ control, name: 'text' }));
  const maximum = LIMITS.dayNoteLength;
  const validate = (text) =>
    countCharacters(text) <= maximum || t('common.validation.tooLong', { maximum });

  async function showOtherNote() {
    const { data: roster } = await rosterQuery.refetch();
    setExpectedText(getDayNote(roster, date));
    setIsStale(true);
    setIsSaving(false);
  }

  async function saveNote(text) {
    let keepsForm = false;
    function handleError({ code }) {
      keepsForm = code === 'stale_day_note' && navigation.isFocused();
      return keepsForm;
    }

    setIsSaving(true);
    if (failedEdit) deleteEditRecord(failedEdit);
    const noteChanges = text === expectedText ? [] : [{ date, expectedText, text }];
    await submitEdit([], { noteChanges, onError: handleError });
    if (keepsForm) await showOtherNote();
    else if (navigation.isFocused()) guard.leaveScreen();
  }

  const handleSave = handleSubmit(({ text }) => saveNote(text.trim()));
  // It is away from the footer, so that a second tap on Save cannot replace the other note.
  const replaceButton = isStale && expectedText !== '' && (
    <Button compact requiresConnection loading={isSaving} onPress={handleSave}>
      {t('roster.note.replace')}
    </Button>
  );

  return (
    <Screen
      title={formatDate(date)}
      footer={
        !replaceButton && (
          <ButtonRow>
            {expectedText !== '' && (
              <Button
                mode="outlined"
                destructive
                requiresConnection
                disabled={isSaving}
                onPress={() => saveNote('')}
              >
                {t('roster.note.remove')}
              </Button>
            )}
            <Button requiresConnection loading={isSaving} onPress={handleSave}>
              {t('common.save')}
            </Button>
          </ButtonRow>
        )
      }
    >
      {isStale && (
        <Note
          tone="warning"
          title={t(expectedText ? 'roster.note.changedByOther' : 'roster.note.removedByOther')}
          message={expectedText}
          action={replaceButton}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="text"
          rules={{ validate }}
          label={t('roster.note.label')}
          placeholder={t('roster.note.placeholder')}
          hint={t('roster.note.length', { length, maximum })}
          autoFocus
          multiline
          inputStyle={styles.input}
        />
      </Card>
      <Note message={t('roster.note.visibility')} />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

export function DayNoteScreen({ route }) {
  const { rosterId, date, failedEditId } = route.params;
  const rosterQuery = useRoster(rosterId);
  const failedEdit = useRosterEditStore(({ failedEdits }) =>
    failedEdits.find(({ id }) => id === failedEditId),
  );
  if (!rosterQuery.data) return <Screen title={formatDate(date)} queries={[rosterQuery]} />;
  return <DayNoteForm rosterQuery={rosterQuery} date={date} failedEdit={failedEdit} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 120 },
});
