import { screen } from '@testing-library/react-native';

import { NIGHT } from '../../../dev/testing/builders';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

const renderSets = (shiftTypes = []) => renderApp({ route: 'ReadyMadeShifts', shiftTypes });

const listShiftNames = (server) => server.data.shiftTypes.map(({ name }) => name);

async function addShifts(user) {
  await user.press(screen.getByLabelText(/^Add \d shifts?$/));
  await settleApp();
}

test.each([
  ['Ward', ['Morning', 'Evening', 'Night']],
  ['Cafe', ['Opening', 'Lunch', 'Closing']],
  ['Clinic', ['Early', 'Late', 'Saturday']],
  ['Security', ['Day', 'Night']],
])('adds the shifts of the %s set', async (label, expectedNames) => {
  const { user, server } = await renderSets();

  await user.press(screen.getByText(label));
  await addShifts(user);

  expect(listShiftNames(server)).toEqual(expectedNames);
});

test('a ready-made night counts towards fairness and needs someone every day', async () => {
  const { user, server } = await renderSets();

  await addShifts(user);

  expect(server.data.shiftTypes.at(-1)).toMatchObject({
    category: 'night',
    unpopular: true,
    requiredCounts: [1, 1, 1, 1, 1, 1, 1],
  });
});

test('the care home set adds the missing skills, and needs a nurse on each shift', async () => {
  const skills = [{ id: 'own', name: 'NURSE' }];
  const { user, server } = await renderApp({ route: 'ReadyMadeShifts', shiftTypes: [], skills });

  await user.press(screen.getByText('Care home'));
  await addShifts(user);

  const skillMinimums = [{ skillId: 'own', count: 1 }];
  expect(server.data.skills.map(({ name }) => name)).toEqual(['NURSE', 'Senior carer', 'Carer']);
  expect(server.data.shiftTypes).toMatchObject([
    { name: 'Day', skillMinimums },
    { name: 'Night', skillMinimums },
  ]);
});

test('skips a shift whose name the team already uses, in any case', async () => {
  const { user, server } = await renderSets([{ ...NIGHT, name: 'NIGHT' }]);

  await addShifts(user);

  expect(listShiftNames(server)).toEqual(['NIGHT', 'Morning', 'Evening']);
});

test('Retry after a lost response adds nothing twice', async () => {
  const { user, server } = await renderSets();
  server.loseNextResponse('createShiftTypes');
  await addShifts(user);

  await user.press(screen.getByText('Retry'));
  await settleApp();

  expect(listShiftNames(server)).toEqual(['Morning', 'Evening', 'Night']);
});

test('“Make my own” opens the shift type editor', async () => {
  const { user } = await renderSets();

  await user.press(screen.getByLabelText('Make my own'));

  expect(getCurrentRoute().name).toBe('ShiftTypeEditor');
});
