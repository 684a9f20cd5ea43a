import * as fc from 'fast-check';

import {
  buildLeave,
  buildMember,
  buildShiftType,
  NIGHT,
} from '../../../dev/testing/schedulingBuilders';
import { buildTestTimesheet } from '../../../dev/testing/timesheetBuilders';
import { sumBy } from '../../utils/collections';
import { listDates } from '../../utils/time/dates';

const RUN_OPTIONS = { seed: 20261025, numRuns: 100 };
// The clocks go back on 25 October.
const DATES = listDates('2026-10-05', 28);
const SHIFT_TYPES = [
  buildShiftType({ id: 'M', start: '07:00', end: '14:47', breakMinutes: 20 }),
  buildShiftType({ id: 'S', start: '20:00', end: '05:00', breakMinutes: 95, breakStart: '23:00' }),
  NIGHT,
];

const dateIndexes = fc.integer({ min: 1, max: DATES.length - 1 });
const termValues = fc.record({
  weeklyHoursTarget: fc.constantFrom(0, 16, 37.5, 22.33),
  fixedDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  hourlyRate: fc.option(fc.integer({ min: 0, max: 5000 })),
});
const leaveEntries = fc
  .tuple(dateIndexes, dateIndexes, fc.constantFrom('annual', 'sick', 'other'), fc.nat(8000))
  .map(([firstIndex, secondIndex, type, hundredths]) => {
    const [startDate, endDate] = [DATES[firstIndex], DATES[secondIndex]].sort();
    return buildLeave({ startDate, endDate, type, hours: hundredths / 100 });
  });
const scenarios = fc.record({
  row: fc.array(fc.constantFrom('M', 'S', 'N', '-'), { minLength: 28, maxLength: 28 }),
  leave: fc.array(leaveEntries, { maxLength: 2 }),
  holidayIndex: dateIndexes,
  endDate: fc.option(dateIndexes.map((index) => DATES[index])),
  terms: fc.tuple(termValues, termValues, dateIndexes).map(([first, second, index]) => [
    { ...first, effectiveDate: null },
    { ...second, effectiveDate: DATES[index] },
  ]),
});

/** Returns the scenario's figures from `DATES[startIndex]` up to, but not including, `DATES[endIndex]`. */
function listFigures({ row, leave, holidayIndex, endDate, terms }, startIndex, endIndex) {
  const { rows } = buildTestTimesheet({
    range: { startDate: DATES[startIndex], endDate: DATES[endIndex - 1] },
    startDate: DATES[0],
    weeks: 4,
    shiftTypes: SHIFT_TYPES,
    members: [buildMember({ terms, endDate, joinedOn: DATES[0] })],
    rows: { A: row.join('') },
    specialDates: [{ date: DATES[holidayIndex], isPublicHoliday: true }],
    leave,
  });
  const names = [
    'paid',
    'night',
    'weekend',
    'holiday',
    'clockChange',
    'leave',
    'target',
    'balance',
  ];
  return [
    ...names.map((name) => sumBy(rows, (figures) => figures[`${name}Minutes`])),
    ...['annual', 'sick', 'other'].map((type) =>
      sumBy(rows, (figures) => figures.leaveMinutesByType[type]),
    ),
    sumBy(rows, ({ paidShifts }) => paidShifts.length),
    sumBy(rows, ({ cost }) => cost),
  ];
}

test('two adjoining ranges add up to their union, in whole minutes and minor units', () => {
  const property = fc.property(scenarios, dateIndexes, (scenario, splitIndex) => {
    const first = listFigures(scenario, 0, splitIndex);
    const second = listFigures(scenario, splitIndex, DATES.length);

    const union = listFigures(scenario, 0, DATES.length);

    expect(union.every(Number.isInteger)).toBe(true);
    expect(union).toEqual(first.map((figure, index) => figure + second[index]));
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a rate or contract that takes effect on a date changes no earlier figure', () => {
  const property = fc.property(scenarios, termValues, dateIndexes, (scenario, values, index) => {
    const terms = [...scenario.terms, { ...values, effectiveDate: DATES[index] }].sort(
      (first, second) => (first.effectiveDate ?? '').localeCompare(second.effectiveDate ?? ''),
    );

    expect(listFigures({ ...scenario, terms }, 0, index)).toEqual(listFigures(scenario, 0, index));
  });

  fc.assert(property, RUN_OPTIONS);
});
