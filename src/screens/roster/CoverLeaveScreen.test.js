import { screen } from '@testing-library/react-native';

import { buildLeave, buildRoster } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { NIGHT } from '../../../dev/testing/schedulingBuilders';

const PERIOD = { membershipId: 'B', startDate: '2027-03-05', endDate: '2027-03-06' };

async function renderSteps(params) {
  const { server } = await renderApp({
    route: 'CoverLeave',
    params: { ...PERIOD, ...params },
    rosters: [buildRoster({ rows: { B: '----NN' } })],
    leave: [buildLeave(PERIOD)],
  });
  await advanceTime(1000);
  return { server };
}

test('a double tap cannot give the next shift away', async () => {
  await renderSteps();

  await pressButton('Give to Chloe');

  expect(screen.getByText('Shift 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Give to/ })).toBeDisabled();
});

test('counts the shift that Off sick has already covered', async () => {
  await renderSteps({ firstStep: { date: '2027-03-04', shiftType: NIGHT } });

  expect(screen.getByText('Shift 2 of 3')).toBeOnTheScreen();
});

test('returns to a shift whose edit is refused', async () => {
  const { server } = await renderSteps();
  server.failNext('updateAssignments', { status: 409, code: 'double_booking' });

  await pressButton('Give to Chloe');

  expect(screen.getByText('Shift 1 of 2')).toBeOnTheScreen();
});
