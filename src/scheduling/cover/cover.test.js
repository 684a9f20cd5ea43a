import { buildContext, buildShiftType, MONDAY } from '../../../dev/testing/schedulingBuilders';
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
    { date: MONDAY, shiftTypeId: 'M', assignedCount: 1, requiredCount: 3, gapCount: 2 },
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
