import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { foregroundApp, renderApp } from '../../../dev/testing/renderApp';
import { billing as productionBilling } from '../../services/device/billing';
import { useReceiptStore } from '../../stores/receiptStore';

async function openSheet(options) {
  const app = await renderApp({ route: 'TeamTab', ...options });
  await pressButton('Upgrade');
  return app;
}

async function payWhileServerFails() {
  const app = await openSheet();
  app.server.failNext('submitReceipt', { status: 503, code: 'store_unavailable' });
  await pressButton('Upgrade');
  return app;
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_TERMS_URL;
});

beforeEach(() => useReceiptStore.setState({ unconfirmedPurchase: null }));

test('an approved purchase upgrades the team', async () => {
  await openSheet();

  await pressButton('Upgrade');

  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test.each([
  ['Purchase cancelled', async () => null],
  ['The purchase didn’t go through', () => Promise.reject(new Error('card declined'))],
])('shows "%s" and keeps the plan', async (expectedMessage, purchase) => {
  const { device, server } = await openSheet();
  device.billing.purchase.mockImplementation(purchase);

  await pressButton('Upgrade');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(server.data.teams[0].plan).toBe('free');
});

test('restores an earlier purchase', async () => {
  const { device } = await openSheet();
  device.billing.restore.mockResolvedValue({ store: 'app_store', token: 'earlier' });

  await pressButton('Restore purchase');

  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openSheet();

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('says that purchases are unavailable without an offer', async () => {
  await openSheet({ device: { billing: productionBilling } });

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('Retry confirms a paid receipt without a second purchase', async () => {
  const { device } = await payWhileServerFails();

  await pressButton('Retry');

  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  expect(device.billing.purchase).toHaveBeenCalledTimes(1);
});

test('closes when a paid receipt is confirmed on foreground', async () => {
  await payWhileServerFails();

  await foregroundApp();

  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  expect(screen.queryByText('Monthly')).toBeNull();
});

test('explains a refused receipt and never resends it', async () => {
  const { server } = await openSheet();
  server.failAll('submitReceipt', { status: 409, code: 'receipt_in_use' });
  await pressButton('Upgrade');

  await foregroundApp();

  expect(screen.getByText(/already covers another team/)).toBeOnTheScreen();
  expect(server.getRequests('submitReceipt')).toHaveLength(1);
});

test('hides Terms when its address is unset', async () => {
  await openSheet();

  expect(screen.queryByText('Terms')).toBeNull();
});

test('opens the configured Terms address', async () => {
  process.env.EXPO_PUBLIC_TERMS_URL = 'https://example.com/terms';
  const { device } = await openSheet();

  await pressButton('Terms');

  expect(device.sharing.sharedItems).toMatchObject([{ url: 'https://example.com/terms' }]);
});
