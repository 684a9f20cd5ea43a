import { MyShiftsScreen } from '../../screens/MyShiftsScreen';
import { ShiftDetailScreen } from '../../screens/ShiftDetailScreen';

export const myShiftsRoutes = [
  { name: 'MyShifts', component: MyShiftsScreen },
  { name: 'ShiftDetail', component: ShiftDetailScreen },
];
