import { useCallback, useEffect, useState } from 'react';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { confirmPurchase, PLAN_RESOURCES, syncSubscription } from '../../services/subscription';
import { useReceiptStore } from '../../stores/receiptStore';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/queries';
import { useIsOffline } from '../api/useIsOffline';
import { useOnForeground } from '../ui/useOnForeground';
import { useTeams } from './teams';

/** The store's `{ price }`, or null when it sells nothing. */
export function useOffer() {
  const { billing } = useServices();
  return useApiQuery({ queryKey: getQueryKey('offer'), queryFn: () => billing.getOffer() });
}

/**
 * Upgrades the selected team. `upgradeTeam(source)` takes a receipt from a new `'purchase'`, from the
 * store's `'restore'`, or from the `'unconfirmed'` purchase, and has the server confirm it.
 * `failure.code` is `cancelled`, `nothingToRestore`, `storeFailed`, `unconfirmed` or `refused`.
 */
export function useUpgrade() {
  const { billing } = useServices();
  const teamId = useSelectedTeamId();
  const unconfirmedPurchase = useReceiptStore((state) => state.unconfirmedPurchase);
  const confirmation = useApiMutation({
    request: ({ api }, purchase) => confirmPurchase(api, purchase),
    invalidates: PLAN_RESOURCES,
  });
  const [pendingSource, setPendingSource] = useState(null);
  const [failure, setFailure] = useState(null);

  const receiptGetters = {
    purchase: () => billing.purchase(),
    restore: () => billing.restore(),
    unconfirmed: () => unconfirmedPurchase.receipt,
  };

  async function upgradeTeam(source) {
    setPendingSource(source);
    setFailure(null);
    try {
      const receipt = await receiptGetters[source]();
      if (receipt) {
        await confirmation.mutate(
          { teamId, receipt },
          { onError: (error) => setFailure({ code: 'refused', error }) },
        );
      } else {
        setFailure({ code: source === 'purchase' ? 'cancelled' : 'nothingToRestore' });
      }
    } catch {
      setFailure({ code: 'storeFailed' });
    }
    setPendingSource(null);
  }

  const isUnconfirmed =
    unconfirmedPurchase?.teamId === teamId && [null, 'unconfirmed'].includes(pendingSource);
  return { upgradeTeam, pendingSource, failure: isUnconfirmed ? { code: 'unconfirmed' } : failure };
}

/** Runs `syncSubscription` when a session's teams are known, on reconnect and on foreground. */
export function useSubscriptionSync() {
  const services = useServices();
  const isOffline = useIsOffline();
  const canSync = useTeams().data !== undefined && !isOffline;

  const syncIfPossible = useCallback(() => {
    if (canSync) syncSubscription(services);
  }, [canSync, services]);

  useEffect(syncIfPossible, [syncIfPossible]);
  useOnForeground(syncIfPossible);
}
