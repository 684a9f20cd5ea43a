import { act, cleanup, render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices } from '../../src/services/createServices';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createTestServices, settleApp } from './createTestServices';

export { advanceTime, foregroundApp, settleApp } from './createTestServices';

/**
 * Renders the real app over the in-memory API and opens `route`, a stack screen or a tab, with
 * `params`. The other options are those of `createTestServices`.
 */
export async function renderApp({ route, params, ...options } = {}) {
  const environment = createTestServices(options);
  await mountApp(environment.services);
  if (route) await openRoute(route, params);
  return { ...environment, user: userEvent.setup() };
}

/** A cold start on the same phone: only what `device` and AsyncStorage hold survives. */
export async function restartApp({ server, device }) {
  cleanup();
  useSessionStore.setState({ token: null });
  await mountApp(createServices({ ...device, apiUrl: '', apiAdapter: server.adapter }));
}

export async function openRoute(route, params) {
  await act(async () => {
    if (route.endsWith('Tab'))
      navigationRef.navigate('Main', { screen: route, params }, { pop: true });
    else navigationRef.navigate(route, params);
  });
  await settleApp();
}

/** Returns the focused route's `{ name, params }`. */
export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

async function mountApp(services) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await settleApp();
}
