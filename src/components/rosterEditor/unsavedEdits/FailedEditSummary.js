import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../../scheduling/shifts/labels';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { formatDate, formatDateRange } from '../../../utils/format/formatDates';
import { Button, ListRow, Note } from '../../common';

const MAXIMUM_NAMED_CHANGE_COUNT = 2;

/** Returns the note change of an edit that was made in the day note form. */
export function findTypedNote({ noteChanges, expectedVersion }) {
  return expectedVersion === undefined ? noteChanges.find(({ text }) => text !== '') : undefined;
}

/** Returns undefined if the member or the shift type is no longer known. */
function describeChange(t, context, { membershipId, expectedShiftTypeId, shiftTypeId }) {
  const member = context?.membersById.get(membershipId);
  const shiftType = context?.shiftTypesById.get(shiftTypeId ?? expectedShiftTypeId);
  if (!member || !shiftType) return undefined;
  const values = { name: getFirstName(member.displayName), shiftName: shiftType.name };
  return t(shiftTypeId ? 'roster.unsaved.givenShift' : 'roster.unsaved.clearedShift', values);
}

function describeEdit(t, context, { changes, noteChanges, addedLeave, removedLeave }) {
  const namedChanges = changes
    .slice(0, MAXIMUM_NAMED_CHANGE_COUNT)
    .flatMap((change) => describeChange(t, context, change) ?? []);
  const parts = [
    namedChanges.length === changes.length
      ? namedChanges
      : t('roster.unsaved.shifts', { count: changes.length }),
    noteChanges.length > 0 && t('roster.unsaved.notes', { count: noteChanges.length }),
    addedLeave && t('roster.unsaved.addedLeave'),
    removedLeave && t('roster.unsaved.removedLeave'),
  ];
  return parts.flat().filter(Boolean).join(', ');
}

function formatEditDates({ changes, noteChanges, addedLeave, removedLeave }) {
  const dates = [...changes, ...noteChanges].map(({ date }) => date).sort();
  if (dates.length === 0) return formatDate((addedLeave ?? removedLeave).startDate);
  return dates[0] === dates.at(-1) ? formatDate(dates[0]) : formatDateRange(dates[0], dates.at(-1));
}

/** What a refused edit would have done, and why it was refused. `context` may be null. */
export function FailedEditSummary({ context, record: { edit, error }, onEditNote }) {
  const { t } = useTranslation();
  const typedNote = findTypedNote(edit);
  const editButton = context && (
    <Button compact mode="text" onPress={onEditNote}>
      {t('roster.note.edit')}
    </Button>
  );

  return (
    <>
      <ListRow
        icon={edit.changes.length > 0 ? 'calendar-remove-outline' : 'note-remove-outline'}
        title={t('roster.unsaved.summary', {
          dates: formatEditDates(edit),
          description: describeEdit(t, context, edit),
        })}
        subtitle={getErrorMessage(error)}
        style={styles.row}
      />
      {typedNote && (
        <Note tone="neutral" icon={null} message={typedNote.text} action={editButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
