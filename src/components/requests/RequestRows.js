import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestSnapshot } from '../../hooks/requests/useRequestText';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useTimeZoneHint } from '../../hooks/time/useTimeZoneHint';
import { createShift } from '../../scheduling/shifts/shifts';
import { formatDate } from '../../utils/format/formatDates';
import { ListRow, ShiftChip, ShiftIcon } from '../common';

export const ICONS_BY_KIND = {
  offer: 'account-arrow-right-outline',
  swap: 'swap-horizontal',
  claim: 'hand-back-right-outline',
};

/** A `ListRow` inside a padded card. */
export function CardRow(props) {
  return <ListRow style={styles.row} {...props} />;
}

/** One shift of a request. A manager gets its times only if it has its own. `caption` goes last. */
export function RequestShiftRow({ rosterId, date, shift, title, caption }) {
  const { t } = useTranslation();
  const team = useSelectedTeam();
  const { formatShiftTimes } = useTimeFormat();
  const { shiftTypes, timeZone = team.timeZone } = useRequestSnapshot(rosterId);
  const { startsAt, endsAt } = createShift(date, shift, timeZone);
  const timeZoneHint = useTimeZoneHint(timeZone, [startsAt, endsAt]);
  const shiftType = shiftTypes.find(({ id }) => id === shift.shiftTypeId);
  const times = [formatShiftTimes(shift, date), timeZoneHint].filter(Boolean).join(' · ');
  const lines = [
    t('requests.transfer.shift', { date: formatDate(date), name: shift.name }),
    (team.role === 'staff' || shift.details) && times,
    shift.details?.note,
    caption,
  ];

  return (
    <CardRow
      leading={
        shiftType ? (
          <ShiftChip shiftType={{ ...shiftType, ...shift }} />
        ) : (
          <ShiftIcon icon="history" />
        )
      }
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
