import { buildContext, MORNING } from '../../../dev/testing/schedulingBuilders';
import { listCellRuns, summarizeRosterCover } from './monthGrid';

test('a run ends at an empty cell and at a different value', () => {
  const runs = listCellRuns(['M', 'M', null, 'M', 'N'], (cell) => cell);

  expect(runs).toEqual([
    { value: 'M', startIndex: 0, length: 2 },
    { value: 'M', startIndex: 3, length: 1 },
    { value: 'N', startIndex: 4, length: 1 },
  ]);
});

test('a roster that needs nobody has no cover summary', () => {
  expect(summarizeRosterCover(buildContext({ rows: { A: 'M' } }))).toBeNull();
});

test('a missing skill is a gap in the summary although the head count is met', () => {
  const skillMinimums = [{ skillId: 'nurse', count: 1 }];
  const shiftTypes = [{ ...MORNING, requiredCounts: Array(7).fill(1), skillMinimums }];

  const [monday] = summarizeRosterCover(buildContext({ shiftTypes, rows: { A: 'M' } }));

  expect(monday).toMatchObject({ gapCount: 1, skillGaps: [{ skillId: 'nurse' }] });
});
