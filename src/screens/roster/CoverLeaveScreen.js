import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, Skeleton } from '../../components/common';
import { CoverStep } from '../../components/findCover/CoverStep';
import { CoverSummary } from '../../components/findCover/CoverSummary';
import { useRosterList } from '../../hooks/roster/rosters';
import { useMemberAssignments } from '../../hooks/staff/members';
import { formatDateRange } from '../../utils/format/formatDates';
import { isDateInRange } from '../../utils/time/dates';

/**
 * Leads through each shift that a member has from `startDate` to `endDate`, in any roster. `firstStep`
 * is the outcome of an earlier shift of the same leave.
 */
export function CoverLeaveScreen({ navigation, route }) {
  const { membershipId, startDate, endDate, firstStep } = route.params;
  const { t } = useTranslation();
  const assignmentsQuery = useMemberAssignments({ membershipId, startDate, endDate });
  const { query: rostersQuery, includeDate } = useRosterList();
  const [doneSteps, setDoneSteps] = useState(firstStep ? [firstStep] : []);
  useEffect(() => includeDate(startDate), [includeDate, startDate]);

  const rosters = rostersQuery.data ?? [];
  const remainingDates = (assignmentsQuery.data ?? [])
    .map(({ date }) => date)
    .filter((date) => !doneSteps.some((step) => step.date === date));
  const [date] = remainingDates;
  const roster = date && rosters.find((candidate) => isDateInRange(date, candidate));

  if (roster) {
    return (
      <CoverStep
        key={date}
        rosterId={roster.id}
        membershipId={membershipId}
        date={date}
        stepIndex={doneSteps.length}
        stepCount={doneSteps.length + remainingDates.length}
        onDone={(outcome) => setDoneSteps([...doneSteps, { date, ...outcome }])}
        onError={() => setDoneSteps((steps) => steps.filter((step) => step.date !== date))}
      />
    );
  }

  const outcomes = doneSteps.filter((step) => step.shiftType);
  const outdatedRosters = rosters.filter(
    (candidate) =>
      candidate.version > 0 &&
      candidate.status === 'draft' &&
      outcomes.some((step) => isDateInRange(step.date, candidate)),
  );
  // With one roster, nothing remains here to come back to.
  const openScreen = outdatedRosters.length === 1 ? navigation.replace : navigation.navigate;
  const footer = (
    <>
      {outdatedRosters.map(({ id, ...period }) => (
        <Button key={id} onPress={() => openScreen('Review', { rosterId: id })}>
          {t('findCover.steps.review', {
            count: outdatedRosters.length,
            dates: formatDateRange(period.startDate, period.endDate),
          })}
        </Button>
      ))}
      <Button
        mode={outdatedRosters.length > 0 ? 'outlined' : 'contained'}
        onPress={() => navigation.goBack()}
      >
        {t('common.done')}
      </Button>
    </>
  );
  return (
    <Screen
      title={t('findCover.steps.title')}
      queries={[assignmentsQuery, rostersQuery]}
      footer={!date && footer}
    >
      {date ? (
        <Skeleton rowCount={3} />
      ) : (
        <CoverSummary outcomes={outcomes} needsPublish={outdatedRosters.length > 0} />
      )}
    </Screen>
  );
}
