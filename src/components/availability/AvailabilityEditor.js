import { useAvailability } from '../../hooks/availability/availability';
import { useUpcomingLeave } from '../../hooks/availability/leave';
import { Screen } from '../common';
import { AddLeaveButton } from './AddLeaveButton';
import { LeaveSection } from './LeaveSection';
import { WeeklyAvailability } from './WeeklyAvailability';

/** A `Screen` of one member's weekly availability and leave, for that member or a manager. */
export function AvailabilityEditor({ membershipId, ...screenProps }) {
  const availabilityQuery = useAvailability();
  const leaveQuery = useUpcomingLeave(membershipId);

  return (
    <Screen
      queries={[availabilityQuery, leaveQuery]}
      footer={<AddLeaveButton membershipId={membershipId} />}
      {...screenProps}
    >
      <WeeklyAvailability membershipId={membershipId} availability={availabilityQuery.data} />
      <LeaveSection membershipId={membershipId} upcomingLeave={leaveQuery.data} />
    </Screen>
  );
}
