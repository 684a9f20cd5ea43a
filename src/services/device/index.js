import DateTimePicker from '@react-native-community/datetimepicker';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { appearance } from './appearance';
import { billing } from './billing';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** Everything that the app takes from the phone. */
export const deviceServices = {
  appearance,
  billing,
  cacheStorage: AsyncStorage,
  DateTimePicker,
  haptics,
  notifications,
  sharing,
  tokenStorage,
};
