import { fillRoster, requireCover } from '../../../dev/testing/autoFillBuilders';
import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import { buildLeave, buildRange, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { createPreview, findUnmetPrecondition } from './preview';

const SATURDAY = '2027-03-06';
const SUNDAY_NOON = Date.parse('2027-03-07T12:00:00Z');
const shiftTypes = [MORNING, requireCover(NIGHT, '0000010')];

async function previewRoster(roster, { history = buildHistory(), now = 0 } = {}) {
  const context = buildTeamContext({ rows: { A: '' }, shiftTypes, ...roster });
  return createPreview(context, await fillRoster(context, { history, now }), { history, now });
}

describe('the reasons for a gap on Saturday night', () => {
  test.each([
    ['onLeave', { leave: [buildLeave({ startDate: SATURDAY })] }],
    ['onLeave', { leave: [buildLeave({ startDate: '2027-03-07' })] }],
    ['unavailable', { availability: [buildRange({ weekday: 6 })] }],
    ['outsideFixedDays', { members: { A: { fixedDays: [1] } } }],
    ['otherShift', { rows: { A: '-----M' } }],
    ['needsRest', { rows: { A: '------M' } }],
    ['consecutiveDays', { rows: { A: 'MMMMM-N' }, members: { A: { weeklyHoursTarget: 60 } } }],
    ['hoursLimit', { rows: { A: 'M' }, members: { A: { weeklyHoursTarget: 8 } } }],
  ])('include %s (case %#)', async (reason, roster) => {
    const { gaps } = await previewRoster(roster);

    expect(gaps).toMatchObject([{ date: SATURDAY, reasons: [{ reason, count: 1 }] }]);
  });

  test('count each member once, under their first reason', async () => {
    const rows = { A: '------M', B: '------M', C: '------M' };

    const { gaps } = await previewRoster({ rows, leave: [buildLeave({ startDate: SATURDAY })] });

    expect(gaps[0].reasons).toEqual([
      { reason: 'onLeave', count: 1 },
      { reason: 'needsRest', count: 2 },
    ]);
  });

  test('leave out those who are on the shift', async () => {
    const { gaps } = await previewRoster({ shiftTypes: [requireCover(NIGHT, '0000020')] });

    expect(gaps).toMatchObject([{ gapCount: 1, reasons: [] }]);
  });
});

test('lists a gap in a shift that has started apart from the others', async () => {
  const preview = await previewRoster({}, { now: SUNDAY_NOON });

  expect(preview).toMatchObject({ gaps: [], pastGaps: [{ date: SATURDAY }] });
});

test('flags hours against the full target, as Review does, although leave lowered its own', async () => {
  const { flags } = await previewRoster({
    members: { A: { weeklyHoursTarget: 28 } },
    leave: [buildLeave({ endDate: '2027-03-05' })],
  });

  expect(flags).toMatchObject([{ row: { assignedMinutes: 480, hoursFlag: 'under' } }]);
});

test('includes a flag that only the history raises', async () => {
  const history = buildHistory(buildWeeklySnapshots(8, { A: '-----M', B: 'M' }));

  const { flags } = await previewRoster({ rows: { A: '', B: '' } }, { history });

  expect(flags).toMatchObject([{ row: { member: { id: 'A' } }, includesHistory: true }]);
});

test('points out staff with no hours target, but not casuals or managers', async () => {
  const rows = { A: '', B: '', C: '', D: '' };
  const members = {
    B: { contract: 'casual' },
    C: { role: 'manager' },
    D: { weeklyHoursTarget: 8 },
  };

  const { membersWithoutTarget } = await previewRoster({ rows, members });

  expect(membersWithoutTarget).toMatchObject([{ id: 'A' }]);
});

test.each([
  ['noCover', { shiftTypes: [MORNING] }, 0],
  ['covered', { rows: { A: '-----N' } }, 0],
  ['past', {}, SUNDAY_NOON],
  ['noStaff', { members: { A: { role: 'manager' } } }, 0],
  [null, {}, 0],
])('finds the unmet precondition %s', (expected, roster, now) => {
  const context = buildTeamContext({ rows: { A: '' }, shiftTypes, ...roster });

  expect(findUnmetPrecondition(context, now)).toBe(expected);
});
