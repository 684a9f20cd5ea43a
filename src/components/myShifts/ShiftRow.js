import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { createShift } from '../../scheduling/shifts/shifts';
import { formatDate } from '../../utils/format/formatDates';
import { describeBreak } from '../../utils/format/formatShifts';
import { ListRow, ShiftIcon } from '../common';

/**
 * A shift's date above its name and times, with `caption` and its notes below them.
 * `shiftType` may be a `ShiftSummary` when `leading` is given. Other props go to `ListRow`.
 */
export function ShiftRow({
  date,
  shiftType,
  timeZone,
  details,
  caption,
  dayNote,
  leading = <ShiftIcon shiftType={shiftType} />,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const shift = createShift(date, shiftType, timeZone, details);
  const timeZoneHint = useTimeZoneHint(timeZone, [shift.startsAt, shift.endsAt]);
  const lines = [
    [shiftType.name, formatShiftTimes(shift, date), describeBreak(shift)]
      .filter(Boolean)
      .join(' · '),
    [caption, timeZoneHint].filter(Boolean).join(' · '),
    ...[shift.note, dayNote].map((note) => note && t('myShifts.note', { note })),
  ];

  return (
    <ListRow
      leading={leading}
      title={formatDate(date)}
      subtitle={lines.filter(Boolean).join('\n')}
      {...rowProps}
    />
  );
}
