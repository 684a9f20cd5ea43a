import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayNote } from '../../scheduling/publishedShifts';
import { Button, ButtonRow } from '../common';

export function DayActions({ context, date, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster, assignments } = context;
  const buttonProps = { compact: true, mode: 'contained-tonal', requiresConnection: true };

  return (
    <ButtonRow>
      <Button
        {...buttonProps}
        icon="note-edit-outline"
        onPress={() => navigation.navigate('DayNote', { rosterId: roster.id, date })}
      >
        {t(getDayNote(roster, date) ? 'roster.note.edit' : 'roster.note.add')}
      </Button>
      <Button
        {...buttonProps}
        icon="eraser"
        disabled={!assignments.some((assignment) => assignment.date === date)}
        onPress={onClear}
      >
        {t('roster.clear.day')}
      </Button>
    </ButtonRow>
  );
}
