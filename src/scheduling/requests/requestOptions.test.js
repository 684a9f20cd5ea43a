import { buildPublication, buildShiftRequest, MORNING } from '../../../dev/testing/builders';
import { listPublishedShifts } from '../publications/publishedShifts';
import { createBusyReasonLookup, listOpenShifts, listSwapOptions } from './requestOptions';

const WEDNESDAY = '2027-03-03';
const NURSE = { id: 'nurse', name: 'Nurse' };

function buildSkilledPublication(rows) {
  const publication = buildPublication({ rows });
  return { ...publication, snapshot: { ...publication.snapshot, skills: [NURSE] } };
}

/** Returns the options for B's Wednesday shift, each as "C 2027-03-04". */
function listOptions({
  rows,
  requests = [],
  shiftTypes = [],
  excludedShiftTypeIds,
  hasAccount = true,
  now = '2027-03-01T00:00:00Z',
}) {
  const publications = [buildSkilledPublication(rows)];
  return listSwapOptions({
    ownShift: listPublishedShifts(publications, 'B').find(({ date }) => date === WEDNESDAY),
    colleagues: ['B', 'C'].map((id) => ({ id, hasAccount })),
    shiftTypes,
    findBusyReason: createBusyReasonLookup({
      membershipId: 'B',
      publications,
      leave: [],
      requests,
      excludedShiftTypeIds,
    }),
    now: Date.parse(now),
  }).map(({ colleague, shift }) => `${colleague.id} ${shift.date}`);
}

test('a colleague’s shift is an option only on a day that the member is off', () => {
  expect(listOptions({ rows: { B: '--MM', C: '---EE' } })).toEqual(['C 2027-03-05']);
});

test('a colleague who works that day can swap only that day’s shift', () => {
  expect(listOptions({ rows: { B: '--M', C: '--EE' } })).toEqual(['C 2027-03-03']);
});

test('a colleague on the same shift has no option', () => {
  expect(listOptions({ rows: { B: '--M', C: '--ME' } })).toEqual([]);
});

test('a colleague without an account has no option', () => {
  expect(listOptions({ rows: { B: '--M', C: '---E' }, hasAccount: false })).toEqual([]);
});

test('a shift that has started is no option', () => {
  const options = listOptions({ rows: { B: '--M', C: 'MM' }, now: '2027-03-01T07:00:00Z' });

  expect(options).toEqual(['C 2027-03-02']);
});

test.each([
  ['accepted', []],
  ['declined', ['C 2027-03-04']],
])('with a claim for Thursday that is %s, the options are %j', (status, expected) => {
  const requests = [buildShiftRequest({ kind: 'claim', status, date: '2027-03-04' })];

  expect(listOptions({ rows: { B: '--M', C: '---E' }, requests })).toEqual(expected);
});

test.each([
  ['the member never works the colleague’s shift', { excludedShiftTypeIds: ['E'] }],
  [
    'the colleague lacks a required skill',
    { shiftTypes: [{ ...MORNING, requiredSkillId: NURSE.id }] },
  ],
])('there is no option when %s', (_, options) => {
  expect(listOptions({ rows: { B: '--M', C: '--E' }, ...options })).toEqual([]);
});

test.each([
  [[NURSE.id], [{ date: WEDNESDAY, missingSkills: [NURSE] }]],
  [[], []],
])(
  'a full shift without its nurse gives the skills %j the open shifts %j',
  (skillIds, expected) => {
    const skillMinimums = [{ skillId: NURSE.id, count: 1 }];
    const shiftTypes = [{ ...MORNING, requiredCounts: [0, 0, 0, 1, 0, 0, 0], skillMinimums }];

    const shifts = listOpenShifts(
      [buildSkilledPublication({ C: '--M' })],
      { shiftTypes, skillIds },
      0,
    );

    expect(shifts).toMatchObject(expected);
  },
);
