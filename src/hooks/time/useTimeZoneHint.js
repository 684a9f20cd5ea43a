import { useTranslation } from 'react-i18next';

import { getNow } from '../../utils/time/clock';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';
import { matchesDeviceClock } from '../../utils/time/timeZones';

/**
 * Returns "London time" when the phone's clock differs from that of `timeZone` at any of
 * `instants`, otherwise null. Pass the instants that are shown: two zones can agree today and
 * differ after a daylight-saving change.
 */
export function useTimeZoneHint(timeZone, instants = [getNow()]) {
  const { t } = useTranslation();
  if (instants.every((instant) => matchesDeviceClock(timeZone, instant))) return null;
  return t('roster.period.timeZone', { city: formatTimeZone(timeZone) });
}
