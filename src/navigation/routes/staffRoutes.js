import { AddStaffScreen } from '../../screens/AddStaffScreen';

export const staffRoutes = [{ name: 'AddStaff', component: AddStaffScreen }];
