import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterWeek } from '../../hooks/roster/useRosterWeek';
import { Button } from '../common';
import { MonthGrid } from '../roster/month/MonthGrid';
import { PeriodSwitcher } from '../roster/PeriodSwitcher';
import { RosterGrid } from '../roster/RosterGrid';

/**
 * The whole roster, in which a tap opens a week. Memoised, so that progress updates do not take time
 * from the search.
 */
export const PreviewGrid = memo(function PreviewGrid({ context, proposedAssignments }) {
  const { t } = useTranslation();
  const { roster } = context;
  const week = useRosterWeek([roster]);
  const [isWeekOpen, setIsWeekOpen] = useState(false);

  function handleWeekPress(dates) {
    week.selectPeriod(dates);
    setIsWeekOpen(true);
  }

  if (roster.weeks > 1 && !isWeekOpen) {
    // An outline tells proposed shifts from saved ones, and is only clutter where none is saved.
    const hasSavedShifts = context.assignments.length > proposedAssignments?.length;
    return (
      <MonthGrid
        context={context}
        proposedAssignments={hasSavedShifts ? proposedAssignments : undefined}
        onWeekPress={handleWeekPress}
      />
    );
  }

  return (
    <>
      <PeriodSwitcher week={week} />
      <RosterGrid context={context} dates={week.dates} proposedAssignments={proposedAssignments} />
      {isWeekOpen && (
        <Button
          compact
          mode="text"
          icon="calendar-month-outline"
          onPress={() => setIsWeekOpen(false)}
        >
          {t('autoFill.showWholeRoster')}
        </Button>
      )}
    </>
  );
});
