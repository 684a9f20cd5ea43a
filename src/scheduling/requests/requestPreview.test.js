import { buildSnapshot, NIGHT } from '../../../dev/testing/builders';
import { buildRules } from '../../../dev/testing/schedulingBuilders';
import { createRequestPreviewer } from './requestPreview';

const MONDAY_NIGHT = { date: '2027-03-01', shiftTypeId: 'N' };

function previewForBen(takenShift, { snapshots, rules, shiftTypes = [NIGHT] }) {
  const publications = snapshots.map((snapshot) => ({ snapshot }));
  const sources = {
    membershipId: 'B',
    skillIds: [],
    rules: buildRules(rules),
    publications,
    shiftTypes,
  };
  return createRequestPreviewer(sources)(takenShift);
}

describe('with a limit of two nights in a row', () => {
  const snapshots = [
    buildSnapshot({ startDate: '2027-02-22', rows: { B: '------N' } }),
    buildSnapshot({ rows: { B: '-N' } }),
  ];
  const options = { snapshots, rules: { maxConsecutiveNights: 2 } };

  test('warns of a third, across two rosters', () => {
    expect(previewForBen(MONDAY_NIGHT, options).conflicts).toMatchObject([
      { code: 'max_consecutive_nights', limit: 2 },
    ]);
  });

  test('does not count the night that a swap gives away', () => {
    const swap = { ...MONDAY_NIGHT, ownerId: 'C', givenDate: '2027-03-02' };

    expect(previewForBen(swap, options).conflicts).toEqual([]);
  });
});

test('reports the skill that taking the only nurse’s shift would leave missing', () => {
  const snapshot = {
    ...buildSnapshot({ rows: { C: 'N' } }),
    members: [{ id: 'C', skillIds: ['nurse'] }],
  };
  const skillMinimums = [{ skillId: 'nurse', count: 1 }];
  const shiftTypes = [{ ...NIGHT, requiredCounts: Array(7).fill(1), skillMinimums }];

  const preview = previewForBen(
    { ...MONDAY_NIGHT, ownerId: 'C' },
    { snapshots: [snapshot], shiftTypes },
  );

  expect(preview.skillGaps).toMatchObject([{ ...MONDAY_NIGHT, skillId: 'nurse' }]);
});
