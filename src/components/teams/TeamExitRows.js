import { useTranslation } from 'react-i18next';

import { useDeleteTeam, useLeaveTeam } from '../../hooks/teams/teams';
import { showToast } from '../../services/toast';
import { ConfirmRow, Note } from '../common';
import { DepartureRow } from './DepartureRow';

/** `team` is the selected team. */
export function LeaveTeamRow({ team }) {
  const { t } = useTranslation();
  const { name } = team;
  const leaveTeam = useLeaveTeam();
  const onSuccess = () => showToast({ type: 'info', message: t('team.hasLeft', { name }) });

  return (
    <DepartureRow
      teams={[team]}
      icon="account-arrow-right-outline"
      title={t('team.leave', { name })}
      dialog={{
        title: t('team.leaveTitle', { name }),
        message: t('team.leaveMessage'),
        confirmLabel: t('team.confirmLeave'),
        loading: leaveTeam.isPending,
        onConfirm: () => leaveTeam.mutate(undefined, { onSuccess }),
      }}
    />
  );
}

/** `team` is the selected team. */
export function DeleteTeamRow({ team: { name, plan } }) {
  const { t } = useTranslation();
  const deleteTeam = useDeleteTeam();
  const onSuccess = () => showToast({ type: 'info', message: t('team.deleted', { name }) });

  return (
    <ConfirmRow
      destructive
      requiresConnection
      icon="trash-can-outline"
      title={t('team.delete')}
      dialog={{
        title: t('team.deleteTitle', { name }),
        message: t('team.deleteMessage'),
        children: plan === 'pro' && (
          <Note tone="warning" message={t('team.subscriptionContinues')} />
        ),
        loading: deleteTeam.isPending,
        onConfirm: () => deleteTeam.mutate(undefined, { onSuccess }),
      }}
    />
  );
}
