import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/time/useNow';
import { useOwnShifts } from '../../hooks/myShifts/ownShifts';
import { listTeamOverlaps } from '../../scheduling/publications/personalSchedule';
import { formatDate } from '../../utils/format/formatDates';
import { Note } from '../common';

/** Warns of the user's overlapping shifts in different teams, which no manager can see. */
export function OverlapNote() {
  const { t } = useTranslation();
  const overlaps = listTeamOverlaps(useOwnShifts(), useNow());
  if (overlaps.length === 0) return null;

  const [shift, laterShift] = overlaps[0];
  const describeShift = ({ shiftType, team }) =>
    t('myShifts.shiftInTeam', { name: shiftType.name, teamName: team.name });

  return (
    <Note
      tone="warning"
      title={t('myShifts.overlap.title', {
        count: overlaps.length,
        date: formatDate(laterShift.date),
      })}
      message={t('myShifts.overlap.message', {
        shift: describeShift(shift),
        laterShift: describeShift(laterShift),
      })}
    />
  );
}
