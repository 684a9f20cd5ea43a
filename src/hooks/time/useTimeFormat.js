import { usePreferencesStore } from '../../stores/preferencesStore';
import { createTimeFormat } from '../../utils/format/formatTimes';

const TIME_FORMATS = { '12h': createTimeFormat('12h'), '24h': createTimeFormat('24h') };

/** Returns the time formatters for the user's 12 or 24-hour clock. */
export function useTimeFormat() {
  return usePreferencesStore((state) => TIME_FORMATS[state.clockFormat] ?? TIME_FORMATS['24h']);
}
