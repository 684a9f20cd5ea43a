import { buildContext, MORNING } from '../../../dev/testing/schedulingBuilders';
import { previewApproval } from './requestApproval';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

function buildChange(membershipId, date, expectedShiftTypeId, shiftTypeId) {
  return { membershipId, date, expectedShiftTypeId, shiftTypeId };
}

describe('a swap of A’s Monday Night for B’s Tuesday Morning', () => {
  const swap = {
    kind: 'swap',
    requester: { id: 'A' },
    colleague: { id: 'B' },
    date: MONDAY,
    shift: { shiftTypeId: 'N' },
    swapDate: TUESDAY,
    swapShift: { shiftTypeId: 'M' },
    changes: [
      buildChange('A', MONDAY, 'N', null),
      buildChange('B', MONDAY, null, 'N'),
      buildChange('B', TUESDAY, 'M', null),
      buildChange('A', TUESDAY, null, 'M'),
    ],
  };

  test('has no rest warning against the shifts that are given up', () => {
    const context = buildContext({ rows: { A: 'N', B: '-M' } });

    expect(previewApproval(context, swap)).toEqual({ isStale: false, conflicts: [] });
  });

  test('is a double booking when the draft has filled the receiving cell', () => {
    const context = buildContext({ rows: { A: 'NN', B: '-M' } });

    expect(previewApproval(context, swap).conflicts).toMatchObject([
      { code: 'double_booking', membershipId: 'A', date: TUESDAY },
    ]);
  });

  test('is stale when the draft has cleared one of its shifts', () => {
    expect(previewApproval(buildContext({ rows: { A: 'N' } }), swap).isStale).toBe(true);
  });

  test('is not stale when the draft already has its outcome', () => {
    const context = buildContext({ rows: { A: '-M', B: 'N' } });

    expect(previewApproval(context, swap)).toEqual({ isStale: false, conflicts: [] });
  });

  test('has no preview until the context has both members', () => {
    expect(previewApproval(buildContext({ members: [] }), swap)).toBeNull();
  });
});

test.each([
  [1, true],
  [2, false],
])('with 1 of %i people assigned, a claim’s isStale is %s', (requiredCount, expected) => {
  const shiftTypes = [{ ...MORNING, requiredCounts: Array(7).fill(requiredCount) }];
  const claim = {
    kind: 'claim',
    requester: { id: 'A' },
    date: MONDAY,
    shift: { shiftTypeId: 'M' },
    changes: [buildChange('A', MONDAY, null, 'M')],
  };

  const preview = previewApproval(buildContext({ shiftTypes, rows: { B: 'M' } }), claim);

  expect(preview.isStale).toBe(expected);
});
