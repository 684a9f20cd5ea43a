import { t } from 'i18next';

import { formatDuration } from './formatHours';

function describeBreakChange(before, after) {
  const isSameType = before?.shiftTypeId === after.shiftTypeId;
  if (!isSameType || after.breakStart || before.breakMinutes === after.breakMinutes) return null;
  if (after.breakMinutes === 0) return t('shift.changes.breakRemoved');
  return t('shift.changes.break', { duration: formatDuration(after.breakMinutes) });
}

function describeNoteChange(before, after) {
  const text = after.details?.note;
  if (text === before?.details?.note) return null;
  return text ? t('shift.changes.note', { text }) : t('shift.changes.noteRemoved');
}

/** "Evening is now Night" or "Morning is now 09:00 – 15:00, note “Dentist”" */
export function formatShiftChange({ kind, before, after }, formatShiftRange) {
  const summary = t(`myShifts.changes.${kind}`, {
    before: before?.name,
    after: after?.name,
    times: after && formatShiftRange(after),
  });
  if (!after) return summary;
  return [summary, describeBreakChange(before, after), describeNoteChange(before, after)]
    .filter(Boolean)
    .join(', ');
}
