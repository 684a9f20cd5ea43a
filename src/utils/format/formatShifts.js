import i18next from 'i18next';

import { formatDuration } from './formatHours';

/** "30 min break". It is empty for no break, and for a split shift, whose times show the gap. */
export function describeBreak({ breakMinutes, breakStart }) {
  if (!breakMinutes || breakStart) return '';
  return i18next.t('myShifts.break', { duration: formatDuration(breakMinutes) });
}
