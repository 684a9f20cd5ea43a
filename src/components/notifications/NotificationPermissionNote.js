import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Button, Note } from '../common';

const APPEARANCES_BY_STATUS = {
  undetermined: { icon: 'bell-ring-outline', tone: 'primary' },
  denied: { icon: 'bell-off-outline', tone: 'warning' },
};

/** The in-app reminder for a permission that is not yet requested or is denied. Otherwise nothing. */
export function NotificationPermissionNote({ style }) {
  const { t } = useTranslation();
  const { permissionStatus, isGranted, changePermission } = useNotificationPermission();
  if (!permissionStatus || isGranted) return null;

  return (
    <Note
      {...APPEARANCES_BY_STATUS[permissionStatus]}
      title={t(`notifications.permission.${permissionStatus}.title`)}
      message={t(`notifications.permission.${permissionStatus}.message`)}
      action={
        <Button mode="outlined" compact onPress={changePermission}>
          {t(`notifications.permission.${permissionStatus}.action`)}
        </Button>
      }
      style={style}
    />
  );
}
