import {
  buildHistory,
  buildTeamContext,
  buildWeeklySnapshots,
} from '../../../dev/testing/fairnessBuilders';
import { buildLeave, buildSpecialDate } from '../../../dev/testing/schedulingBuilders';
import { getFairShares } from './fairShares';

const ROWS = { A: 'NNN', B: 'MMN', C: 'MMMMNN' };

function listShares({ duty = 'night', history, rows = ROWS, ...overrides }) {
  const shares = getFairShares(buildTeamContext({ rows, ...overrides }), history);
  return [...shares.values()].map(
    (duties) => duties[duty].exclusion ?? Number(duties[duty].share.toFixed(2)),
  );
}

const buildTargets = (...targets) =>
  Object.fromEntries(
    targets.map((weeklyHoursTarget, index) => ['ABC'[index], { weeklyHoursTarget }]),
  );
const excludeShiftType = (shiftTypeId) => ({ shiftLimits: [{ shiftTypeId, maxCount: 0 }] });

test('divides a duty in proportion to due hours', () => {
  expect(listShares({ members: buildTargets(30, 20, 10) })).toEqual([3, 2, 1]);
});

test('leave reduces a share', () => {
  const leave = [buildLeave({ startDate: '2027-03-07', hours: 20 })];

  expect(listShares({ members: buildTargets(30, 10, 10), leave })).toEqual([2, 2, 2]);
});

test('a member without a target weighs as the mean of the others', () => {
  expect(listShares({ members: buildTargets(30, 0, 10) })).toEqual([3, 2, 1]);
});

test('members without any target share evenly', () => {
  expect(listShares({})).toEqual([2, 2, 2]);
});

test.each([
  ['casual', { contract: 'casual' }],
  ['cannotWork', excludeShiftType('N')],
  ['worksOnly', excludeShiftType('M')],
])('leaves out a member, and their shifts, as %s', (exclusion, member) => {
  expect(listShares({ members: { A: member } })).toEqual([exclusion, 1.5, 1.5]);
});

test('fixed weekdays leave a member out of weekends', () => {
  const members = { A: { fixedDays: [1, 2, 3] } };

  expect(listShares({ duty: 'weekend', members })).toEqual(['cannotWork', 0.5, 0.5]);
});

test('a team that works only nights still shares them', () => {
  expect(listShares({ rows: { A: 'NNN', B: 'N' } })).toEqual([2, 2]);
});

test('a recent joiner has a share of their own weeks only', () => {
  const history = buildHistory(buildWeeklySnapshots(2, { A: 'NN' }));

  expect(listShares({ history, rows: { A: 'NN', B: 'NN' } })).toEqual([6, 2]);
});

test('a shift on a public holiday is unpopular, in the history too', () => {
  const specialDates = ['2027-02-22', '2027-03-01'].map((date) =>
    buildSpecialDate({ date, isPublicHoliday: true }),
  );
  const context = buildTeamContext({ rows: { A: 'MM' }, specialDates });

  const shares = getFairShares(context, buildHistory(buildWeeklySnapshots(1, { A: 'MM' })));

  expect(shares.get('A').unpopular.count).toBe(2);
});
