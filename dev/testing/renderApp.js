import { act, cleanupAsync, render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { getTeamsQuery } from '../../src/services/sharedQueries';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createTestServices, restartServices, settleApp } from './createTestServices';

export { advanceTime, foregroundApp, settleApp } from './createTestServices';

/**
 * Renders the real app over the in-memory API.
 *
 * @param {object} [options] Any other option is one of `createTestServices`.
 * @param {string} [options.route] The stack screen or tab at which the app starts, with `params`.
 * @param {string} [options.parentRoute] The screen or tab beneath a stack screen. The default is
 *   cheap to render.
 */
export async function renderApp({ route, params, parentRoute = 'TeamPicker', ...options } = {}) {
  const environment = createTestServices(options);
  const { services } = environment;
  if (route) await prefetchTeams(services);
  await mountApp(services, route && buildNavigationState(route, params, parentRoute));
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
  const stackRoute = buildStackRoute(route, params);
  await act(async () =>
    navigationRef.navigate(stackRoute.name, stackRoute.params, { pop: isTab(route) }),
  );
  await settleApp();
}

/** Returns the focused route's `{ name, params }`. */
export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

function isTab(route) {
  return route.endsWith('Tab');
}

function buildStackRoute(route, params) {
  return isTab(route)
    ? { name: 'Main', params: { screen: route, params } }
    : { name: route, params };
}

function buildNavigationState(route, params, parentRoute) {
  const parentRoutes = isTab(route) ? [] : [buildStackRoute(parentRoute)];
  return { routes: [...parentRoutes, buildStackRoute(route, params)] };
}

/** The navigator has a team's screens only while that team is in the cache. */
async function prefetchTeams({ api, queryClient, session }) {
  await session.restore();
  if (useSessionStore.getState().token) await queryClient.prefetchQuery(getTeamsQuery(api));
}

async function mountApp(services, initialNavigationState) {
  render(<App services={services} initialNavigationState={initialNavigationState} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await settleApp();
}
