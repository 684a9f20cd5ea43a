import { useLocales } from 'expo-localization';

import { useTeam } from './teams';

const FALLBACK_CURRENCY = 'USD';

/**
 * The team's currency or, until its first rate is saved, `inferredCurrency` or the one of the phone's
 * region. For managers.
 */
export function useCurrency(inferredCurrency) {
  const { data: team } = useTeam();
  const [locale] = useLocales();
  return team?.currency ?? inferredCurrency ?? locale.currencyCode ?? FALLBACK_CURRENCY;
}
