/**
 * @typedef {object} Billing
 * @property {() => Promise<{price: string}|null>} getOffer Resolves to null when the store sells nothing.
 * @property {() => Promise<Receipt|null>} purchase Resolves to null when the user cancels; rejects on failure.
 * @property {() => Promise<Receipt|null>} restore Resolves to the current subscription's receipt, if any.
 *
 * @typedef {import('../api/schema').Receipt} Receipt
 */

/**
 * This build has no bridge to StoreKit or Play Billing, so it has no offer.
 *
 * @type {Billing}
 */
export const billing = {
  getOffer: async () => null,
  purchase: async () => {
    throw new Error('billing.purchase requires an offer, and getOffer resolved to null');
  },
  restore: async () => null,
};
