import { NotificationsScreen } from '../../screens/NotificationsScreen';

export const notificationsRoutes = [{ name: 'Notifications', component: NotificationsScreen }];
