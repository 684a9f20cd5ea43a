// Every id that makes a retry safe comes from here: a new record's id, or an idempotency key.
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

/** The caller must keep the id with its request for as long as that request can be retried. */
export function createClientId() {
  return randomUUID();
}

/** Keeps one id for each key, a JSON value, until that key is released. */
export function createClientIdCache() {
  const idsByHash = new Map();
  return {
    getId(key) {
      const hash = hashKey([key]);
      if (!idsByHash.has(hash)) idsByHash.set(hash, createClientId());
      return idsByHash.get(hash);
    },
    releaseId: (key) => idsByHash.delete(hashKey([key])),
  };
}
