import { useMemo } from 'react';

import { usePreferencesStore } from '../../stores/preferencesStore';
import { createTimeFormat } from '../../utils/format/formatTimes';

/** Returns the time formatters for the user's 12 or 24-hour clock. */
export function useTimeFormat() {
  const clockFormat = usePreferencesStore((state) => state.clockFormat);
  return useMemo(() => createTimeFormat(clockFormat), [clockFormat]);
}
