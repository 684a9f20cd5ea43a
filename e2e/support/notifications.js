// Drives the browser's stand-in for the system's notifications.

/** React Native for Web reports this event as the app becoming active. */
export function foregroundApp(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Changes the permission as the system settings would, and returns to the app. */
export async function setNotificationPermission(page, permissionStatus) {
  await page.evaluate((status) => {
    window.evenrotaStandIns.notifications.permissionStatus = status;
  }, permissionStatus);
  await foregroundApp(page);
}

export function listShownNotifications(page) {
  return page.evaluate(() => window.evenrotaStandIns.notifications.shownNotifications);
}

export function listReminders(page) {
  return page.evaluate(() => window.evenrotaStandIns.notifications.reminders);
}

export function tapNotification(page, notification) {
  return page.evaluate(
    (tapped) => window.evenrotaStandIns.notifications.tapNotification(tapped),
    notification,
  );
}

export function openNotifications(page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}

export async function openNotificationSettings(page) {
  await page.getByRole('button', { name: /switch team/ }).click();
  await page.getByRole('button', { name: 'Account' }).click();
}

/** The first staff member requests one day of leave, which notifies the manager. */
export function requestLeave(team, date) {
  const [user] = team.staff;
  const member = Object.values(team.members).find(({ userId }) => userId === user.id);
  return user.request('POST', `/teams/${team.id}/leave`, {
    membershipId: member.id,
    startDate: date,
    endDate: date,
    type: 'annual',
  });
}
