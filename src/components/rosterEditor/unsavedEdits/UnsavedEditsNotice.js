import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTeams } from '../../../hooks/teams/teams';
import { countEditChanges } from '../../../scheduling/edits/rosterEdits';
import { useRosterEditStore } from '../../../stores/rosterEditStore';
import { useSelectedTeamId } from '../../../stores/selectedTeamStore';
import { sumBy } from '../../../utils/collections';
import { Button, Note } from '../../common';
import { FailedEditsSheet } from './FailedEditsSheet';
import { deleteUnreadableItems } from '../../../services/rosterEdits/editRecords';

function countChanges(records) {
  return sumBy(records, ({ edit }) => countEditChanges(edit));
}

/** Leaves out the records of the user's other managed teams, whose own Roster tabs show them. */
function useVisibleRecords(selectRecords) {
  const selectedTeamId = useSelectedTeamId();
  const { data: teams = [] } = useTeams();
  const otherTeams = teams.filter(({ id, role }) => id !== selectedTeamId && role === 'manager');
  return useRosterEditStore(selectRecords).filter(
    ({ teamId }) => !otherTeams.some(({ id }) => id === teamId),
  );
}

function PendingEditsNote({ style }) {
  const { t } = useTranslation();
  const records = useVisibleRecords((state) => state.pendingEdits);
  const isPaused = useRosterEditStore((state) => state.saveError !== null);
  const unstoredIds = useRosterEditStore((state) => state.unstoredIds);
  if (records.length === 0 || !isPaused) return null;

  const isStored = !records.some(({ id }) => unstoredIds.includes(id));
  return (
    <Note
      tone={isStored ? 'muted' : 'error'}
      icon="cloud-upload-outline"
      title={t('roster.unsaved.pendingTitle', { count: countChanges(records) })}
      message={t(isStored ? 'roster.unsaved.stored' : 'roster.unsaved.notStored')}
      style={[styles.note, style]}
    />
  );
}

/** Covers one roster at a time, starting with the roster of the oldest edit. */
function FailedEditsNote({ style }) {
  const { t } = useTranslation();
  const allRecords = useVisibleRecords((state) => state.failedEdits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (allRecords.length === 0) return null;

  const records = allRecords.filter(({ rosterId }) => rosterId === allRecords[0].rosterId);
  const title = t('roster.unsaved.failedTitle', { count: countChanges(records) });
  return (
    <>
      <Note
        tone="error"
        title={title}
        action={
          <Button compact destructive mode="text" onPress={() => setIsSheetOpen(true)}>
            {t('roster.unsaved.show')}
          </Button>
        }
        style={[styles.noteWithAction, style]}
      />
      {isSheetOpen && (
        <FailedEditsSheet title={title} records={records} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function UnreadableEditsNote({ style }) {
  const { t } = useTranslation();
  if (useRosterEditStore((state) => state.unreadableKeys.length === 0)) return null;

  return (
    <Note
      tone="error"
      title={t('roster.unsaved.unreadableTitle')}
      message={t('roster.unsaved.unreadable')}
      action={
        <Button compact destructive mode="text" onPress={deleteUnreadableItems}>
          {t('roster.unsaved.dismiss')}
        </Button>
      }
      style={[styles.note, style]}
    />
  );
}

/** Lasts for as long as edits wait to be sent, or were not saved and have not been dismissed. */
export function UnsavedEditsNotice({ style }) {
  return (
    <>
      <PendingEditsNote style={style} />
      <FailedEditsNote style={style} />
      <UnreadableEditsNote style={style} />
    </>
  );
}

/** Counts the edits that are kept from a session that the server ended. */
export function SuspendedEditsNotice() {
  const { t } = useTranslation();
  const { pendingEdits, failedEdits } = useRosterEditStore();
  const count = countChanges([...pendingEdits, ...failedEdits]);
  if (count === 0) return null;

  return (
    <Note
      tone="warning"
      icon="cloud-upload-outline"
      title={t('roster.unsaved.pendingTitle', { count })}
      message={t('roster.unsaved.signedOut')}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.sm },
  noteWithAction: { paddingVertical: 0, paddingRight: SPACING.xs },
});
