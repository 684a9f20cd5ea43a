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
import { formatDate } from '../../utils/format/formatDates';
import { countCharacters } from '../../utils/formRules';

function DayNoteForm({ roster, date }) {
  const { t } = useTranslation();
  const { submitEdit } = useRosterEditor(roster.id);
  const savedText = getDayNote(roster, date);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { text: savedText },
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const length = countCharacters(useWatch({ control, name: 'text' }));
  const maximum = LIMITS.dayNoteLength;
  const validate = (text) =>
    countCharacters(text) <= maximum || t('common.validation.tooLong', { maximum });

  function saveNote(text) {
    if (text !== savedText) {
      submitEdit([], { noteChanges: [{ date, expectedText: savedText, text }] });
    }
    guard.leaveScreen();
  }

  return (
    <Screen
      title={formatDate(date)}
      footer={
        <ButtonRow>
          {formState.defaultValues.text !== '' && (
            <Button mode="outlined" destructive requiresConnection onPress={() => saveNote('')}>
              {t('roster.note.remove')}
            </Button>
          )}
          <Button requiresConnection onPress={handleSubmit(({ text }) => saveNote(text.trim()))}>
            {t('common.save')}
          </Button>
        </ButtonRow>
      }
    >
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
  const { rosterId, date } = route.params;
  const rosterQuery = useRoster(rosterId);
  if (!rosterQuery.data) return <Screen title={formatDate(date)} queries={[rosterQuery]} />;
  return <DayNoteForm roster={rosterQuery.data} date={date} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 120 },
});
