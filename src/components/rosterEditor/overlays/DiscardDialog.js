import { useTranslation } from 'react-i18next';

import { useRosterEditor } from '../../../hooks/rosterEditor/useRosterEditor';
import { planDiscardChanges } from '../../../scheduling/edits/bulkActions';
import { getFirstName } from '../../../scheduling/shifts/labels';
import { showToast } from '../../../services/toast';
import { formatDate } from '../../../utils/format/formatDates';
import { ConfirmDialog, Note } from '../../common';

/** Returns the translation values for the published shifts that cannot go back to their holders. */
function describeLostShifts(t, snapshot, [{ membershipId, date, shiftTypeId, reason }, ...others]) {
  const name = getFirstName(snapshot.members.find(({ id }) => id === membershipId).displayName);
  return {
    name,
    reason: t(`roster.blocked.${reason}`, { name }),
    shiftName: snapshot.shiftTypes.find(({ id }) => id === shiftTypeId).name,
    date: formatDate(date),
    count: others.length,
  };
}

export function DiscardDialog({ context, publication: { version, snapshot }, onDismiss }) {
  const { t } = useTranslation();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const { changes, noteChanges, skipped } = planDiscardChanges(context, snapshot);
  const lostShifts = skipped.length > 0 && describeLostShifts(t, snapshot, skipped);

  function handleError({ code }) {
    const isOutdated = code === 'outdated_publication';
    if (isOutdated) showToast({ type: 'info', message: t('roster.discard.outdated') });
    return isOutdated;
  }

  function handleConfirm() {
    onDismiss();
    submitEdit(changes, {
      noteChanges,
      expectedVersion: version,
      allowArchivedShiftTypes: true,
      onError: handleError,
    });
    const count = changes.length + noteChanges.length;
    const sentences = [
      (count > 0 || !lostShifts) && t('roster.discard.done', { count }),
      lostShifts && t('roster.discard.lostShifts', lostShifts),
    ];
    showToast({
      type: count > 0 && !lostShifts ? 'success' : 'info',
      message: sentences.filter(Boolean).join(' '),
    });
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t('roster.discard.title')}
      message={t('roster.discard.message', { version })}
      confirmLabel={t('roster.discard.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      {lostShifts && <Note tone="warning" message={t('roster.discard.warning', lostShifts)} />}
    </ConfirmDialog>
  );
}
