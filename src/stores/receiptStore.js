import { createPersistedStore } from './createPersistedStore';

/** A paid receipt that the server has not confirmed. It outlasts a session, as the payment does. */
export const useReceiptStore = createPersistedStore('receipt', () => ({
  /** @type {{teamId: string, receipt: import('../services/api/schema').Receipt} | null} */
  unconfirmedPurchase: null,
}));
