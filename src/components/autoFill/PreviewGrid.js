import { memo } from 'react';

import { useRosterWeek } from '../../hooks/roster/useRosterWeek';
import { PeriodSwitcher } from '../roster/PeriodSwitcher';
import { RosterGrid } from '../roster/RosterGrid';

/** Memoised, so that progress updates do not take time from the search. */
export const PreviewGrid = memo(function PreviewGrid({ context, proposedAssignments }) {
  const week = useRosterWeek([context.roster]);

  return (
    <>
      <PeriodSwitcher week={week} />
      <RosterGrid context={context} dates={week.dates} proposedAssignments={proposedAssignments} />
    </>
  );
});
