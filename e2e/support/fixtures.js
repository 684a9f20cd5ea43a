import { test as baseTest, expect } from '@playwright/test';

import { resolveLocalTime } from '../../src/utils/time/timeZones';

/** Runs in the page before each load. After a reload the app keeps what it has stored itself. */
function storeSession({ token, teamId }) {
  if (localStorage.length > 0) return;
  localStorage.setItem('evenrota.sessionToken', token);
  localStorage.setItem('evenrota.selectedTeam', JSON.stringify({ state: { teamId }, version: 0 }));
}

export const test = baseTest.extend({
  /**
   * `openApp(user?, team?, options?)` returns the page of a separate phone, on which `user` is signed
   * in and `team` is open. `options.clock` is a `{ date, time }` in the team's time zone, from which
   * the phone's clock runs. Other options go to the browser context. An uncaught error in the page
   * fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (user, team, { clock, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      if (user) {
        await page.addInitScript(storeSession, { token: user.token, teamId: team?.id ?? null });
      }
      if (clock) await setPhoneClock(page, team, clock);
      await page.goto('/');
      if (team) await expect(page.getByRole('tablist')).toBeVisible();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Runs in the page. Without the Date header of responses, the app keeps to the phone's clock. */
function hideServerTime() {
  const { getAllResponseHeaders } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.getAllResponseHeaders = function getHeadersWithoutDate() {
    return getAllResponseHeaders.call(this).replace(/^date: .*\r\n/m, '');
  };
}

async function setPhoneClock(page, { timeZone }, { date, time }) {
  await page.addInitScript(hideServerTime);
  await page.clock.setSystemTime(resolveLocalTime(date, time, timeZone));
}

/** Restarts the app with the phone's clock running from `time` on `date`, in the team's time zone. */
export async function restartAppAt(page, team, date, time) {
  await setPhoneClock(page, team, { date, time });
  await page.reload();
}

/** Keeps the page's next request to `urlPattern` from the server until the returned function is called. */
export async function holdNextRequest(page, urlPattern) {
  let releaseRequest;
  const released = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  await page.route(urlPattern, (route) => released.then(() => route.continue()), { times: 1 });
  return releaseRequest;
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Presses the button whose whole name is, or matches, `name`. `scope` is a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Counts the taps that the page receives from now on. Returns a function that reads the count. */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
