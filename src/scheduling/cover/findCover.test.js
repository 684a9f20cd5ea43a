import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import {
  buildDateEntry,
  buildLeave,
  buildSpecialDate,
  MORNING,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { createCoverChanges, isGoodFit, rankCoverCandidates } from './findCover';

const FRIDAY = '2027-03-05';
const FRIDAY_NIGHT = { date: FRIDAY, shiftTypeId: 'N' };

function rankCandidates({ history = buildHistory(), slot = FRIDAY_NIGHT, ...overrides }) {
  return rankCoverCandidates(buildTeamContext(overrides), history, slot);
}

function listRankedIds(overrides) {
  return rankCandidates(overrides).candidates.map(({ member }) => member.id);
}

describe('order', () => {
  test('no warning ranks above room in the hours', () => {
    const members = { A: { weeklyHoursTarget: 40 }, B: { weeklyHoursTarget: 8 } };

    expect(listRankedIds({ rows: { A: '-----M', B: 'MM' }, members })).toEqual(['B', 'A']);
  });

  test('a member who has asked for leave that day ranks below one who has not', () => {
    const leave = [buildLeave({ startDate: FRIDAY, status: 'requested' })];

    expect(listRankedIds({ rows: { A: '', B: 'NN' }, leave })).toEqual(['B', 'A']);
  });

  test('room in the hours ranks above fewer duties', () => {
    const members = { A: { weeklyHoursTarget: 16 }, B: { weeklyHoursTarget: 24 } };

    expect(listRankedIds({ rows: { A: 'MM', B: 'NN' }, members })).toEqual(['B', 'A']);
  });

  test('a member with no target ranks between those with and without room', () => {
    const members = { A: { weeklyHoursTarget: 8 }, C: { weeklyHoursTarget: 40 } };

    expect(listRankedIds({ rows: { A: 'M', B: 'M', C: 'M' }, members })).toEqual(['C', 'B', 'A']);
  });

  test('overtime within the tolerance ranks above overtime that would be flagged', () => {
    const members = { A: { weeklyHoursTarget: 24 }, B: { weeklyHoursTarget: 30 } };

    expect(listRankedIds({ rows: { A: 'MMM', B: 'MMM' }, members })).toEqual(['B', 'A']);
  });

  test('a manager who works no shifts ranks below staff on overtime', () => {
    const members = { A: { role: 'manager', worksShifts: false }, B: { weeklyHoursTarget: 8 } };

    expect(listRankedIds({ rows: { A: '', B: 'NN' }, members })).toEqual(['B', 'A']);
  });

  test('fewer duties, including published weeks, ranks first', () => {
    const history = buildHistory(buildWeeklySnapshots(4, { A: 'N', B: '' }));

    expect(listRankedIds({ rows: { A: '', B: 'NN' }, history })).toEqual(['B', 'A']);
  });

  test("a recent joiner's duties are compared as a weekly rate", () => {
    const history = buildHistory(buildWeeklySnapshots(8, { B: 'N' }));

    expect(listRankedIds({ rows: { A: 'NN', B: 'N' }, history })).toEqual(['B', 'A']);
  });

  test('a full-timer below their fair share ranks above a part-timer with fewer nights', () => {
    const members = { A: { weeklyHoursTarget: 16 }, B: { weeklyHoursTarget: 48 } };

    expect(listRankedIds({ rows: { A: 'N', B: 'NN' }, members })).toEqual(['B', 'A']);
  });

  test('wishes rank "would like" first and "rather not" last', () => {
    const dateAvailability = [
      buildDateEntry({ membershipId: 'A', date: FRIDAY, kind: 'undesired' }),
      buildDateEntry({ membershipId: 'C', date: FRIDAY, kind: 'preferred' }),
    ];

    expect(listRankedIds({ rows: { A: '', B: '', C: 'N' }, dateAvailability })).toEqual([
      'C',
      'B',
      'A',
    ]);
  });

  test('on a public holiday, the fewest holidays in 12 months ranks first', () => {
    const specialDates = [buildSpecialDate({ date: FRIDAY, isPublicHoliday: true })];
    const history = { ...buildHistory(), holidayCounts: [{ membershipId: 'A', count: 1 }] };

    expect(listRankedIds({ rows: { A: '', B: 'NN' }, specialDates, history })).toEqual(['B', 'A']);
  });

  test('a member who never works the shift ranks below one with a rest warning', () => {
    const members = { A: { shiftLimits: [{ shiftTypeId: 'N', maxCount: 0 }] } };

    expect(listRankedIds({ rows: { A: '', B: '-----M' }, members })).toEqual(['B', 'A']);
  });
});

describe('when the only nurse needs cover', () => {
  const nurse = { skillIds: ['nurse'] };
  const skillMinimums = [{ skillId: 'nurse', count: 1 }];
  const options = {
    slot: { ...FRIDAY_NIGHT, membershipId: 'A' },
    rows: { A: '----N', B: '', C: '-----M' },
    members: { A: nurse, C: nurse },
    shiftTypes: [MORNING, { ...NIGHT, requiredCounts: Array(7).fill(2), skillMinimums }],
  };

  test('a nurse ranks first', () => {
    expect(rankCandidates(options).candidates).toMatchObject([
      { member: { id: 'C' }, filledSkillGaps: [{ skillId: 'nurse' }] },
      { member: { id: 'B' }, remainingSkillGaps: [{ skillId: 'nurse' }] },
    ]);
  });

  test('neither a nurse with a warning nor a rested carer is a good fit', () => {
    expect(rankCandidates(options).candidates.filter(isGoodFit)).toEqual([]);
  });

  test('a carer is a good fit once another nurse is on the shift', () => {
    const { candidates } = rankCandidates({ ...options, rows: { ...options.rows, C: '----N' } });

    expect(candidates.filter(isGoodFit)).toHaveLength(1);
  });
});

describe('reasons', () => {
  test('does not count leave as time to spare', () => {
    const members = { A: { weeklyHoursTarget: 40 } };
    const leave = [buildLeave({ endDate: '2027-03-03', hours: 24 })];

    expect(rankCandidates({ rows: { A: '' }, members, leave }).candidates[0].spareMinutes).toBe(
      960,
    );
  });

  test('judges rest by the shift’s own times', () => {
    const rows = { A: '-----E', B: '' };
    const slot = { ...FRIDAY_NIGHT, membershipId: 'B' };
    const assignments = [...parseRows(rows), { ...slot, details: { end: '03:00' } }];

    expect(rankCandidates({ rows, assignments, slot }).candidates[0].warnings).toEqual([]);
  });

  test('reports the rest that the shift would leave', () => {
    const { candidates } = rankCandidates({ rows: { A: '-----E' } });

    expect(candidates[0].warnings).toMatchObject([{ code: 'insufficient_rest', restMinutes: 480 }]);
  });

  test('reports the overtime that the shift would cause', () => {
    const members = { A: { weeklyHoursTarget: 20 } };

    const { candidates } = rankCandidates({ rows: { A: 'MM' }, members });

    expect(candidates[0].overtimeMinutes).toBe(240);
  });

  test('counts weekend shifts for a Saturday morning', () => {
    const slot = { date: '2027-03-06', shiftTypeId: 'M' };

    const ranking = rankCandidates({ rows: { A: 'MM----E' }, slot });

    expect(ranking).toMatchObject({ duty: 'weekend', candidates: [{ dutyCount: 1 }] });
  });

  test('counts shifts of the same type when the shift is no duty', () => {
    const slot = { date: FRIDAY, shiftTypeId: 'M' };

    const ranking = rankCandidates({ rows: { A: 'MME' }, slot });

    expect(ranking).toMatchObject({ duty: null, candidates: [{ dutyCount: 2 }] });
  });
});

describe('eligibility', () => {
  test('a member who works that day is unavailable', () => {
    expect(rankCandidates({ rows: { A: '----M' } })).toMatchObject({
      candidates: [],
      unavailable: [{ assignedShift: { date: FRIDAY } }],
    });
  });

  test('a member on approved leave is unavailable', () => {
    const leaveEntry = buildLeave({ startDate: FRIDAY });

    const ranking = rankCandidates({ rows: { A: '' }, leave: [leaveEntry] });

    expect(ranking).toMatchObject({ candidates: [], unavailable: [{ leaveEntry }] });
  });

  test("the shift's holder is not listed", () => {
    const slot = { ...FRIDAY_NIGHT, membershipId: 'A' };

    const ranking = rankCandidates({ rows: { A: '----N' }, slot });

    expect(ranking).toMatchObject({ candidates: [], unavailable: [] });
  });

  test('a member who starts later is not listed', () => {
    expect(listRankedIds({ rows: { A: '' }, members: { A: { startDate: '2027-03-06' } } })).toEqual(
      [],
    );
  });

  test('a removed member is not listed', () => {
    const ranking = rankCandidates({ rows: { A: '' }, members: { A: { active: false } } });

    expect(ranking).toMatchObject({ candidates: [], unavailable: [] });
  });
});

describe('createCoverChanges', () => {
  const filledSlot = { ...FRIDAY_NIGHT, membershipId: 'A' };
  const removal = { membershipId: 'A', date: FRIDAY, expectedShiftTypeId: 'N', shiftTypeId: null };
  const addition = { membershipId: 'B', date: FRIDAY, expectedShiftTypeId: null, shiftTypeId: 'N' };

  test('moves a shift from its holder to the replacement', () => {
    expect(createCoverChanges(filledSlot, 'B')).toMatchObject([removal, addition]);
  });

  test('moves the shift’s details, and expects them in the holder’s cell', () => {
    const details = { start: '23:00' };

    expect(createCoverChanges(filledSlot, 'B', details)).toEqual([
      { ...removal, expectedDetails: details, details: null },
      { ...addition, expectedDetails: null, details },
    ]);
  });

  test('fills a gap', () => {
    expect(createCoverChanges(FRIDAY_NIGHT, 'B')).toMatchObject([addition]);
  });

  test('leaves the shift open without a replacement', () => {
    expect(createCoverChanges(filledSlot, null)).toMatchObject([removal]);
  });
});
