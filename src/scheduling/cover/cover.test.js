import {
  buildContext,
  buildMember,
  buildShiftType,
  buildSpecialDate,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import { countGaps, findCoverGaps, listCover } from './cover';

test('reads the required count by weekday, from Sunday', () => {
  const shiftTypes = [buildShiftType({ requiredCounts: [7, 1, 2, 3, 4, 5, 6] })];

  const cover = listCover(buildContext({ shiftTypes }));

  expect(cover.map((entry) => entry.requiredCount)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('lists a shift with too few people as a gap', () => {
  const shiftTypes = [buildShiftType({ requiredCounts: [0, 3, 1, 0, 0, 0, 0] })];

  const gaps = findCoverGaps(buildContext({ shiftTypes, rows: { A: 'MM' } }));

  expect(gaps).toEqual([
    {
      date: MONDAY,
      shiftTypeId: 'M',
      assignedCount: 1,
      requiredCount: 3,
      gapCount: 2,
      skillGaps: [],
    },
  ]);
});

test('a surplus on one day does not close a gap on another', () => {
  const shiftTypes = [buildShiftType({ requiredCounts: [0, 1, 1, 0, 0, 0, 0] })];

  const cover = listCover(buildContext({ shiftTypes, rows: { A: 'M', B: 'M' } }));

  expect(countGaps(cover)).toBe(1);
});

test('an archived shift type has no gaps', () => {
  const shiftTypes = [buildShiftType({ requiredCounts: [1, 1, 1, 1, 1, 1, 1], archived: true })];

  expect(findCoverGaps(buildContext({ shiftTypes }))).toEqual([]);
});

describe('skill minimums', () => {
  function findMondayGaps({ requiredCount = 2, nurseCount = 1, skillIds = [], rows }) {
    const skillMinimums = [
      { skillId: 'nurse', count: nurseCount },
      { skillId: 'senior', count: 1 },
    ];
    const requiredCounts = [0, requiredCount, 0, 0, 0, 0, 0];
    return findCoverGaps(
      buildContext({
        shiftTypes: [buildShiftType({ requiredCounts, skillMinimums })],
        members: [buildMember({ id: 'A', skillIds }), buildMember({ id: 'B' })],
        rows,
      }),
    );
  }

  test('a missing skill is a gap although the head count is met', () => {
    const gaps = findMondayGaps({ skillIds: ['senior'], rows: { A: 'M', B: 'M' } });

    expect(gaps).toMatchObject([{ gapCount: 1, skillGaps: [{ skillId: 'nurse', gapCount: 1 }] }]);
  });

  test('a member counts for each skill that they have', () => {
    expect(findMondayGaps({ skillIds: ['nurse', 'senior'], rows: { A: 'M', B: 'M' } })).toEqual([]);
  });

  test('lie inside the people needed', () => {
    const gaps = findMondayGaps({ nurseCount: 3, rows: {} });

    expect(gaps).toMatchObject([{ gapCount: 2, skillGaps: [{ gapCount: 2 }, { gapCount: 1 }] }]);
  });

  test('do not apply when nobody is needed', () => {
    expect(findMondayGaps({ requiredCount: 0, rows: { B: 'M' } })).toEqual([]);
  });
});

test.each([
  ['its own number', [{ shiftTypeId: 'M', count: 5 }], 5],
  ['nobody when it is closed', [{ shiftTypeId: 'M', count: 0 }], 0],
  ['the weekday’s number for a type that it omits', [{ shiftTypeId: 'E', count: 5 }], 2],
])('a special date needs %s', (_, requiredCounts, expected) => {
  const context = buildContext({
    shiftTypes: [buildShiftType({ requiredCounts: Array(7).fill(2) })],
    specialDates: [buildSpecialDate({ requiredCounts })],
  });

  const [monday, tuesday] = listCover(context);

  expect([monday.requiredCount, tuesday.requiredCount]).toEqual([expected, 2]);
});
