// Starts the current app on what release 1.0.0 stored: see server/testdata/release1/README.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { userEvent } from '@testing-library/react-native';

import manifest from '../../server/testdata/release1/manifest.json';
import { createTestServices, restartServices } from './createTestServices';
import managerStorage from './release1/managerStorage.json';
import staffStorage from './release1/staffStorage.json';
import { restartApp } from './renderApp';

const STORAGE_BY_ROLE = { manager: managerStorage, staff: staffStorage };

/** The ids in the stored data, by name: `RELEASE_IDS.members.Ben`. */
export const RELEASE_IDS = manifest;

async function createReleasePhone(role) {
  const { 'evenrota.sessionToken': token, ...items } = STORAGE_BY_ROLE[role];
  const environment = createTestServices({
    now: manifest.capturedAt,
    device: { cacheStorage: AsyncStorage },
    prepareServer: (server) => server.setReachable(false),
  });
  await environment.device.tokenStorage.setToken(token);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(items));
  return environment;
}

/**
 * Like `createTestServices`, offline and with the session restored from the release's storage.
 *
 * @param {'manager'|'staff'} role
 */
export async function createUpgradedServices(role) {
  const environment = await createReleasePhone(role);
  const services = await restartServices(environment);
  await services.session.restore();
  return { ...environment, services };
}

/**
 * Like `renderApp`, offline and on the release's storage.
 *
 * @param {'manager'|'staff'} role
 */
export async function renderUpgradedApp(role) {
  const app = await restartApp(await createReleasePhone(role));
  return { ...app, user: userEvent.setup() };
}
