import { screen } from '@testing-library/react-native';

import { buildLeave, buildPublication, buildSnapshot } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { foregroundApp, renderApp } from '../../../dev/testing/renderApp';

function renderRoster(publications) {
  return renderApp({ role: 'staff', route: 'PublishedRosterTab', publications });
}

test('says when the team has never published', async () => {
  await renderRoster([]);

  expect(screen.getByText('No published roster yet')).toBeOnTheScreen();
});

test('keeps showing colleagues’ shifts offline, with the time of the last fetch', async () => {
  const { server } = await renderRoster([buildPublication({ rows: { C: '-N' } })]);
  server.setReachable(false);

  await foregroundApp();

  expect(screen.getByLabelText('Chloe, Tuesday 2 March, Night')).toBeOnTheScreen();
  expect(screen.getByText('Showing the roster as of today, 05:00.')).toBeOnTheScreen();
});

test('shows the user’s approved leave in place of their published shift', async () => {
  const ownLeave = [buildLeave({ startDate: '2027-03-02' })];

  await renderRoster([buildPublication({ rows: { B: '-N', C: '-N' }, ownLeave })]);

  expect(screen.getByLabelText(/^(Ben|You), Tuesday 2 March, .*leave$/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Chloe, Tuesday 2 March, Night')).toBeOnTheScreen();
});

test('shares the roster that is on screen', async () => {
  const snapshot = buildSnapshot({ startDate: '2027-03-08' });
  await renderRoster([
    buildPublication(),
    buildPublication({ rosterId: 'next', version: 3, snapshot }),
  ]);

  await pressButton('Next week');
  await pressButton('Share roster');

  expect(screen.getByText('8 – 14 March · published version 3')).toBeOnTheScreen();
});
