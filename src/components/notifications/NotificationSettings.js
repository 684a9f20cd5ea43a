import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUser, useUser } from '../../hooks/account/user';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatDuration } from '../../utils/format/formatHours';
import { Icon, ListCard, ListRow, OptionCard, SectionHeader, Sheet, SwitchRow } from '../common';

/** In minutes. Null is no reminder. */
const LEAD_TIME_OPTIONS = [null, 30, 60, 120, 720, 1440];

/** The notifications section of Account, with its heading. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const { isGranted, changePermission } = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <ListCard>
        <ListRow
          icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
          title={t('notifications.settings.permission')}
          value={t(isGranted ? 'notifications.settings.on' : 'notifications.settings.off')}
          onPress={changePermission}
        />
        <ReminderRow />
        <EmailRow />
      </ListCard>
    </>
  );
}

function ReminderRow() {
  const { t } = useTranslation();
  const { permissionStatus, isGranted, changePermission } = useNotificationPermission();
  const { reminderLeadMinutes, setReminderLeadMinutes } = usePreferencesStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const needsPermission = reminderLeadMinutes !== null && !isGranted;

  function formatLeadTime(leadMinutes) {
    if (leadMinutes === null) return t('notifications.settings.off');
    return t('notifications.settings.leadTime', { duration: formatDuration(leadMinutes) });
  }

  function handleSelect(leadMinutes) {
    setReminderLeadMinutes(leadMinutes);
    setIsSheetVisible(false);
    if (leadMinutes !== null && permissionStatus === 'undetermined') changePermission();
  }

  return (
    <>
      <ListRow
        icon="alarm"
        title={t('notifications.settings.reminder')}
        subtitle={needsPermission && t('notifications.permission.denied.title')}
        subtitleTone="warning"
        value={formatLeadTime(reminderLeadMinutes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('notifications.settings.reminder')}
        subtitle={t('notifications.settings.reminderDetail')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {LEAD_TIME_OPTIONS.map((leadMinutes) => (
          <OptionCard
            key={String(leadMinutes)}
            title={formatLeadTime(leadMinutes)}
            selected={leadMinutes === reminderLeadMinutes}
            trailing={leadMinutes === reminderLeadMinutes && <Icon name="check" tone="primary" />}
            onPress={() => handleSelect(leadMinutes)}
          />
        ))}
      </Sheet>
    </>
  );
}

function EmailRow() {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const updateUser = useUpdateUser();
  const displayedUser = updateUser.isPending ? updateUser.variables : user;

  return (
    <SwitchRow
      icon="email-outline"
      title={t('notifications.settings.email')}
      subtitle={t('notifications.settings.emailDetail')}
      value={Boolean(displayedUser?.emailWhenUnread)}
      disabled={updateUser.isPending}
      requiresConnection
      onValueChange={(emailWhenUnread) => updateUser.mutate({ emailWhenUnread })}
    />
  );
}
