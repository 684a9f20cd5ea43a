import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findOwnRestConflict } from '../../scheduling/requests/requestOptions';
import { createRequestPreviewer } from '../../scheduling/requests/requestPreview';
import { useOwnShifts } from '../myShifts/ownShifts';
import { useShiftText } from '../myShifts/useShiftText';
import { useLatestPublications } from '../review/publications';
import { useConflictText } from '../review/useConflictText';
import { useSkillGapText } from '../review/useSkillGapText';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useRequestSetup } from './shiftRequests';

/**
 * Returns `listWarnings(takenShift)`: a `{ title, detail }` for each working rule of the team that the
 * user would break with a `TakenShift`, for too little rest around a shift in another team, and for each
 * skill that would go missing.
 */
export function useRequestWarnings() {
  const { t } = useTranslation();
  const { id: teamId, membershipId, rules } = useSelectedTeam();
  const { describeConflict } = useConflictText();
  const { describeShiftSkillGap } = useSkillGapText();
  const { describeTimes } = useShiftText();
  const { data: publications } = useLatestPublications();
  const { shiftTypes, skillIds } = useRequestSetup();
  const otherTeamShifts = useOwnShifts().filter((shift) => shift.team.id !== teamId);
  const previewRequest = useMemo(
    () =>
      publications &&
      createRequestPreviewer({ membershipId, skillIds, rules, publications, shiftTypes }),
    [membershipId, skillIds, rules, publications, shiftTypes],
  );

  function describeOtherTeamRest(shift) {
    const conflict = findOwnRestConflict(otherTeamShifts, shift, rules.minRestHours);
    if (!conflict) return null;
    const { ownShift, restMinutes } = conflict;
    return {
      title: t(restMinutes < 0 ? 'requests.otherTeam.overlap' : 'requests.otherTeam.rest', {
        rest: describeConflict({ ...conflict, date: shift.date }).title,
        teamName: ownShift.team.name,
      }),
      detail: `${ownShift.shiftType.name} · ${describeTimes(ownShift)}`,
    };
  }

  return function listWarnings(takenShift) {
    const preview = previewRequest?.(takenShift);
    if (!preview) return [];
    return [
      describeOtherTeamRest(preview.shift),
      ...preview.conflicts.map(describeConflict),
      ...preview.skillGaps.map((gap) => ({ title: describeShiftSkillGap(preview.context, gap) })),
    ].filter(Boolean);
  };
}
