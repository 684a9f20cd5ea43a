import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

const RECEIPT_KEY = 'evenrota.dev.storeReceipt';

/** `resolveOutcome` is set while a purchase waits for a choice in `FakeStoreDialog`. */
export const usePendingPurchaseStore = create(() => ({ resolveOutcome: null }));

/** @type {import('../../src/services/device/billing').Billing} */
export const fakeBilling = {
  getOffer: async () => ({ price: '£7.99' }),

  async purchase() {
    const outcome = await new Promise((resolveOutcome) =>
      usePendingPurchaseStore.setState({ resolveOutcome }),
    );
    usePendingPurchaseStore.setState({ resolveOutcome: null });
    if (outcome === 'cancelled') return null;
    if (outcome === 'failed') throw new Error('the fake store failed the purchase on request');

    const receipt = { store: 'app_store', token: `dev-receipt:${randomUUID()}` };
    await AsyncStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
    return receipt;
  },

  restore: async () => JSON.parse(await AsyncStorage.getItem(RECEIPT_KEY)),
};
