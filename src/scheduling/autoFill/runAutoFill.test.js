import {
  countShifts,
  fillRoster,
  fillRows,
  requireCover,
} from '../../../dev/testing/autoFillBuilders';
import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import {
  buildShiftType,
  EVENING,
  MORNING,
  NIGHT,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';

const DAILY_MORNING = requireCover(MORNING, '1111111');
const WEEKDAY_MORNING = requireCover(MORNING, '1111100');

function buildWard() {
  return buildTeamContext({
    weeks: 2,
    rows: { A: '', B: '', C: '', D: '', E: '' },
    shiftTypes: [MORNING, EVENING, NIGHT].map((shiftType) => requireCover(shiftType, '1111111')),
  });
}

describe('cells', () => {
  test('fills every gap when there are enough people', async () => {
    const { assignments } = await fillRoster(buildWard());

    expect(assignments).toHaveLength(3 * 14);
  });

  test('fills 30 shift types, of which each member is offered only some', async () => {
    const ids = Array.from({ length: 30 }, (_, index) => `id${index}`);
    const context = buildTeamContext({
      rows: Object.fromEntries(ids.concat('A', 'B').map((id) => [id, ''])),
      shiftTypes: ids.map((id) => requireCover(buildShiftType({ id }), '1100000')),
    });

    const { assignments } = await fillRoster(context);

    expect(assignments).toHaveLength(2 * 30);
  });

  test('keeps filled cells and counts them toward cover', async () => {
    const rows = await fillRows({ rows: { A: 'ME' }, shiftTypes: [WEEKDAY_MORNING, EVENING] });

    expect(rows.A).toBe('---MM--');
  });

  test('leaves two shifts short rather than one with nobody', async () => {
    const shiftTypes = [MORNING, EVENING].map((shiftType) => requireCover(shiftType, '2020202'));
    const context = buildTeamContext({ rows: { A: '', B: '' }, shiftTypes });

    const { assignments } = await fillRoster(context);

    const staffedShifts = new Set(assignments.map(({ date, shiftTypeId }) => date + shiftTypeId));
    expect(staffedShifts.size).toBe(8);
  });

  test('leaves past days alone', async () => {
    const now = Date.parse('2027-03-03T06:00:00Z');

    const rows = await fillRows({ rows: { A: '' }, shiftTypes: [WEEKDAY_MORNING] }, { now });

    expect(rows.A).toBe('--MMM--');
  });

  test('leaves alone a shift that started earlier today', async () => {
    const now = Date.parse('2027-03-03T07:01:00Z');

    const rows = await fillRows({ rows: { A: '' }, shiftTypes: [WEEKDAY_MORNING] }, { now });

    expect(rows.A).toBe('---MM--');
  });

  test('adds no archived shift type', async () => {
    const rows = await fillRows({
      rows: { A: 'M' },
      shiftTypes: [{ ...DAILY_MORNING, archived: true }],
    });

    expect(rows.A).toBe('-------');
  });
});

describe('members', () => {
  test.each([
    [
      'does not use a manager who works no shifts',
      { role: 'manager', worksShifts: false },
      '-------',
    ],
    ['uses a manager who works shifts', { role: 'manager', worksShifts: true }, 'MMMMM--'],
    ['does not use a removed member', { active: false, weeklyHoursTarget: 40 }, '-------'],
  ])('%s', async (_, member, expected) => {
    const rows = await fillRows({
      rows: { A: '' },
      members: { A: member },
      shiftTypes: [WEEKDAY_MORNING],
    });

    expect(rows.A).toBe(expected);
  });

  test('gives each member their target hours', async () => {
    const members = { A: { weeklyHoursTarget: 40 }, B: { weeklyHoursTarget: 16 } };

    const rows = await fillRows({ rows: { A: '', B: '' }, members, shiftTypes: [DAILY_MORNING] });

    expect(countShifts(rows)).toEqual([5, 2]);
  });

  test.each([
    ['with an hours target', { weeklyHoursTarget: 16 }, 2],
    ['with no hours target', { weeklyHoursTarget: 0 }, 5],
  ])(
    'does not carry the hours of an empty past week over for a member %s',
    async (_, member, expected) => {
      const now = Date.parse('2027-03-08T06:00:00Z');
      const roster = {
        weeks: 2,
        rows: { A: '' },
        members: { A: member },
        shiftTypes: [DAILY_MORNING],
      };

      const rows = await fillRows(roster, { now });

      expect(countShifts(rows)).toEqual([expected]);
    },
  );

  test('reaches the target of a started week that has enough days left', async () => {
    const now = Date.parse('2027-03-03T06:00:00Z');
    const members = { A: { weeklyHoursTarget: 40 } };

    const rows = await fillRows({ rows: { A: '' }, members, shiftTypes: [DAILY_MORNING] }, { now });

    expect(rows.A).toBe('--MMMMM');
  });

  test('shares the work evenly among members with no target', async () => {
    const shiftTypes = [requireCover(MORNING, '2222100')];

    const rows = await fillRows({ rows: { A: '', B: '', C: '' }, shiftTypes });

    expect(countShifts(rows)).toEqual([3, 3, 3]);
  });

  test('uses a casual member last', async () => {
    const members = { A: { weeklyHoursTarget: 38 }, B: { contract: 'casual' } };

    const rows = await fillRows({
      weeks: 2,
      rows: { A: '', B: '' },
      members,
      shiftTypes: [WEEKDAY_MORNING],
    });

    expect(countShifts(rows)).toEqual([10, 0]);
  });
});

describe('limits', () => {
  test.each([
    ['fills up to exactly 125% of the target', 32, 5],
    ['leaves a gap rather than exceed 125% of the target', 31.9, 4],
  ])('%s', async (_, weeklyHoursTarget, expected) => {
    const members = { A: { weeklyHoursTarget } };

    const rows = await fillRows({ rows: { A: '' }, members, shiftTypes: [DAILY_MORNING] });

    expect(countShifts(rows)).toEqual([expected]);
  });

  test('packs shifts of different lengths under the overtime caps', async () => {
    const shiftTypes = [
      requireCover(buildShiftType({ id: 'L', start: '08:00', end: '18:00' }), '1100000'),
      requireCover(buildShiftType({ id: 'S', start: '08:00', end: '15:00' }), '0011100'),
    ];
    const members = { A: { weeklyHoursTarget: 16 }, B: { weeklyHoursTarget: 17 } };

    const rows = await fillRows({ rows: { A: '', B: '' }, members, shiftTypes });

    expect(rows).toEqual({ A: 'LL-----', B: '--SSS--' });
  });

  test.each([
    ['within the roster', 'MMM-MM-', [], '1111111', 1],
    ['from the previous roster', '', parseRows({ A: 'MMMMM' }, '2027-02-24'), '1100000', 1],
    ['into the next roster', '', parseRows({ A: 'MMMMM' }, '2027-03-08'), '0000011', 1],
    ['that is already too long', 'M', parseRows({ A: 'MMMMMM' }, '2027-02-23'), '1101100', 2],
  ])('adds no seventh day to a run %s', async (_, row, boundaryAssignments, cover, expected) => {
    const members = { A: { weeklyHoursTarget: 60 } };
    const shiftTypes = [requireCover(MORNING, cover)];

    const rows = await fillRows({ rows: { A: row }, members, shiftTypes, boundaryAssignments });

    expect(countShifts(rows)).toEqual([expected]);
  });
});

describe('rest', () => {
  test.each([
    ['accepts 11 hours on an ordinary night', '2027-03-15', '20:00', 2],
    ['refuses 11 wall-clock hours when the clocks go forward', '2027-03-22', '20:00', 1],
    ['accepts 10 wall-clock hours when the clocks go back', '2027-10-25', '21:00', 2],
  ])('%s', async (_, startDate, end, expected) => {
    const shiftTypes = [
      requireCover({ ...EVENING, end }, '0000010'),
      requireCover(MORNING, '0000001'),
    ];

    const rows = await fillRows({ startDate, rows: { A: '' }, shiftTypes });

    expect(countShifts(rows)).toEqual([expected]);
  });

  test('checks rest across a day off after a very long shift', async () => {
    const longShift = buildShiftType({ id: 'L', start: '23:00', end: '22:00' });
    const shiftTypes = [requireCover(longShift, '1000000'), requireCover(MORNING, '0010000')];

    const rows = await fillRows({ rows: { A: '' }, shiftTypes });

    expect(countShifts(rows)).toEqual([1]);
  });
});

describe('history', () => {
  const shiftTypes = [requireCover(MORNING, '0000010')];

  test('gives the weekends to the member who has had fewer', async () => {
    const history = buildHistory(buildWeeklySnapshots(4, { A: '-----M', B: 'M' }));

    const rows = await fillRows({ weeks: 2, rows: { A: '', B: '' }, shiftTypes }, { history });

    expect(countShifts(rows)).toEqual([0, 2]);
  });

  test('does not make a recent joiner catch up on the weeks before they came', async () => {
    const history = buildHistory(buildWeeklySnapshots(8, { A: '-----M', B: '-----M' }));
    const members = { C: { joinedOn: '2027-03-01' } };

    const rows = await fillRows(
      { weeks: 3, rows: { A: '', B: '', C: '' }, members, shiftTypes },
      { history },
    );

    expect(countShifts(rows)).toEqual([1, 1, 1]);
  });
});

describe('seeds', () => {
  test('repeats its result for the same seed and step count', async () => {
    const expected = await fillRoster(buildWard(), { seed: 7 });

    const actual = await fillRoster(buildWard(), { seed: 7 });

    expect(actual.assignments).toEqual(expected.assignments);
  });

  test('finds another roster for another seed', async () => {
    const first = await fillRoster(buildWard(), { seed: 7 });

    const second = await fillRoster(buildWard(), { seed: 8 });

    expect(second.assignments).not.toEqual(first.assignments);
  });
});

describe('slices', () => {
  let time;
  const timedBudget = { duration: 1000, getTime: () => (time += 1) };

  beforeEach(() => {
    time = 0;
  });

  test('are each under 50 ms', async () => {
    const times = [0];

    await fillRoster(buildWard(), { ...timedBudget, onProgress: () => times.push(time) });

    const durations = [...times.slice(1), time].map((endTime, index) => endTime - times[index]);
    expect(Math.max(...durations)).toBeLessThan(50);
  });

  test('end soon after the duration', async () => {
    await fillRoster(buildWard(), timedBudget);

    expect(time).toBeLessThan(1050);
  });

  test('end when the search has converged, although no time passes', async () => {
    const { assignments } = await fillRoster(buildWard(), { getTime: () => 0 });

    expect(assignments).toHaveLength(3 * 14);
  });

  test('reports rising progress between slices', async () => {
    const reports = [];

    await fillRoster(buildWard(), {
      ...timedBudget,
      onProgress: (progress) => reports.push(progress),
    });

    expect(reports.length).toBeGreaterThan(5);
    expect(reports).toEqual([...reports].sort((first, second) => first - second));
  });

  test('stops after the slice in which it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = await fillRoster(buildWard(), {
      ...timedBudget,
      signal: controller.signal,
      onProgress,
    });

    expect(result).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
