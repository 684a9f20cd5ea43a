import { AvailabilityScreen } from '../../screens/AvailabilityScreen';
import { StaffAvailabilityScreen } from '../../screens/StaffAvailabilityScreen';

export const availabilityRoutes = [
  { name: 'Availability', component: AvailabilityScreen },
  { name: 'StaffAvailability', component: StaffAvailabilityScreen },
];
