import { buildShift, EVENING, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { isOvernight } from '../../utils/time/clockTimes';
import { isShiftInProgress, sortShiftTypes, suggestCategory } from './shifts';

test('a shift that ends after midnight is overnight', () => {
  expect(isOvernight({ start: '16:00', end: '00:01' })).toBe(true);
});

test('a shift that ends at midnight touches nothing on the next day', () => {
  const shift = buildShift({ date: '2027-03-01', start: '16:00', end: '00:00' });

  expect(shift).toMatchObject({ lastDate: '2027-03-01', endsAt: Date.parse('2027-03-02T00:00Z') });
});

test.each([
  ['07:00', '15:00', 'morning'],
  ['07:00', '19:00', 'morning'],
  ['14:00', '22:00', 'evening'],
  ['17:00', '01:00', 'evening'],
  ['19:00', '07:00', 'night'],
  ['22:00', '06:00', 'night'],
  ['00:00', '08:00', 'night'],
])('%s to %s is preselected as %s', (start, end, expected) => {
  expect(suggestCategory({ start, end })).toBe(expected);
});

test('sorts shift types by start time', () => {
  expect(sortShiftTypes([NIGHT, MORNING, EVENING])).toEqual([MORNING, EVENING, NIGHT]);
});

test('a shift is in progress from its start until just before its end', () => {
  const shift = buildShift();
  const instants = [shift.startsAt - 1, shift.startsAt, shift.endsAt - 1, shift.endsAt];

  expect(instants.map((now) => isShiftInProgress(shift, now))).toEqual([false, true, true, false]);
});

describe('paid minutes', () => {
  const SPLIT = { start: '11:00', end: '22:00', breakStart: '15:00', breakMinutes: 180 };

  test('leave out the break, which the span keeps', () => {
    expect(buildShift({ breakMinutes: 30 })).toMatchObject({
      spanMinutes: 480,
      minutes: 450,
      elapsedMinutes: 450,
      parts: [{ start: '07:00', end: '15:00' }],
    });
  });

  test('a break with a start splits the shift in two', () => {
    expect(buildShift(SPLIT)).toMatchObject({
      minutes: 480,
      parts: [
        { start: '11:00', end: '15:00' },
        { start: '18:00', end: '22:00' },
      ],
    });
  });

  test('the second part of a night can start on the next date', () => {
    const shift = buildShift({ ...NIGHT, breakStart: '23:30', breakMinutes: 90 });

    expect(shift.parts[1].startsAt).toBe(Date.parse('2027-03-02T01:00Z'));
  });

  test.each([
    ['back', '2027-10-30', 510],
    ['forward', '2027-03-27', 390],
  ])(
    'elapsed time follows the clocks going %s, and the wall clock does not',
    (_, date, expected) => {
      const shift = buildShift({ ...NIGHT, date, breakMinutes: 30 });

      expect(shift).toMatchObject({ minutes: 450, elapsedMinutes: expected });
    },
  );

  test('a clock change inside the gap of a split is not paid', () => {
    const shift = buildShift({
      ...NIGHT,
      date: '2027-10-30',
      breakStart: '00:00',
      breakMinutes: 180,
    });

    expect(shift).toMatchObject({ minutes: 300, elapsedMinutes: 300 });
  });

  test.each([
    ['starts inside the gap', { start: '16:00' }, 360],
    ['starts as the gap does', { start: '15:00' }, 420],
    ['ends as the gap does', { end: '18:00' }, 420],
  ])('a split is left out of a shift that %s', (_, details, expected) => {
    expect(buildShift({ ...SPLIT, details })).toMatchObject({
      breakStart: null,
      minutes: expected,
    });
  });

  test('a null breakStart in the details joins a split', () => {
    const shift = buildShift({ ...SPLIT, details: { breakStart: null, breakMinutes: 60 } });

    expect(shift).toMatchObject({ minutes: 600, parts: [{ start: '11:00', end: '22:00' }] });
  });
});

test('details override only the fields that they have', () => {
  const shift = buildShift({ breakMinutes: 30, details: { start: '09:00', note: 'Dentist' } });

  expect(shift).toMatchObject({ start: '09:00', end: '15:00', minutes: 330, note: 'Dentist' });
});

test('a shift starts by the clock of its time zone', () => {
  const shift = buildShift({ timeZone: 'America/New_York' });

  expect(shift.startsAt).toBe(Date.parse('2027-03-01T12:00Z'));
});
