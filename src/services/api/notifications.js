import { readBody } from './client';

/** @import { Notification, NotificationSelection, PushTokenUpdate } from './schema' */

export const createNotificationsApi = (client) => ({
  /** @type {(body: PushTokenUpdate) => Promise<void>} */
  registerPushToken: (body) => readBody(client.put('/me/push-token', body)),

  /** @type {() => Promise<Notification[]>} */
  listNotifications: async () => (await readBody(client.get('/me/notifications'))).notifications,

  /** @type {(body: NotificationSelection) => Promise<void>} */
  markNotificationsRead: (body) => readBody(client.post('/me/notifications/read', body)),
});
