import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAvailability } from '../../hooks/availability/availability';
import { useUpcomingDateAvailability } from '../../hooks/availability/dateAvailability';
import { useUpcomingLeave } from '../../hooks/availability/leave';
import { useDateSelection } from '../../hooks/availability/useDateSelection';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { Screen, SegmentedControl, UnsavedChangesDialog } from '../common';
import { AddLeaveButton } from '../leave/AddLeaveButton';
import { LeaveSection } from '../leave/LeaveSection';
import { DateAvailability } from './DateAvailability';
import { DateSelectionButtons } from './DateSelectionButtons';
import { WeeklyAvailability } from './WeeklyAvailability';

const SECTIONS = ['weekly', 'dates', 'leave'];

/**
 * A `Screen` of one member's availability and leave, for that member or a manager. The route's
 * `section` parameter selects what it shows.
 */
export function AvailabilityEditor({ membershipId, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = useRoute().params?.section ?? 'weekly';
  const availabilityQuery = useAvailability();
  const datesQuery = useUpcomingDateAvailability(membershipId);
  const leaveQuery = useUpcomingLeave(membershipId);
  const dateSelection = useDateSelection(membershipId, datesQuery.data);
  const hasSelectedDates = dateSelection.dates.length > 0;
  const guard = useUnsavedChangesGuard(hasSelectedDates);
  const showSection = (value) => navigation.setParams({ section: value });

  return (
    <Screen
      queries={[availabilityQuery, datesQuery, leaveQuery]}
      footer={
        section === 'dates' ? (
          hasSelectedDates && <DateSelectionButtons selection={dateSelection} />
        ) : (
          <AddLeaveButton membershipId={membershipId} onOpen={() => showSection('leave')} />
        )
      }
      {...screenProps}
    >
      <SegmentedControl
        label={t('common.tabs.availability')}
        options={SECTIONS.map((value) => ({ value, label: t(`availability.sections.${value}`) }))}
        value={section}
        onValueChange={showSection}
      />
      {section === 'weekly' && (
        <WeeklyAvailability membershipId={membershipId} availability={availabilityQuery.data} />
      )}
      {section === 'dates' && (
        <DateAvailability
          entries={datesQuery.data}
          leave={leaveQuery.data}
          selection={dateSelection}
        />
      )}
      {section === 'leave' && (
        <LeaveSection membershipId={membershipId} upcomingLeave={leaveQuery.data} />
      )}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
