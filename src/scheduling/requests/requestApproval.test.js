import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
  MORNING,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { createApprovalPreviewer } from './requestApproval';

const TUESDAY = '2027-03-02';

function buildChange(membershipId, date, expectedShiftTypeId, shiftTypeId) {
  return { membershipId, date, expectedShiftTypeId, shiftTypeId };
}

/** `rows` is the published version, and `draftRows` the working copy. */
function previewApproval(requests, { rows, draftRows = rows, ...contextFields }) {
  const roster = { startDate: MONDAY, weeks: 1, dayNotes: [], status: 'draft' };
  const context = buildContext({ roster, rows: draftRows, ...contextFields });
  return createApprovalPreviewer(context, parseRows(rows))(requests);
}

describe('a swap of A’s Monday Night for B’s Tuesday Morning', () => {
  const swap = {
    kind: 'swap',
    changes: [
      buildChange('A', MONDAY, 'N', null),
      buildChange('B', MONDAY, null, 'N'),
      buildChange('B', TUESDAY, 'M', null),
      buildChange('A', TUESDAY, null, 'M'),
    ],
  };
  const previewSwap = (options) =>
    previewApproval([swap], { rows: { A: 'N', B: '-M' }, ...options });

  test('has no rest warning against the shifts that are given up', () => {
    expect(previewSwap()).toMatchObject({ isBlocked: false, issues: [] });
  });

  test('is blocked when the draft has filled the receiving cell', () => {
    expect(previewSwap({ draftRows: { A: 'NN', B: '-M' } })).toMatchObject({
      isBlocked: true,
      draftConflict: { membershipId: 'A', date: TUESDAY, shiftTypeId: 'N' },
    });
  });

  test('is blocked when the draft has cleared one of its shifts', () => {
    expect(previewSwap({ draftRows: { A: 'N' } })).toMatchObject({
      isBlocked: true,
      draftConflict: { membershipId: 'B', date: TUESDAY, shiftTypeId: null },
    });
  });

  test('is not blocked when the draft already has its outcome', () => {
    const preview = previewSwap({ draftRows: { A: '-M', B: 'N' } });

    expect(preview).toMatchObject({ isBlocked: false, isInDraft: true });
  });

  test('has no preview until the context has both members', () => {
    expect(previewSwap({ members: [] })).toBeNull();
  });
});

describe('an offer of A’s Monday Night, taken by B', () => {
  const offer = {
    kind: 'offer',
    changes: [buildChange('A', MONDAY, 'N', null), buildChange('B', MONDAY, null, 'N')],
  };
  const previewOffer = (options) => previewApproval([offer], { rows: { A: 'N' }, ...options });
  const buildMembers = (weeklyHoursTarget) => [
    buildMember(),
    buildMember({ id: 'B', weeklyHoursTarget }),
  ];

  test('warns of leave that the taker has asked for', () => {
    const leave = [buildLeave({ membershipId: 'B', status: 'requested' })];

    expect(previewOffer({ leave }).issues).toContainEqual(
      expect.objectContaining({ kind: 'leaveRequest', membershipId: 'B' }),
    );
  });

  test('warns when the taker would pass their hours', () => {
    const { issues } = previewOffer({ rows: { A: 'N', B: '---M' }, members: buildMembers(8) });

    expect(issues).toContainEqual(expect.objectContaining({ kind: 'flag', hoursFlag: 'over' }));
  });

  test('does not warn when the taker comes closer to their hours', () => {
    expect(previewOffer({ members: buildMembers(40) }).issues).toEqual([]);
  });

  test('warns when the taker would be flagged for nights', () => {
    const [issue] = previewOffer({ rows: { A: 'N', B: '--N-N' } }).issues;

    expect(issue).toMatchObject({ kind: 'flag', member: { id: 'B' }, hoursFlag: 'none' });
  });

  test('warns when the shift would lose a skill that it needs', () => {
    const members = [buildMember({ skillIds: ['nurse'] }), buildMember({ id: 'B' })];
    const skillMinimums = [{ skillId: 'nurse', count: 1 }];
    const shiftTypes = [{ ...NIGHT, requiredCounts: Array(7).fill(2), skillMinimums }];

    const [issue] = previewOffer({ members, shiftTypes }).issues;

    expect(issue).toMatchObject({ kind: 'gap', date: MONDAY, skillId: 'nurse' });
  });

  test('is blocked when the draft has given the shift its own times', () => {
    const assignments = [{ ...parseRows({ A: 'N' })[0], details: { start: '23:00' } }];

    expect(previewOffer({ assignments }).draftConflict).toMatchObject({ hasOtherDetails: true });
  });

  test('does not repeat a warning that the roster already has', () => {
    expect(previewOffer({ rows: { A: 'N', B: '---EM' } }).issues).toEqual([]);
  });

  test.each([
    ['the published version', { rows: { A: 'N', B: '-M' }, draftRows: { A: 'N' } }],
    ['the draft', { draftRows: { A: 'N', B: '-M' } }],
  ])('warns of too little rest before a shift that only %s has', (_, options) => {
    expect(previewOffer(options).issues).toMatchObject([{ code: 'insufficient_rest' }]);
  });

  test('is blocked while the published version has another shift during leave', () => {
    const leave = [buildLeave({ startDate: '2027-03-04' })];

    const preview = previewOffer({ rows: { A: 'N--M' }, draftRows: { A: 'N' }, leave });

    expect(preview.isBlocked).toBe(true);
  });
});

test.each([
  [1, true],
  [2, false],
])('with %i needed, two claims for one shift have isBlocked %s', (requiredCount, expected) => {
  const shiftTypes = [{ ...MORNING, requiredCounts: Array(7).fill(requiredCount) }];
  const claims = ['A', 'B'].map((membershipId) => ({
    kind: 'claim',
    date: MONDAY,
    shift: { shiftTypeId: 'M' },
    changes: [buildChange(membershipId, MONDAY, null, 'M')],
  }));

  expect(previewApproval(claims, { rows: {}, shiftTypes }).isBlocked).toBe(expected);
});
