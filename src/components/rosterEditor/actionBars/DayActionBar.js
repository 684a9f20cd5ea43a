import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayNote } from '../../../scheduling/roster/dayNotes';
import { hasAssignments } from '../../../scheduling/roster/rosterContext';
import { ActionBar, ActionButton } from './ActionBar';

export function DayActionBar({ context, date, onOpenOverlay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster } = context;
  const dates = [date];

  return (
    <ActionBar rosterId={roster.id}>
      <ActionButton
        icon="note-edit-outline"
        onPress={() => navigation.navigate('DayNote', { rosterId: roster.id, date })}
      >
        {t(getDayNote(roster, date) ? 'roster.note.edit' : 'roster.note.add')}
      </ActionButton>
      <ActionButton
        icon="eraser"
        disabled={!hasAssignments(context, dates)}
        onPress={() => onOpenOverlay({ kind: 'clear', scope: 'day', dates })}
      >
        {t('roster.clear.day')}
      </ActionButton>
    </ActionBar>
  );
}
