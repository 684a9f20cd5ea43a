import { countDaysBetween } from '../utils/time/dates';
import { getToday } from '../utils/time/timeZones';
import { useReceiptStore } from '../stores/receiptStore';
import { getQueryKey, invalidateResources } from './queryClient';

/** The resources that show a team's plan. */
export const PLAN_RESOURCES = ['teams', 'team'];

/** Errors that sending the same receipt again cannot change. */
const FINAL_ERROR_CODES = ['invalid_receipt', 'expired_receipt', 'receipt_in_use'];

const RENEWAL_LEAD_DAYS = 3;
/** A store retries a failed renewal payment for up to 60 days. */
const RENEWAL_RETRY_DAYS = 60;

/** Submits `receipt`, and keeps it on the device until the server has accepted or refused it. */
export async function confirmPurchase(api, { teamId, receipt }) {
  useReceiptStore.setState({ unconfirmedPurchase: { teamId, receipt } });
  try {
    await api.submitReceipt(teamId, receipt);
    useReceiptStore.setState({ unconfirmedPurchase: null });
  } catch (error) {
    if (FINAL_ERROR_CODES.includes(error.code))
      useReceiptStore.setState({ unconfirmedPurchase: null });
    throw error;
  }
}

function isRenewalDue({ proUntil, timeZone }) {
  if (proUntil === null) return false;
  const remainingDays = countDaysBetween(getToday(timeZone), proUntil);
  return -RENEWAL_RETRY_DAYS <= remainingDays && remainingDays <= RENEWAL_LEAD_DAYS;
}

/** The server applies the receipt to the team that its subscription already covers. */
async function submitRenewal({ api, billing }) {
  const receipt = await billing.restore();
  if (receipt) await api.submitRenewal(receipt);
}

/**
 * For the teams that the user manages, resends an unconfirmed receipt, and sends the store's current
 * receipt near an expiry. A failure is not reported, because the next call tries again.
 */
export async function syncSubscription(services) {
  const { api, queryClient } = services;
  if (!useReceiptStore.persist.hasHydrated()) await useReceiptStore.persist.rehydrate();
  const { unconfirmedPurchase } = useReceiptStore.getState();
  const teams = queryClient.getQueryData(getQueryKey('teams')) ?? [];
  const managedTeams = teams.filter(({ role }) => role === 'manager');

  const submissions = [];
  if (managedTeams.some(({ id }) => id === unconfirmedPurchase?.teamId))
    submissions.push(confirmPurchase(api, unconfirmedPurchase));
  if (managedTeams.some(isRenewalDue)) submissions.push(submitRenewal(services));
  if (submissions.length === 0) return;

  await Promise.allSettled(submissions);
  await invalidateResources(queryClient, PLAN_RESOURCES);
}
