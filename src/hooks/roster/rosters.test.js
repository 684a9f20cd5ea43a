import { screen } from '@testing-library/react-native';

import { buildRoster } from '../../../dev/testing/builders';
import { pressButton, pressInOrder } from '../../../dev/testing/interactions';
import { openRoute, renderApp } from '../../../dev/testing/renderApp';

function renderLongHistory() {
  const startDates = ['2022-03-07', '2024-03-04', '2026-03-02', '2027-03-01'];
  const rosters = startDates.map((startDate) =>
    buildRoster({ id: startDate, startDate, weeks: 1 }),
  );
  return renderApp({ rosters });
}

test('Roster and then Staff request only recent rosters, and 12 weeks of earlier leave', async () => {
  const { server } = await renderLongHistory();

  await openRoute('StaffTab');

  const listStartDates = (operationId) =>
    new Set(server.getRequests(operationId).map(({ parameters }) => parameters.startDate));
  expect(listStartDates('listRosters')).toEqual(new Set(['2027-02-01']));
  expect(listStartDates('listLeave')).toEqual(new Set(['2026-12-07', '2027-03-01']));
});

test('a roster’s leave is requested without waiting for the roster', async () => {
  const { server } = await renderLongHistory();
  server.holdNextResponse('getRoster');

  await pressButton('Previous week');

  expect(server.getRequests('listLeave').at(-1).parameters.endDate).toBe('2026-03-09');
});

test('Previous week continues into rosters that were not loaded', async () => {
  await renderLongHistory();

  await pressButton('Previous week');
  await pressButton('Previous week');

  expect(screen.getByText(/^4 – 10 March/)).toBeOnTheScreen();
});

test('a link to an old date opens its roster', async () => {
  await renderLongHistory();

  await openRoute('RosterTab', { date: '2022-03-08' });

  expect(screen.getByText(/^7 – 13 March/)).toBeOnTheScreen();
});

test('the list of rosters loads older ones until there are none', async () => {
  const { user } = await renderLongHistory();

  await pressInOrder(user, /^1 – 7 March/, /^Show older/, /^Show older/, /^Show older/);

  expect(screen.getByText(/^7 – 13 March/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Show older/)).toBeNull();
});
