import { AcknowledgmentsScreen } from '../../screens/AcknowledgmentsScreen';
import { ReviewScreen } from '../../screens/ReviewScreen';

export const reviewRoutes = [
  { name: 'Review', component: ReviewScreen },
  { name: 'Acknowledgments', component: AcknowledgmentsScreen },
];
