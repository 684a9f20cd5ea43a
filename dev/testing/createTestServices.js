import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { DataProvider } from '../../src/components/data/DataProvider';
import '../../src/i18n';
import { createServices } from '../../src/services/createServices';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useLinkSuggestionStore } from '../../src/stores/linkSuggestionStore';
import {
  useKnownNotificationStore,
  useTappedNotificationStore,
} from '../../src/stores/notificationStores';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { useRosterEditStore } from '../../src/stores/rosterEditStore';
import { useSelectedTeamStore } from '../../src/stores/selectedTeamStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createFakeSharing } from '../fakes/createFakeSharing';
import { createInMemoryApi } from '../inMemoryApi';
import { buildApiData } from './builders';

/** Before the Morning shift on the first day of the builders' roster. */
const DEFAULT_NOW = '2027-03-01T05:00:00Z';
const SETTLE_DURATION_MS = 50;
const SETTLE_ROUND_COUNT = 3;

const STORES = [
  useConnectivityStore,
  useKnownNotificationStore,
  useLinkSuggestionStore,
  usePreferencesStore,
  useRosterEditStore,
  useSelectedTeamStore,
  useSessionStore,
  useTappedNotificationStore,
];

const appStateListeners = new Set();
let servers = [];

beforeEach(async () => {
  servers = [];
  resetStores();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  expect(servers.flatMap((server) => server.contractViolations)).toEqual([]);
});

/**
 * Starts fake timers and builds the real services over the in-memory API and a fake phone.
 *
 * @param {object} [options] Any other option overrides the API's data: see `buildApiData`.
 * @param {string} [options.now]
 * @param {boolean} [options.isSignedIn]
 * @param {string|null} [options.teamId] The selected team. Defaults to the first.
 * @param {object} [options.preferences]
 * @param {object} [options.device] Replaces device services.
 * @param {(server: object) => void} [options.prepareServer] Runs before the first request.
 */
export function createTestServices({
  now = DEFAULT_NOW,
  isSignedIn = true,
  teamId,
  preferences = {},
  device: deviceOverrides,
  prepareServer,
  ...dataOverrides
} = {}) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'performance', 'queueMicrotask'],
  });

  const server = createInMemoryApi(buildApiData(dataOverrides));
  servers.push(server);
  prepareServer?.(server);

  usePreferencesStore.setState(preferences);
  useSelectedTeamStore.setState({
    teamId: teamId === undefined ? (server.data.teams[0]?.id ?? null) : teamId,
  });

  const device = { ...createFakeDevice(isSignedIn ? 'stored-token' : null), ...deviceOverrides };
  return { server, device, services: connectServices(server, device) };
}

/** Builds the services of a new process: only what `device` and AsyncStorage hold survives. */
export async function restartServices({ server, device }) {
  // Resetting a persisted store overwrites its stored state.
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedItems);
  return connectServices(server, device);
}

/** Renders a hook inside `DataProvider`. It takes the options of `createTestServices`. */
export async function renderDataHook(useHook, options) {
  const environment = createTestServices(options);
  const view = renderHook(useHook, {
    wrapper: ({ children }) => (
      <DataProvider services={environment.services}>{children}</DataProvider>
    ),
  });
  await settleApp();
  return { ...environment, ...view };
}

/** Advances the fake clock, and lets the promises and renders that become due finish. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests finish, and then those that their renders start. Use it to assert an absence. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await advanceTime(SETTLE_DURATION_MS);
}

/** Sends the app to the background and back, which refetches everything on screen. */
export async function foregroundApp() {
  for (const appState of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  }
  await settleApp();
}

function resetStores() {
  STORES.forEach((store) => store.setState(store.getInitialState()));
}

function connectServices(server, device) {
  return createServices({ ...device, apiUrl: '', apiAdapter: server.adapter });
}

function createFakeDevice(token) {
  let storedToken = token;
  const cacheItems = new Map();
  return {
    appearance: { setTheme: jest.fn() },
    billing: {
      getOffer: jest.fn(async () => ({ price: '£7.99' })),
      purchase: jest.fn(async () => ({ store: 'app_store', token: 'receipt' })),
      restore: jest.fn(async () => null),
    },
    cacheStorage: {
      getItem: async (key) => cacheItems.get(key) ?? null,
      setItem: async (key, value) => cacheItems.set(key, value),
      removeItem: async (key) => cacheItems.delete(key),
    },
    DateTimePicker: (props) => <View {...props} testID="date-time-picker" />,
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    notifications: createFakeNotifications({ permissionStatus: 'granted' }),
    sharing: createFakeSharing(),
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (newToken) => {
        storedToken = newToken;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
  };
}
