import { useAvailability } from '../../hooks/availability/availability';
import { useLeave } from '../../hooks/availability/leave';
import { Screen } from '../common';
import { AddLeaveButton } from './AddLeaveButton';
import { LeaveSection } from './LeaveSection';
import { WeeklyAvailability } from './WeeklyAvailability';

/** A `Screen` of one member's weekly availability and leave, for that member or a manager. */
export function AvailabilityEditor({ membershipId, ...screenProps }) {
  const availabilityQuery = useAvailability();
  const leaveQuery = useLeave();
  const memberLeave = leaveQuery.data?.filter((entry) => entry.membershipId === membershipId);

  return (
    <Screen
      queries={[availabilityQuery, leaveQuery]}
      footer={<AddLeaveButton membershipId={membershipId} memberLeave={memberLeave} />}
      {...screenProps}
    >
      <WeeklyAvailability membershipId={membershipId} availability={availabilityQuery.data} />
      <LeaveSection membershipId={membershipId} memberLeave={memberLeave} />
    </Screen>
  );
}
