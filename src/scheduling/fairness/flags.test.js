import {
  buildHistory,
  buildPastSnapshot,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import { buildLeave } from '../../../dev/testing/schedulingBuilders';
import { assessFairness } from './fairness';

const NIGHTS_ONLY = {
  shiftLimits: ['M', 'E'].map((shiftTypeId) => ({ shiftTypeId, maxCount: 0 })),
};

function getFirstRow({ history, ...overrides }) {
  return assessFairness(buildTeamContext(overrides), history).rows[0];
}

describe('a duty flag', () => {
  const rows = { A: 'NNNN', B: 'N', C: 'MN' };

  test('is one flag for two duties that count the same shifts', () => {
    expect(getFirstRow({ rows }).flags).toEqual([
      { measures: ['unpopular', 'night'], explanation: null },
    ]);
  });

  test('is separate from one that counts other shifts', () => {
    expect(getFirstRow({ rows: { ...rows, A: 'NNNN-MM' } }).flags).toHaveLength(2);
  });

  test.each([
    ['worksOnly', { A: NIGHTS_ONLY }],
    ['casual', { A: { contract: 'casual' } }],
    [
      'share',
      { A: { weeklyHoursTarget: 32 }, B: { weeklyHoursTarget: 8 }, C: { weeklyHoursTarget: 8 } },
    ],
  ])('is kept, but explained by %s', (explanation, members) => {
    expect(getFirstRow({ rows, members })).toMatchObject({
      duties: { night: { isFlagged: true } },
      flags: [{ explanation }],
      isFlagged: false,
    });
  });

  test('is not raised with history for a count within the fair share', () => {
    const members = { B: { shiftLimits: [{ shiftTypeId: 'N', maxCount: 0 }] } };

    const row = getFirstRow({ rows: { A: 'NNNN', B: 'M' }, members, history: buildHistory() });

    expect(row.flags).toEqual([]);
  });

  test('is raised with history for a part-timer who has the mean count', () => {
    const members = { A: { weeklyHoursTarget: 8 }, B: { weeklyHoursTarget: 40 } };
    const equalRows = { A: 'N', B: 'MMMMN' };
    const history = buildHistory(buildWeeklySnapshots(3, equalRows));

    expect(getFirstRow({ rows: equalRows, members, history }).isFlagged).toBe(true);
  });
});

describe('an hours flag', () => {
  const leave = [buildLeave({ endDate: '2027-03-02', hours: 16 })];

  test.each([
    ['leave', '--MMM', { leave }],
    [null, '--MM', { leave }],
    ['leave', '', { leave: [buildLeave({ endDate: '2027-03-07', hours: 40 })] }],
    ['contract', '----MM', { members: { A: { weeklyHoursTarget: 40, startDate: '2027-03-05' } } }],
  ])('has the explanation %s for the row "%s" of 40 hours', (explanation, row, overrides) => {
    const members = { A: { weeklyHoursTarget: 40 } };

    const { flags } = getFirstRow({ rows: { A: row }, members, ...overrides });

    expect(flags).toEqual([{ measures: ['minutes'], explanation }]);
  });
});

describe('no free weekend', () => {
  const SATURDAY_ROW = '-----M-';
  const rows = { A: SATURDAY_ROW.repeat(4), B: 'M----MM'.repeat(2) };

  test('is flagged in four weeks, also at the mean count', () => {
    expect(getFirstRow({ weeks: 4, rows })).toMatchObject({ weekendRunLength: 4, isFlagged: true });
  });

  test.each([
    ['in three weeks', { weeks: 3, rows: { ...rows, A: SATURDAY_ROW.repeat(3) } }],
    ['when nobody has one', { rows: { A: rows.A, B: rows.A } }],
    ['when only a casual has one', { members: { B: { contract: 'casual' } } }],
    ['for someone who works only weekends', { members: { A: { fixedDays: [0, 6] } } }],
  ])('is not flagged %s', (_, overrides) => {
    expect(getFirstRow({ weeks: 4, rows, ...overrides }).isFlagged).toBe(false);
  });

  test('counts the weekends since the last free one across rosters', () => {
    const pastRows = { A: `-------${SATURDAY_ROW.repeat(3)}`, B: rows.B };
    const history = buildHistory([buildPastSnapshot({ weeksAgo: 4, weeks: 4, rows: pastRows })]);

    expect(getFirstRow({ rows: { A: SATURDAY_ROW, B: '' }, history }).weekendRunLength).toBe(4);
  });
});
