import { AutoFillScreen } from '../../screens/AutoFillScreen';

export const autoFillRoutes = [{ name: 'AutoFill', component: AutoFillScreen }];
