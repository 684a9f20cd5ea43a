import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { pressButton } from './fixtures';
import { SERVER_ERROR } from './server';

/** In capture order. The last one is the default, in which the page is left. */
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

const MAXIMUM_ATTEMPT_COUNT = 5;

/** Repeats the screenshot until two in a row match. A spinner never settles, hence the limit. */
async function takeSettledScreenshot(page) {
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function saveVariants(page, name) {
  const directory = path.join('screenshots', path.basename(test.info().file, '.screenshots.js'));
  await mkdir(directory, { recursive: true });
  // A phone has no pointer, so nothing may be hovered.
  await page.mouse.move(0, 0);
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    const image = await takeSettledScreenshot(page);
    await writeFile(path.join(directory, `${name}-${colorScheme}-${width}.png`), image);
  }
}

function getSkeletons(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** Once the page has loaded, saves `screenshots/AREA/NAME-SCHEME-WIDTH.png` for each variant. */
export async function captureScene(page, name) {
  await expect(getSkeletons(page)).toHaveCount(0);
  await saveVariants(page, name);
}

/** Once a skeleton is shown, captures it as `NAME-loading`. */
export async function captureLoadingScene(page, name) {
  await expect(getSkeletons(page)).not.toHaveCount(0);
  await saveVariants(page, `${name}-loading`);
}

/** Captures the current screen as `NAME-offline`, then reconnects. */
export async function captureOfflineScene(page, name) {
  await expect(getSkeletons(page)).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).not.toHaveCount(0);
  await saveVariants(page, `${name}-offline`);
  await page.context().setOffline(false);
  await expect(page.getByText('You’re offline')).toHaveCount(0);
}

/** Captures the current screen as `NAME` and `NAME-offline`. */
export async function captureOnlineAndOfflineScenes(page, name) {
  await captureScene(page, name);
  await captureOfflineScene(page, name);
}

/** Keeps a stalled request from timing out while its scene is being captured. */
function disableRequestTimeout(page) {
  const ignoreTimeout = () => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  };
  return Promise.all([page.addInitScript(ignoreTimeout), page.evaluate(ignoreTimeout)]);
}

/**
 * Presses `buttonName`, and captures `NAME-saving` and `NAME-save-error` by stalling, then failing,
 * the write that it sends. The write never reaches the server.
 */
export async function captureWriteScenes(page, name, buttonName) {
  const stalledRoutes = [];
  const stallWrite = (route) =>
    route.request().method() === 'GET' ? route.fallback() : stalledRoutes.push(route);

  await disableRequestTimeout(page);
  await page.route('**', stallWrite);
  await pressButton(page, buttonName);
  await expect.poll(() => stalledRoutes.length).toBeGreaterThan(0);
  await saveVariants(page, `${name}-saving`);

  await Promise.all(stalledRoutes.map((route) => route.fulfill(SERVER_ERROR)));
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
  await saveVariants(page, `${name}-save-error`);

  await page.unroute('**', stallWrite);
  // The error may be inline, or its toast may have timed out.
  await page
    .getByRole('button', { name: 'Dismiss' })
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
}

/** Captures a form, sheet or dialog as it is, offline, and as `captureWriteScenes` does. */
export async function captureFormScenes(page, name, buttonName) {
  await captureOnlineAndOfflineScenes(page, name);
  await captureWriteScenes(page, name, buttonName);
}

/** Reloads the page without the offline cache, which would hide a loading or error state. */
async function restartWithoutCache(page) {
  // A page of the same origin without the app, which could write the cache again.
  await page.goto('/healthz');
  await page.evaluate(() => window.localStorage.removeItem('evenrota.offlineCache'));
  await page.goto('/');
}

/**
 * Captures `NAME-loading` and `NAME-error` by stalling, then failing, the requests that match
 * `url`. `openScreen` navigates from a fresh start to the screen, which is left loaded.
 */
export async function captureLoadingAndErrorScenes(page, name, url, openScreen) {
  await disableRequestTimeout(page);
  await page.route(url, () => {});
  await restartWithoutCache(page);
  await openScreen?.();
  await captureLoadingScene(page, name);

  await page.route(url, (route) => route.fulfill(SERVER_ERROR));
  await restartWithoutCache(page);
  await openScreen?.();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await saveVariants(page, `${name}-error`);

  await page.unroute(url);
  await retryButton.click();
}
