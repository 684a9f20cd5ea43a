import { t } from 'i18next';

import { createApi } from './api';
import { syncInBackground } from './notifications/syncInBackground';
import { createOfflineCache } from './offlineCache';
import { createQueryClient } from './queryClient';
import { createRosterEditQueue } from './rosterEdits/editQueue';
import { createSession } from './session';
import { showToast } from './toast';

/**
 * Builds the `services` object that `App` takes.
 *
 * @param {object} options The device services (see `device/index.js`) and the following.
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.apiAdapter] Defaults to axios's HTTP transport.
 */
export function createServices({
  apiUrl,
  apiAdapter,
  cacheStorage,
  tokenStorage,
  ...deviceServices
}) {
  const { notifications } = deviceServices;
  const queryClient = createQueryClient();
  const offlineCache = createOfflineCache(queryClient, cacheStorage);
  const session = createSession({ tokenStorage, notifications, queryClient, offlineCache });
  const api = createApi({
    baseUrl: apiUrl,
    adapter: apiAdapter,
    onUnauthorized: () => {
      session.suspend();
      showToast({ type: 'info', message: t('errors.codes.unauthenticated') });
    },
  });
  const rosterEditQueue = createRosterEditQueue({ api, queryClient });

  notifications.initialize(() => syncInBackground({ api, notifications, queryClient, session }));

  return { ...deviceServices, api, queryClient, session, rosterEditQueue };
}
