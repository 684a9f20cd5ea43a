import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Button, Note } from '../common';

const APPEARANCES_BY_STATUS = {
  undetermined: { icon: 'bell-ring-outline', tone: 'primary' },
  denied: { icon: 'bell-off-outline', tone: 'warning' },
};

/** A reminder while the permission is not yet requested or is denied. `compact` makes it one line. */
export function NotificationPermissionNote({ compact, style }) {
  const { t } = useTranslation();
  const { permissionStatus, isGranted, changePermission } = useNotificationPermission();
  if (!permissionStatus || isGranted) return null;

  return (
    <Note
      {...APPEARANCES_BY_STATUS[permissionStatus]}
      title={t(`notifications.permission.${permissionStatus}.title`)}
      message={compact ? null : t(`notifications.permission.${permissionStatus}.message`)}
      action={
        <Button mode={compact ? 'text' : 'outlined'} compact onPress={changePermission}>
          {t(`notifications.permission.${permissionStatus}.action`)}
        </Button>
      }
      style={[compact && styles.compact, style]}
    />
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: SPACING.xxs, paddingRight: SPACING.xs },
});
