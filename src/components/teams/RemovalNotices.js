import { useTranslation } from 'react-i18next';

import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/notifications/notifications';
import { IconButton, Note } from '../common';

/** Says why a team has gone from the list, until the user dismisses the message. */
export function RemovalNotices() {
  const { t } = useTranslation();
  const { data: notifications = [] } = useNotifications();
  const markRead = useMarkNotificationsRead();

  return notifications
    .filter(({ kind, readAt }) => kind === 'member_removed' && !readAt)
    .map(({ id, title, body }) => (
      <Note
        key={id}
        tone="warning"
        icon="account-off-outline"
        title={title}
        message={body}
        action={
          <IconButton
            requiresConnection
            icon="close"
            label={t('common.dismiss')}
            onPress={() => markRead([id])}
          />
        }
      />
    ));
}
