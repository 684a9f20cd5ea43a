import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { decodeQueryData, encodeQueryData } from './cacheEncoding';
import { getQueryKey } from './queryClient';

export const OFFLINE_CACHE_KEY = 'evenrota.offlineCache';

/**
 * A released format must open whole in every later version. The persister discards a cache whose
 * version differs, so an increment needs a `deserialize` option that converts the earlier formats.
 */
const FORMAT_VERSION = '1';

/** None of these holds a draft or an invite code. */
const OFFLINE_RESOURCES = ['user', 'teams', 'latestPublications'];

/** Mirrors the offline resources of `queryClient` to `storage`, with no expiry. */
export function createOfflineCache(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: OFFLINE_CACHE_KEY,
    throttleTime: 0,
  });
  const options = {
    queryClient,
    persister,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { deserializeData: decodeQueryData } },
    dehydrateOptions: {
      serializeData: encodeQueryData,
      // The default would drop a query whose latest refetch failed.
      shouldDehydrateQuery: (query) => isOfflineQuery(query) && query.state.data !== undefined,
    },
  };

  for (const resource of OFFLINE_RESOURCES) {
    queryClient.setQueryDefaults(getQueryKey(resource), { gcTime: Infinity });
  }

  // Saving on every cache event would serialise all publications for each edit in the grid.
  queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const hasChanged = type === 'removed' || action?.type === 'success';
    if (hasChanged && isOfflineQuery(query)) persistQueryClientSave(options);
  });

  return {
    async restore() {
      // The library deletes an unreadable cache before it rejects, and the app starts without one.
      await persistQueryClientRestore(options).catch(() => {});
      // Stored data is always revalidated, whatever the phone's clock says about its age.
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    erase() {
      queryClient.clear();
      return persister.removeClient();
    },
  };
}

function isOfflineQuery({ queryKey }) {
  return OFFLINE_RESOURCES.includes(queryKey[0].resource);
}
