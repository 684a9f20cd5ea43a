import {
  buildContext,
  buildDateEntry,
  buildMember,
  buildRange,
  buildRules,
  buildShiftType,
  MONDAY,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { addCalendarDays } from '../../utils/time/dates';
import { findCandidateConflicts, findMemberConflicts, findRosterConflicts } from './conflicts';

/** `before` ends on the day before the roster, and `after` starts on the day after it. */
function buildRowContext({ row, before = '', after = '', rules, member, ...overrides }) {
  const { startDate = MONDAY, weeks = Math.ceil(row.length / 7) } = overrides;
  return buildContext({
    weeks,
    rows: { A: row },
    rules: buildRules(rules),
    members: [buildMember(member)],
    boundaryAssignments: [
      ...parseRows({ A: before }, addCalendarDays(startDate, -before.length)),
      ...parseRows({ A: after }, addCalendarDays(startDate, weeks * 7)),
    ],
    ...overrides,
  });
}

const findRowConflicts = (options) => findRosterConflicts(buildRowContext(options));
const listCodes = (options) => findRowConflicts(options).map(({ code }) => code);
const createDaysOff = (dayCount) => '-'.repeat(dayCount);

describe.each([
  {
    code: 'insufficient_rest',
    rules: { minRestHours: 16 },
    atLimit: 'MM',
    pastLimit: 'EM',
    expected: { limit: 16, setting: 'minRestHours' },
    halves: ['E', 'M'],
  },
  {
    code: 'insufficient_rest_after_nights',
    rules: { minRestHoursAfterNights: 32 },
    atLimit: 'NN-E',
    pastLimit: 'NN-M',
    expected: { limit: 32, restMinutes: 25 * 60, setting: 'minRestHoursAfterNights' },
    halves: ['N', 'N-M'],
  },
  {
    code: 'max_consecutive_days',
    atLimit: 'MMMEEE',
    pastLimit: 'MMMEEEE',
    expected: { limit: 6, count: 7, setting: 'maxConsecutiveDays' },
    halves: ['MMM', 'MMMM'],
  },
  {
    code: 'max_consecutive_nights',
    atLimit: 'ENNNN-N',
    pastLimit: 'NNNNN',
    expected: { limit: 4, count: 5, setting: 'maxConsecutiveNights' },
    halves: ['NN', 'NNN'],
  },
  {
    code: 'max_hours_in_seven_days',
    rules: { maxHoursInSevenDays: 24 },
    atLimit: 'M-M-M--M',
    pastLimit: 'M-M-M-M',
    expected: { limit: 24, total: 32 * 60, setting: 'maxHoursInSevenDays' },
    halves: ['M-M', '-M-M'],
  },
  {
    code: 'max_weekends_in_four',
    rules: { maxWeekendsInFour: 1 },
    atLimit: `-----MM${createDaysOff(21)}`,
    pastLimit: `-----M-${createDaysOff(20)}M`,
    expected: { limit: 1, total: 2, setting: 'maxWeekendsInFour' },
    halves: ['M-', `${createDaysOff(20)}M`],
  },
  {
    code: 'shift_limit',
    member: { shiftLimits: [{ shiftTypeId: 'N', maxCount: 1 }] },
    atLimit: 'MMN',
    pastLimit: `N${createDaysOff(26)}N`,
    expected: { limit: 1, total: 2 },
    halves: ['N', `${createDaysOff(26)}N`],
  },
  {
    code: 'min_consecutive_days',
    rules: { minConsecutiveDays: 3 },
    atLimit: '-MMM',
    pastLimit: '-MM',
    expected: { limit: 3, count: 2, setting: 'minConsecutiveDays' },
    halves: ['M', 'M'],
  },
  {
    code: 'min_consecutive_days_off',
    rules: { minConsecutiveDaysOff: 5 },
    atLimit: 'M-----M',
    pastLimit: 'M----M',
    expected: { limit: 5, count: 4, setting: 'minConsecutiveDaysOff' },
    halves: ['M--', '--M'],
  },
])('$code', ({ code, rules, member, atLimit, pastLimit, expected, halves: [first, second] }) => {
  test('allows a row at the limit', () => {
    expect(listCodes({ row: atLimit, rules, member })).toEqual([]);
  });

  test('warns past the limit, and states it', () => {
    expect(findRowConflicts({ row: pastLimit, rules, member })).toMatchObject([
      { code, severity: 'warning', ...expected },
    ]);
  });

  test('counts the previous roster', () => {
    expect(listCodes({ before: first, row: second, rules, member })).toEqual([code]);
  });

  test('counts the next roster', () => {
    expect(listCodes({ row: first.padStart(7, '-'), after: second, rules, member })).toEqual([
      code,
    ]);
  });
});

describe('a limit', () => {
  test('is off when it is null', () => {
    const rules = Object.fromEntries(Object.keys(buildRules()).map((setting) => [setting, null]));

    expect(listCodes({ row: 'NNNNNNNNMMMMMM', rules })).toEqual([]);
  });

  test('of a member overrides that one of the team’s', () => {
    const member = { rules: { maxConsecutiveNights: null } };

    expect(listCodes({ row: 'NNNNNNN', member })).toEqual(['max_consecutive_days']);
  });

  test('on a shift type ends after 28 days', () => {
    const member = { shiftLimits: [{ shiftTypeId: 'N', maxCount: 1 }] };

    expect(listCodes({ before: `N${createDaysOff(27)}`, row: 'N', member })).toEqual([]);
  });

  test('on weekends does not reach the fifth', () => {
    const rules = { maxWeekendsInFour: 1 };

    expect(listCodes({ before: 'M', row: `${createDaysOff(26)}M`, rules })).toEqual([]);
  });

  test('on rest after nights does not apply to a single night', () => {
    expect(listCodes({ row: 'N-M' })).toEqual([]);
  });

  test('on days in a row exempts a short run at an unplanned edge', () => {
    expect(listCodes({ row: 'M-----M', rules: { minConsecutiveDays: 2 } })).toEqual([]);
  });

  test.each([
    [7.5, []],
    [7.25, ['max_shift_hours']],
  ])('of %d hours a shift compares paid hours', (maxShiftHours, expected) => {
    const shiftTypes = [buildShiftType({ breakMinutes: 30 })];

    expect(listCodes({ row: 'M', shiftTypes, rules: { maxShiftHours } })).toEqual(expected);
  });
});

test('a pair that breaks both rest rules gives one warning', () => {
  expect(listCodes({ row: 'NNE' })).toEqual(['insufficient_rest']);
});

test('fourteen long days give one warning for each rule', () => {
  const shiftTypes = [buildShiftType({ start: '08:00', end: '20:00' })];

  expect(findRowConflicts({ row: 'M'.repeat(14), shiftTypes })).toMatchObject([
    { code: 'max_hours_in_seven_days', total: 84 * 60 },
    { code: 'max_consecutive_days', count: 14, date: '2027-03-14' },
  ]);
});

describe.each([
  { setting: 'minRestHours', row: '-----EM', wallClockHours: 9 },
  { setting: 'minRestHoursAfterNights', row: '---NN-M', wallClockHours: 25 },
])('$setting across a clock change', ({ setting, row, wallClockHours }) => {
  test('loses the hour that spring skips', () => {
    const rules = { [setting]: wallClockHours };

    expect(findRowConflicts({ startDate: '2027-03-22', row, rules })).toMatchObject([
      { setting, restMinutes: (wallClockHours - 1) * 60 },
    ]);
  });

  test('gains the hour that autumn repeats', () => {
    const rules = { [setting]: wallClockHours + 1 };

    expect(listCodes({ startDate: '2027-10-25', row, rules })).toEqual([]);
  });
});

describe('a rule about one shift', () => {
  test.each([
    [['nurse'], []],
    [['senior'], ['missing_skill']],
  ])('compares the skills %j with the one that it requires', (skillIds, expected) => {
    const skills = [{ id: 'nurse', name: 'Nurse' }];
    const shiftTypes = [buildShiftType({ requiredSkillId: 'nurse' })];

    expect(listCodes({ row: 'M', skills, shiftTypes, member: { skillIds } })).toEqual(expected);
  });

  test('warns on each shift of a type whose limit is 0', () => {
    const member = { shiftLimits: [{ shiftTypeId: 'N', maxCount: 0 }] };

    expect(listCodes({ row: 'MNN', member })).toEqual(Array(2).fill('excluded_shift_type'));
  });

  test('warns outside the employment dates, which are inclusive', () => {
    const member = { startDate: '2027-03-02', endDate: '2027-03-03' };

    expect(findRowConflicts({ row: 'MMMM', member })).toMatchObject([
      { code: 'outside_employment', date: '2027-03-01' },
      { code: 'outside_employment', date: '2027-03-04' },
    ]);
  });

  test.each([
    [{}, ['unavailable_date']],
    [{ shiftTypeIds: ['N'] }, ['unavailable_date']],
    [{ shiftTypeIds: ['M'] }, []],
    [{ date: '2027-03-02' }, []],
    [{ kind: 'undesired' }, []],
  ])('compares Monday’s night with the date entry %j', (entry, expected) => {
    expect(listCodes({ row: 'N', dateAvailability: [buildDateEntry(entry)] })).toEqual(expected);
  });

  test.each([
    [{ startDate: '2027-03-02', endDate: null }, ['unavailable']],
    [{ startDate: null, endDate: '2027-03-02' }, ['unavailable']],
    [{ startDate: '2027-03-03', endDate: null }, []],
    [{ startDate: null, endDate: '2027-03-01' }, []],
  ])('compares Monday’s night with a Tuesday range dated %j', (dates, expected) => {
    const availability = [buildRange({ weekday: 2, ...dates })];

    expect(listCodes({ row: 'N', availability })).toEqual(expected);
  });

  test.each([
    ['02:00', []],
    ['02:01', ['unavailable']],
  ])('compares a split’s gap with unavailability until %s', (to, expected) => {
    const shiftTypes = [{ ...NIGHT, breakStart: '00:00', breakMinutes: 120 }];
    const availability = [buildRange({ weekday: 2, from: '00:00', to })];

    expect(listCodes({ row: 'N', shiftTypes, availability })).toEqual(expected);
  });
});

describe('a candidate', () => {
  function listCandidateCodes(options, assignment) {
    const cell = { membershipId: 'A', date: '2027-03-03', shiftTypeId: 'M', ...assignment };
    return findCandidateConflicts(buildRowContext(options), cell).map(({ code }) => code);
  }

  test('that joins two runs is warned about their length', () => {
    expect(listCandidateCodes({ row: 'MM-MMMM' })).toEqual(['max_consecutive_days']);
  });

  test('that makes a later night the second is warned about the rest after it', () => {
    expect(listCandidateCodes({ row: '---N-M' }, { shiftTypeId: 'N' })).toEqual([
      'insufficient_rest_after_nights',
    ]);
  });

  test('is not warned about a run that it has no part in', () => {
    expect(listCandidateCodes({ row: '----MMMMMMM' })).toEqual([]);
  });

  test('is checked with its own times', () => {
    expect(listCandidateCodes({ row: '-E' }, { details: { start: '09:00' } })).toEqual([]);
  });

  test('is not warned about a minimum run', () => {
    expect(listCandidateCodes({ row: '-', rules: { minConsecutiveDays: 2 } })).toEqual([]);
  });
});

test('a grid row leaves a minimum run to Review', () => {
  const context = buildRowContext({ row: '-M', rules: { minConsecutiveDays: 2 } });

  expect(findMemberConflicts(context, 'A')).toEqual([]);
});

test('fixed days warn only from their effective date', () => {
  const terms = [
    { effectiveDate: null, weeklyHoursTarget: 0, fixedDays: [] },
    { effectiveDate: '2027-03-02', weeklyHoursTarget: 0, fixedDays: [5] },
  ];

  const conflicts = findRowConflicts({ row: 'MM', member: { terms } });

  expect(conflicts.map(({ date }) => date)).toEqual(['2027-03-02']);
});
