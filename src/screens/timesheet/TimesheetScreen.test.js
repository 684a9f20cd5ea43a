import { screen } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildMember,
  buildPublication,
  buildPublishedRoster,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const ROWS = { B: 'MM', C: 'M' };

async function openMarch({ hourlyRate = null, roster } = {}) {
  await renderApp({
    route: 'Timesheet',
    members: [AMARA, BEN, buildMember({ id: 'C', displayName: 'Chloe Tan', hourlyRate })],
    rosters: [buildPublishedRoster({ rows: ROWS, ...roster })],
    publications: [buildPublication({ rows: ROWS })],
  });
}

test('a team without rates sees hours and no money', async () => {
  await openMarch();

  expect(screen.getByLabelText('Rostered hours, 24 h')).toBeOnTheScreen();
  expect(screen.queryByText(/Cost|rate/)).toBeNull();
});

test('names the people whom the cost leaves out', async () => {
  await openMarch({ hourlyRate: 1250 });

  expect(screen.getByText('No rate for Ben Carter')).toBeOnTheScreen();
});

test('the note about unpublished changes leads to their Review', async () => {
  await openMarch({ roster: { status: 'draft', changeCount: 2 } });

  await pressButton(/2 changes are not published/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Review' });
});

test('a month without hours has nothing to share', async () => {
  await openMarch();

  await pressButton('Next month');

  expect(screen.getByText('No hours on these dates')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share timesheet')).toBeDisabled();
});
