import { screen } from '@testing-library/react-native';

import { buildLeave, buildPublication, buildSnapshot } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

/** Ben worked from 27 February to 3 March but for a day of leave, and has two shifts this week. */
function renderMidMarch() {
  const publishRow = (startDate, row) =>
    buildPublication({
      rosterId: startDate,
      snapshot: buildSnapshot({ startDate, rows: { B: row } }),
    });
  return renderApp({
    role: 'staff',
    now: '2027-03-15T05:00:00Z',
    endedPublications: [publishRow('2027-02-27', 'MMMMM')],
    publications: [publishRow('2027-03-15', 'MN')],
    leave: [buildLeave({ startDate: '2027-03-02' })],
  });
}

test('the month’s hours include its days in rosters that have ended, less leave', async () => {
  await renderMidMarch();

  await pressButton('This week, 2 shifts · 16 h, show month');

  expect(screen.getByLabelText('March, 4 shifts · 32 h, show week')).toBeOnTheScreen();
});

test('the month shows its stored days but no hours while its earlier days cannot be loaded', async () => {
  const { server } = await renderMidMarch();
  server.failAll('listPublishedShifts', { status: 500, code: 'internal_error' });

  await pressButton(/show month$/);

  expect(screen.getByLabelText('March, show week')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 16 March, Night')).toBeOnTheScreen();
});
