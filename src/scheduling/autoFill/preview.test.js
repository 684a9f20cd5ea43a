import { previewRoster, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import {
  buildDateEntry,
  buildLeave,
  MORNING,
  NIGHT,
} from '../../../dev/testing/schedulingBuilders';
import { listDates } from '../../utils/time/dates';
import { findUnmetPrecondition } from './preview';

const SATURDAY = '2027-03-06';
const SUNDAY_NOON = Date.parse('2027-03-07T12:00:00Z');
const SECOND_WEEK = listDates('2027-03-08', 7);
const SATURDAY_NIGHT = requireCover(NIGHT, '0000010');

function buildWard(roster) {
  return buildTeamContext({ rows: { A: '' }, shiftTypes: [MORNING, SATURDAY_NIGHT], ...roster });
}

test('checks neither skills nor preferences for a team that has none', async () => {
  const { checks } = await previewRoster(buildWard());

  expect(checks).toEqual([
    { name: 'cover', checkedCount: 1, failedCount: 0 },
    { name: 'rules', checkedCount: 1, failedCount: 0 },
  ]);
});

test('counts what each check found', async () => {
  const context = buildWard({
    rows: { A: 'NM' },
    shiftTypes: [MORNING, { ...SATURDAY_NIGHT, skillMinimums: [{ skillId: 'nurse', count: 1 }] }],
    dateAvailability: ['2027-03-05', SATURDAY].map((date) =>
      buildDateEntry({ date, kind: 'undesired' }),
    ),
  });

  const { checks } = await previewRoster(context);

  expect(checks).toEqual([
    { name: 'cover', checkedCount: 1, failedCount: 0 },
    { name: 'skills', checkedCount: 1, failedCount: 1 },
    { name: 'rules', checkedCount: 1, failedCount: 1 },
    { name: 'preferences', checkedCount: 2, failedCount: 1 },
  ]);
});

test('the preview of one week leaves out the gaps and conflicts of the others', async () => {
  const preview = await previewRoster(buildWard({ weeks: 2, rows: { A: 'NM' } }), {
    dates: SECOND_WEEK,
  });

  expect(preview).toMatchObject({ assignments: [{ date: '2027-03-13' }], gaps: [], conflicts: [] });
});

test('lists a gap in a shift that has started apart from the others', async () => {
  const preview = await previewRoster(buildWard(), { now: SUNDAY_NOON });

  expect(preview).toMatchObject({ gaps: [], pastGaps: [{ date: SATURDAY }] });
});

test.each([
  [20, []],
  [12, [{ assignedMinutes: 8 * 60, dueMinutes: 16 * 60 }]],
])(
  'with %i hours of leave, those a whole shift from their due hours are %j',
  async (hours, expected) => {
    const context = buildWard({
      members: { A: { weeklyHoursTarget: 28 } },
      leave: [buildLeave({ endDate: '2027-03-05', hours })],
    });

    const { offTargetMembers } = await previewRoster(context);

    expect(offTargetMembers).toMatchObject(expected);
  },
);

test('points out staff with no hours target, but not casuals or managers', async () => {
  const rows = { A: '', B: '', C: '', D: '' };
  const members = {
    B: { contract: 'casual' },
    C: { role: 'manager' },
    D: { weeklyHoursTarget: 8 },
  };

  const { membersWithoutTarget } = await previewRoster(buildWard({ rows, members }));

  expect(membersWithoutTarget).toMatchObject([{ id: 'A' }]);
});

test('lists the needed skills that no member has', async () => {
  const skillMinimums = ['nurse', 'senior'].map((skillId) => ({ skillId, count: 1 }));
  const context = buildWard({
    members: { A: { skillIds: ['senior'] } },
    skills: ['nurse', 'senior', 'driver'].map((id) => ({ id, name: id })),
    shiftTypes: [{ ...SATURDAY_NIGHT, skillMinimums }],
  });

  const { unassignedSkills } = await previewRoster(context);

  expect(unassignedSkills).toMatchObject([{ id: 'nurse' }]);
});

test.each([
  ['noShiftTypes', { shiftTypes: [] }, {}],
  ['noCover', { shiftTypes: [MORNING] }, {}],
  ['covered', { rows: { A: '-----N' } }, {}],
  ['covered', { weeks: 2, rows: { A: '------------N' } }, { dates: SECOND_WEEK }],
  ['past', {}, { now: SUNDAY_NOON }],
  ['noStaff', { members: { A: { role: 'manager' } } }, {}],
  [null, {}, {}],
  [null, { rows: { A: '-----N' } }, { allowsSurplus: true }],
])('finds the unmet precondition %s (case %#)', (expected, roster, options) => {
  expect(findUnmetPrecondition(buildWard(roster), { now: 0, ...options })).toBe(expected);
});
