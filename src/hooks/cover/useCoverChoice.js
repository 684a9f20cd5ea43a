import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCover } from '../../scheduling/cover/cover';
import { getSlotShift, rankCoverCandidates } from '../../scheduling/cover/findCover';
import { listGridMembers } from '../../scheduling/roster/weekGrid';
import { getShortNames } from '../../scheduling/shifts/labels';
import { formatDate } from '../../utils/format/formatDates';
import { useRosterHistory } from '../roster/rosters';
import { useTeam } from '../teams/teams';
import { useTimeFormat } from '../time/useTimeFormat';
import { countRemainingPublishes } from '../../scheduling/publications/publishQuota';

/** Returns the team's quota if staff see a version of `roster` that cannot be replaced this month. */
function findUsedQuota(roster, team) {
  const isUsed = team?.quota && countRemainingPublishes(team.quota) === 0;
  return isUsed && roster.version > 0 ? team.quota : null;
}

/**
 * The state of choosing who takes the shift in `slot`, a `CoverSlot`. The first candidate is preselected.
 * `ranking` is null while it loads, and `gapCover` is null for a shift that has a holder.
 */
export function useCoverChoice(context, slot) {
  const { t } = useTranslation();
  const { formatShiftTimes } = useTimeFormat();
  const historyQuery = useRosterHistory(context.roster.id);
  const teamQuery = useTeam();
  const [pressedId, setPressedId] = useState(null);
  const history = historyQuery.data;
  const isFetched = historyQuery.isFetched && teamQuery.isFetched;
  // The ranking waits for the first responses, so that nothing moves or changes during a tap.
  const ranking = useMemo(
    () => (isFetched ? rankCoverCandidates(context, history, slot) : null),
    [context, history, isFetched, slot],
  );
  const shortNames = useMemo(
    () => getShortNames(listGridMembers(context, context.dates)),
    [context],
  );

  const shift = getSlotShift(context, slot);
  const holderName = shortNames.get(slot.membershipId);
  const members = ranking?.candidates.map(({ member }) => member) ?? [];
  return {
    context,
    slot,
    shift,
    ranking,
    historyQuery,
    shortNames,
    holderName,
    title: t(holderName ? 'findCover.titleForHolder' : 'findCover.titleForGap', {
      name: holderName,
      shift: shift.shiftType.name,
    }),
    subtitle: `${formatDate(slot.date)}, ${formatShiftTimes(shift, slot.date)}`,
    usedQuota: findUsedQuota(context.roster, teamQuery.data),
    gapCover: slot.membershipId
      ? null
      : listCover(context, [slot.date]).find(({ shiftTypeId }) => shiftTypeId === slot.shiftTypeId),
    selectedMember: members.find(({ id }) => id === pressedId) ?? members[0],
    selectMember: setPressedId,
  };
}
