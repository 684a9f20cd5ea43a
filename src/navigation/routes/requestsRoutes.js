import { ShiftRequestsScreen } from '../../screens/ShiftRequestsScreen';
import { SwapShiftScreen } from '../../screens/SwapShiftScreen';

export const requestsRoutes = [
  { name: 'ShiftRequests', component: ShiftRequestsScreen },
  { name: 'SwapShift', component: SwapShiftScreen },
];
