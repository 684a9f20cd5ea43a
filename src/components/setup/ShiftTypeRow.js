import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { getShiftMinutes } from '../../scheduling/shifts/shifts';
import { isOvernight } from '../../utils/time/clockTimes';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { ListRow, Pill, ShiftIcon } from '../common';

/** A shift type's name, times and hours. `detail` adds a line; other props go to `ListRow`. */
export function ShiftTypeRow({ shiftType, detail, ...rowProps }) {
  const { t } = useTranslation();
  const { formatShiftRange } = useTimeFormat();
  const hours = formatMinutesAsHours(getShiftMinutes(shiftType));
  const hasHiddenBreak = shiftType.breakMinutes > 0 && !shiftType.breakStart;
  const summaryParts = [
    formatShiftRange(shiftType),
    hasHiddenBreak ? t('shift.times.paid', { hours }) : hours,
    isOvernight(shiftType) && t('setup.shiftTypes.overnight'),
  ];
  const summary = summaryParts.filter(Boolean).join(' · ');

  return (
    <ListRow
      leading={<ShiftIcon shiftType={shiftType} />}
      title={shiftType.name}
      titleAccessory={
        shiftType.unpopular && <Pill tone="warning" label={t('setup.shiftTypes.unpopular')} />
      }
      subtitle={detail ? `${summary}\n${detail}` : summary}
      {...rowProps}
    />
  );
}
