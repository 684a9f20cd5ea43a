import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTimeZoneHint } from '../../hooks/useTimeZoneHint';
import { formatDate } from '../../utils/formatDates';
import { ListRow, ShiftIcon } from '../common';

/**
 * A shift's date above its name and times, and `caption` below them. `shiftType` may be a
 * `ShiftSummary` when `leading` is given. Other props go to `ListRow`.
 */
export function ShiftRow({
  date,
  shiftType,
  timeZone,
  caption,
  leading = <ShiftIcon shiftType={shiftType} />,
  ...rowProps
}) {
  const { formatShiftTimes } = useTimeFormat();
  const timeZoneHint = useTimeZoneHint(timeZone);
  const lines = [
    `${shiftType.name} · ${formatShiftTimes(shiftType, date)}`,
    [caption, timeZoneHint].filter(Boolean).join(' · '),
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
