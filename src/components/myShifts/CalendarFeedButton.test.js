import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FEED_ADDRESS = 'api.example.com/calendar-feeds/secret/shifts.ics';

async function openSheet(device) {
  const app = await renderApp({ role: 'staff', device });
  await pressButton('Shifts in your calendar');
  return app;
}

beforeEach(() => {
  Clipboard.setStringAsync.mockClear();
});

test('Add to calendar opens the feed as a subscription', async () => {
  const { device } = await openSheet();

  await pressButton('Add to calendar');

  expect(device.sharing.sharedItems).toEqual([{ kind: 'url', url: `webcal://${FEED_ADDRESS}` }]);
});

test('the address is copied when no app opens it', async () => {
  await openSheet({ sharing: { openUrl: () => Promise.reject(new Error('no handler')) } });

  await pressButton('Add to calendar');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(`https://${FEED_ADDRESS}`);
  expect(screen.getByText(/^No app here opens calendar links/)).toBeOnTheScreen();
});

test('Copy link copies the address', async () => {
  await openSheet();

  await pressButton('Copy link');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(`https://${FEED_ADDRESS}`);
});

test('the address is revoked only after a confirmation', async () => {
  const { server } = await openSheet();

  await pressButton('Turn off my link');
  expect(server.getRequests('revokeCalendarFeed')).toHaveLength(0);
  await pressButton('Turn off');

  expect(server.getRequests('revokeCalendarFeed')).toHaveLength(1);
});
