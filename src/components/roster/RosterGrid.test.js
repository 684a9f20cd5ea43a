import { screen } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildLeave,
  buildMember,
  buildRoster,
  buildShiftType,
  MONDAY,
  MORNING,
  NIGHT,
} from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';
import { DayColumn } from './week/DayColumn';

// Every cell of the header, the rows and the cover is a DayColumn, so its calls show what rendered.
jest.mock('./week/DayColumn', () => ({
  DayColumn: jest.fn(jest.requireActual('./week/DayColumn').DayColumn),
}));

const TWO_EACH_DAY = [2, 2, 2, 2, 2, 2, 2];

function renderGrid({ rows, dayNotes = [], ...data } = {}) {
  return renderApp({ route: 'RosterTab', rosters: [buildRoster({ rows, dayNotes })], ...data });
}

test('a cell reads its person, day, shift and warning', async () => {
  await renderGrid({ rows: { B: '---NE' } });

  expect(screen.getByLabelText('Ben, Friday 5 March, Evening, rest warning')).toBeOnTheScreen();
});

test('a row shows the week’s hours against the target', async () => {
  await renderGrid({
    rows: { B: 'MM' },
    members: [AMARA, buildMember({ id: BEN.id, weeklyHoursTarget: 37.5 })],
  });

  expect(screen.getByText('16 / 37.5 h')).toBeOnTheScreen();
});

test.each([
  ['approved', 'on annual leave'],
  ['requested', 'no shift, leave requested'],
  ['declined', 'no shift'],
])('a cell with %s leave reads "%s"', async (status, expectedText) => {
  await renderGrid({ leave: [buildLeave({ status })] });

  expect(screen.getByLabelText(`Ben, Monday 1 March, ${expectedText}`)).toBeOnTheScreen();
});

test('a cell reads a wish with the shifts that it names', async () => {
  const wish = { membershipId: BEN.id, date: MONDAY, kind: 'undesired', shiftTypeIds: [NIGHT.id] };

  await renderGrid({ dateAvailability: [wish] });

  expect(
    screen.getByLabelText('Ben, Monday 1 March, no shift, would rather not work Night'),
  ).toBeOnTheScreen();
});

test('a shift under leave that was approved later stays as a conflict', async () => {
  await renderGrid({ rows: { B: 'M' }, leave: [buildLeave()] });

  expect(
    screen.getByLabelText('Ben, Monday 1 March, Morning, conflicts with leave'),
  ).toBeOnTheScreen();
});

test('a removed member’s row is marked', async () => {
  await renderGrid({ rows: { B: 'M' }, members: [AMARA, { ...BEN, active: false }] });

  expect(screen.getByLabelText('Ben Carter, Removed')).toBeOnTheScreen();
});

test('the header marks today and a day with a note', async () => {
  await renderGrid({ dayNotes: [{ date: MONDAY, text: 'Inspection' }] });

  expect(screen.getByLabelText('Monday 1 March, today, has a note')).toBeOnTheScreen();
});

test('a cover row shows assigned against required', async () => {
  await renderGrid({
    rows: { B: 'M' },
    shiftTypes: [{ ...MORNING, requiredCounts: TWO_EACH_DAY }],
  });

  expect(screen.getByLabelText('Cover, Monday 1 March, Morning 1 of 2')).toHaveTextContent('1/2');
});

test('a cover row names the skill that a full shift lacks', async () => {
  const skill = { id: 'nurse', name: 'Nurse' };
  const skillMinimums = [{ skillId: skill.id, count: 1 }];

  await renderGrid({
    rows: { B: 'M', C: 'M' },
    skills: [skill],
    shiftTypes: [{ ...MORNING, requiredCounts: TWO_EACH_DAY, skillMinimums }],
  });

  expect(
    screen.getByLabelText('Cover, Monday 1 March, Morning 2 of 2, needs 1 Nurse'),
  ).toHaveTextContent('Nurse');
});

test('a tap on the cover of a day with one gap opens Find cover for that gap', async () => {
  const { user } = await renderGrid({
    rows: { B: 'N' },
    shiftTypes: [{ ...MORNING, requiredCounts: TWO_EACH_DAY }, NIGHT],
  });

  await user.press(
    screen.getByLabelText('Cover, Monday 1 March, Morning 0 of 2, Night 1 assigned'),
  );

  expect(await screen.findByText('Find cover for Morning')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Give to /)).toBeOnTheScreen();
});

test('a tap on the cover of a day with several gaps asks which one to fill', async () => {
  const { user } = await renderGrid({
    shiftTypes: [MORNING, NIGHT].map((shiftType) => ({
      ...shiftType,
      requiredCounts: TWO_EACH_DAY,
    })),
  });

  await user.press(screen.getByLabelText(/^Cover, Monday/));
  await user.press(screen.getByRole('button', { name: /^Night/ }));

  expect(await screen.findByText('Find cover for Night')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Give to /)).toBeOnTheScreen();
});

test('more than three cover rows collapse to a summary that expands', async () => {
  const shiftTypes = ['Early', 'Middle', 'Late', 'Twilight'].map((name) =>
    buildShiftType({ id: name, name, requiredCounts: TWO_EACH_DAY }),
  );
  const { user } = await renderGrid({ shiftTypes });
  expect(screen.getByLabelText('Cover, Monday 1 March, Total 0 of 8')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Cover, Monday.*Late 0 of 2/)).toBeNull();

  await user.press(screen.getByLabelText('Cover by shift'));

  expect(screen.getByLabelText(/^Cover, Monday.*Late 0 of 2/)).toBeOnTheScreen();
});

test('a team of 200 renders only the rows near the screen', async () => {
  const members = Array.from({ length: 200 }, (_, index) => buildMember({ id: `P${index}` }));

  await renderGrid({ members });

  expect(screen.getAllByLabelText(/, Monday 1 March, no shift$/).length).toBeLessThan(40);
});

test('one edit re-renders only its own cell and that day’s cover', async () => {
  const { user } = await renderGrid({ rows: { A: 'MM', B: '-M', C: 'NE' } });
  await user.press(screen.getByLabelText('Quick assign'));
  DayColumn.mockClear();

  await user.press(screen.getByLabelText('Ben, Monday 1 March, no shift'));
  await settleApp();

  const renderedColumns = DayColumn.mock.calls.map(([{ label }]) => label);
  expect(renderedColumns).toEqual([
    'Ben, Monday 1 March, Morning',
    expect.stringMatching(/^Cover, Monday 1 March/),
  ]);
});
