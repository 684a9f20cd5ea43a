import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { getQueryKey } from '../queryClient';
import { decodeQueryData, encodeQueryData } from './encoding';
import { FORMAT_VERSION, migrateQueryData } from './migrations';
import { assertResourceShape, OFFLINE_RESOURCES } from './shapes';

export const OFFLINE_CACHE_KEY = 'evenrota.offlineCache';

/** Mirrors the offline resources of `queryClient` to `storage`, with no expiry. */
export function createOfflineCache(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: OFFLINE_CACHE_KEY,
    throttleTime: 0,
    deserialize: deserializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: String(FORMAT_VERSION),
    maxAge: Infinity,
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

/** Returns the stored cache in the current format. Throws if the app could not render it. */
function deserializeCache(text) {
  const cache = JSON.parse(text);
  const storedVersion = Number(cache.buster);
  // The library discards a cache whose `buster` differs.
  if (storedVersion > FORMAT_VERSION) return cache;

  for (const { queryKey, state } of cache.clientState.queries) {
    const [{ resource }] = queryKey;
    state.data = migrateQueryData(resource, decodeQueryData(state.data), storedVersion);
    assertResourceShape(resource, state.data);
  }
  return { ...cache, buster: String(FORMAT_VERSION) };
}

function isOfflineQuery({ queryKey }) {
  return OFFLINE_RESOURCES.includes(queryKey[0].resource);
}
