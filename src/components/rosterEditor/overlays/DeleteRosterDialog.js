import { useTranslation } from 'react-i18next';

import { useDeleteRoster } from '../../../hooks/roster/rosters';
import { formatDateRange } from '../../../utils/format/formatDates';
import { ConfirmDialog } from '../../common';

export function DeleteRosterDialog({ roster, onDismiss }) {
  const { t } = useTranslation();
  const deleteRoster = useDeleteRoster();
  return (
    <ConfirmDialog
      destructive
      requiresConnection
      loading={deleteRoster.isPending}
      title={t('roster.list.deleteTitle')}
      message={t('roster.list.deleteMessage', {
        range: formatDateRange(roster.startDate, roster.endDate),
      })}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteRoster.mutate(roster.id, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
