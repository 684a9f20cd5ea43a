import { useTranslation } from 'react-i18next';

import { matchesDeviceClock } from '../../utils/time/timeZones';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';
import { useNow } from './useNow';

/** Returns "London time" when the phone's clock differs from that of `timeZone`, otherwise null. */
export function useTimeZoneHint(timeZone) {
  const { t } = useTranslation();
  const now = useNow();
  if (matchesDeviceClock(timeZone, now)) return null;
  return t('roster.period.timeZone', { city: formatTimeZone(timeZone) });
}
