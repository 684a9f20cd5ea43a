import { screen } from '@testing-library/react-native';

import {
  buildPublication,
  buildPublishedRoster,
  buildRoster,
  buildSnapshot,
} from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

async function openSheet({ roster, snapshot = { rows: { B: 'M' } } } = {}) {
  const app = await renderApp({
    rosters: [buildPublishedRoster({ ...snapshot, ...roster })],
    publications: [buildPublication({ snapshot: buildSnapshot(snapshot) })],
  });
  await app.user.press(screen.getByLabelText('More options'));
  await app.user.press(screen.getByText('Share published version'));
  return { user: app.user, sharing: app.device.sharing };
}

test.each([
  ['Text for a chat', { kind: 'text', text: expect.stringContaining('15:00): Ben') }],
  ['PDF for the wall', { kind: 'pdf', fileName: 'Ward-3_2027-03-01_2027-03-07_v1.pdf' }],
])('“%s” opens the phone’s share sheet', async (title, expectedItem) => {
  const { user, sharing } = await openSheet();

  await user.press(screen.getByText(title));

  expect(sharing.sharedItems).toMatchObject([expectedItem]);
});

test('“One-page PDF” shares a longer roster as one page', async () => {
  const { user, sharing } = await openSheet({ snapshot: { weeks: 2 }, roster: { weeks: 2 } });

  await user.press(screen.getByText('One-page PDF'));

  const [{ fileName, html }] = sharing.sharedItems;
  expect(fileName).toBe('Ward-3_2027-03-01_2027-03-14_v1_month.pdf');
  expect(html.match(/<section>/g)).toHaveLength(1);
});

test('shares the published version, not the draft over it', async () => {
  const { user, sharing } = await openSheet({
    snapshot: { rows: { B: 'M' } },
    roster: { rows: { B: 'N' }, status: 'draft', changeCount: 1 },
  });

  await user.press(screen.getByText('Text for a chat'));

  expect(sharing.sharedItems[0].text).toContain('1 March\nMorning (07:00 – 15:00): Ben\n\n');
});

test('shares only the chosen week', async () => {
  const { user, sharing } = await openSheet({ snapshot: { weeks: 2 } });

  await user.press(screen.getByText('Wk 2'));
  await user.press(screen.getByText('Text for a chat'));

  expect(sharing.sharedItems[0].text).toMatch(/^Ward 3 · 8 – 14 March\n/);
});

test('stays open with a message when the phone cannot share', async () => {
  const { user, sharing } = await openSheet();
  jest.spyOn(sharing, 'sharePdf').mockRejectedValue(new Error('no space left on device'));

  await user.press(screen.getByText('PDF for the wall'));
  await settleApp();

  expect(screen.getByText('Couldn’t share that. Please try again.')).toBeOnTheScreen();
});

test('ignores a second tap while the PDF is being printed', async () => {
  const { user, sharing } = await openSheet();
  const sharePdf = jest.spyOn(sharing, 'sharePdf').mockReturnValue(new Promise(() => {}));

  await user.press(screen.getByText('PDF for the wall'));
  await user.press(screen.getByText('PDF for the wall'));

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test('is not offered for a roster that was never published', async () => {
  const { user } = await renderApp({ rosters: [buildRoster()] });

  await user.press(screen.getByLabelText('More options'));

  expect(screen.queryByText('Share published version')).toBeNull();
});
