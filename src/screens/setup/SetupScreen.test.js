import { screen } from '@testing-library/react-native';

import { AMARA, BEN, buildPattern, CHLOE, MORNING, NIGHT } from '../../../dev/testing/builders';
import { pressButton, pressInOrder } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const renderSetup = (options) => renderApp({ route: 'SetupTab', ...options });

test('a team without shift types gets none until it asks', async () => {
  const { server } = await renderSetup({ shiftTypes: [] });

  expect(screen.getByText('No shift types yet')).toBeOnTheScreen();
  expect(server.data.shiftTypes).toEqual([]);
});

test('shows a shift’s hours and that it runs overnight', async () => {
  await renderSetup();

  expect(screen.getByText('22:00 – 06:00 · 8 h · overnight')).toBeOnTheScreen();
});

test('a shift that ends at midnight is not overnight', async () => {
  await renderSetup({ shiftTypes: [{ ...MORNING, start: '16:00', end: '00:00' }] });

  expect(screen.getByText('16:00 – 00:00 · 8 h')).toBeOnTheScreen();
});

test('leaves out archived shift types', async () => {
  await renderSetup({ shiftTypes: [MORNING, { ...NIGHT, archived: true }] });

  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(screen.queryByText('Night')).toBeNull();
});

test('sums up the people needed in a week', async () => {
  await renderSetup({ shiftTypes: [{ ...MORNING, requiredCounts: [0, 2, 2, 2, 2, 2, 1] }] });

  expect(screen.getByText('11 shifts a week · 88 h')).toBeOnTheScreen();
});

test('counts the active people on a pattern', async () => {
  const members = [
    AMARA,
    { ...BEN, patternId: 'rotation' },
    { ...CHLOE, patternId: 'rotation', active: false },
  ];

  await renderSetup({ members, patterns: [buildPattern()] });

  expect(screen.getByText('4 days · 1 person')).toBeOnTheScreen();
});

test('previews two weeks of a long cycle', async () => {
  await renderSetup({ patterns: [buildPattern({ cycle: Array(84).fill('M') })] });

  expect(screen.getAllByText('07–15')).toHaveLength(14);
  expect(screen.getByText('and 70 more days')).toBeOnTheScreen();
});

test.each([
  ['Night', { name: 'ShiftTypeEditor', params: { shiftTypeId: 'N' } }],
  ['Rotation', { name: 'PatternEditor', params: { patternId: 'rotation' } }],
  ['People needed', { name: 'CoverEditor' }],
])('“%s” opens its editor', async (title, expectedRoute) => {
  const { user } = await renderSetup({ patterns: [buildPattern()] });

  await user.press(screen.getByText(title));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('shows a ready-made set with the people that it needs', async () => {
  const { user } = await renderSetup({ shiftTypes: [] });

  await pressInOrder(user, 'Choose a ready-made set', 'Security', 'Add 2 shifts');

  expect(screen.getByText(/12 h · overnight$/)).toBeOnTheScreen();
  expect(screen.getByText('19 shifts a week · 228 h')).toBeOnTheScreen();
});

test('a team without patterns starts from a ready-made one', async () => {
  const { user } = await renderSetup();

  await pressInOrder(user, 'No patterns yet', 'Weekdays', 'Save pattern');

  expect(screen.getByLabelText(/^Weekdays \(Morning\), 7 days/)).toBeOnTheScreen();
});

test('a pattern takes its people with one tap each', async () => {
  const { user } = await renderSetup({ patterns: [buildPattern()] });

  await pressInOrder(user, 'Choose people', BEN.displayName, CHLOE.displayName, 'Save');

  expect(screen.getByText('4 days · 2 people')).toBeOnTheScreen();
});

test('a shift type can be deleted once its pattern is gone', async () => {
  const { user } = await renderSetup({ patterns: [buildPattern({ cycle: ['N'] })] });
  await pressInOrder(user, 'Night');
  for (const name of ['Delete shift type', 'Open pattern', 'Delete pattern', 'Delete']) {
    await pressButton(name);
  }

  await pressButton('Delete shift type');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: /Evening/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Night/ })).toBeNull();
});

test('staggers everyone on a pattern in one step', async () => {
  const members = [AMARA, ...[BEN, CHLOE].map((member) => ({ ...member, patternId: 'rotation' }))];
  const { server } = await renderSetup({ members, patterns: [buildPattern()] });

  await pressButton('Stagger Rotation');
  await pressButton('Stagger 2 people');

  expect(server.data.members.map((member) => member.patternOffsetDays)).toEqual([0, 0, 2]);
});
