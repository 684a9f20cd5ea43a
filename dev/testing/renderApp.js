import { act, cleanupAsync, render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createTestServices, restartServices, settleApp } from './createTestServices';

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

/** A cold start on the same phone. `app` is the result of `renderApp`. */
export async function restartApp(app) {
  await cleanupAsync();
  const services = await restartServices(app);
  await mountApp(services);
  return { ...app, services };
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
