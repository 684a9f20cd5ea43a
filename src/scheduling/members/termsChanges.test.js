import { buildMember } from '../../../dev/testing/schedulingBuilders';
import {
  findEarliestEffectiveDate,
  listDatedUpdates,
  listFieldsNeedingDate,
  listTermsChanges,
} from './termsChanges';

const TERMS = [
  { effectiveDate: null, weeklyHoursTarget: 20, fixedDays: [], hourlyRate: 1200 },
  { effectiveDate: '2027-02-01', weeklyHoursTarget: 30, fixedDays: [], hourlyRate: 1200 },
  { effectiveDate: '2027-04-01', weeklyHoursTarget: 30, fixedDays: [], hourlyRate: 1300 },
];

test.each([
  ['a new target', { weeklyHoursTarget: 20 }, { weeklyHoursTarget: 30 }, ['weeklyHoursTarget']],
  ['a removed rate', { hourlyRate: 1200 }, { hourlyRate: null }, ['hourlyRate']],
  ['first fixed days with a target', { weeklyHoursTarget: 20 }, { fixedDays: [1] }, ['fixedDays']],
  ['a first target and rate', {}, { weeklyHoursTarget: 30, hourlyRate: 1200 }, []],
  ['another field', { hourlyRate: 1200 }, { contract: 'casual' }, []],
  [
    'a new rate before any published shift',
    { hourlyRate: 1200, hasPublishedShifts: false },
    { hourlyRate: 1300 },
    [],
  ],
])('lists the fields that need a date for %s', (_, memberFields, update, expected) => {
  const member = buildMember({ hasPublishedShifts: true, ...memberFields });

  expect(listFieldsNeedingDate(member, update)).toEqual(expected);
});

test('a first rate that is saved with a dated change of hours gets no date', () => {
  const member = buildMember({ hasPublishedShifts: true, weeklyHoursTarget: 20 });
  const expected = { weeklyHoursTarget: 20, hourlyRate: null };
  const update = { id: 'A', weeklyHoursTarget: 30, hourlyRate: 1200, expected };

  expect(listDatedUpdates(member, update, '2027-03-08')).toEqual([
    { id: 'A', hourlyRate: 1200, expected: { hourlyRate: null } },
    {
      id: 'A',
      weeklyHoursTarget: 30,
      expected: { weeklyHoursTarget: 20 },
      effectiveDate: '2027-03-08',
    },
  ]);
});

test('a dated change expects the value that it replaces on that date', () => {
  const member = buildMember({ hasPublishedShifts: true, hourlyRate: 1200, terms: TERMS });
  const update = { id: 'A', hourlyRate: 1400, expected: { hourlyRate: 1200 } };

  const [datedUpdate] = listDatedUpdates(member, update, '2027-04-01');

  expect(datedUpdate.expected).toEqual({ hourlyRate: 1300 });
});

test('each change holds only the fields that it changed', () => {
  expect(listTermsChanges({ terms: TERMS })).toEqual([
    { effectiveDate: '2027-04-01', before: { hourlyRate: 1200 }, after: { hourlyRate: 1300 } },
    {
      effectiveDate: '2027-02-01',
      before: { weeklyHoursTarget: 20 },
      after: { weeklyHoursTarget: 30 },
    },
  ]);
});

test.each([
  ['weeklyHoursTarget', '2027-02-01'],
  ['hourlyRate', undefined],
])('in March, the earliest date for a change of %s is %s', (field, expected) => {
  expect(findEarliestEffectiveDate({ terms: TERMS }, [field], '2027-03-01')).toBe(expected);
});
