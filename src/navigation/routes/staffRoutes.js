import { AddStaffScreen } from '../../screens/AddStaffScreen';
import { StaffDetailScreen } from '../../screens/StaffDetailScreen';

export const staffRoutes = [
  { name: 'AddStaff', component: AddStaffScreen },
  { name: 'StaffDetail', component: StaffDetailScreen },
];
