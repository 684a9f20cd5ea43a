import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8080;

function getDevServerUrl() {
  if (Platform.OS !== 'web') {
    const [expoHostname] = Constants.expoConfig.hostUri.split(':');
    return `http://${expoHostname}:${DEV_SERVER_PORT}`;
  }
  // Under `expo start` Metro serves the page. The dev server itself serves the web export.
  return __DEV__ ? `http://${window.location.hostname}:${DEV_SERVER_PORT}` : window.location.origin;
}

export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();
