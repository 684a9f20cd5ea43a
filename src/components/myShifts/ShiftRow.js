import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { createShift } from '../../scheduling/shifts/shifts';
import { formatDate } from '../../utils/format/formatDates';
import { ListRow, ShiftIcon } from '../common';

/**
 * A shift's date above its name and times, with `caption` and the day's `note` below them.
 * `shiftType` may be a `ShiftSummary` when `leading` is given. Other props go to `ListRow`.
 */
export function ShiftRow({
  date,
  shiftType,
  timeZone,
  caption,
  note,
  leading = <ShiftIcon shiftType={shiftType} />,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const { startsAt, endsAt } = createShift(date, shiftType, timeZone);
  const timeZoneHint = useTimeZoneHint(timeZone, [startsAt, endsAt]);
  const lines = [
    `${shiftType.name} · ${formatShiftTimes(shiftType, date)}`,
    [caption, timeZoneHint].filter(Boolean).join(' · '),
    note && t('myShifts.note', { note }),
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
