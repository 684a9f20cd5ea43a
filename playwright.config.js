import { defineConfig } from '@playwright/test';
import which from 'which';

import { BASE_URL, SERVER_ADDRESS } from './e2e/support/server';

const DISABLED_CHROMIUM_FEATURES = [
  // Each new window would render these address bar popups, even when headless.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last `--disable-features`, so these repeat Playwright's own list.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'flows', testMatch: '*.spec.js', timeout: 120_000 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.js',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testMatch: '*.bench.js', timeout: 900_000 },
  ],
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        // This build has no browser window to create for each context.
        which.sync('chromium-headless-shell', { nothrow: true }) ??
        which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
      ],
    },
  },
  webServer: {
    // Expo takes the project root, `dev`, only after an option that has a value.
    command:
      'expo export --no-minify --platform web --output-dir dist dev && ' +
      'go -C server run ./dev -temporary-database -web-directory ../dev/dist',
    env: { HTTP_ADDRESS: SERVER_ADDRESS },
    url: `${BASE_URL}/healthz`,
    timeout: 900_000,
    // The server drops its database on this signal.
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
