import { fillAndReviewRoster, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { buildRange, buildShiftType } from '../../../dev/testing/schedulingBuilders';

// Name, weekly hours (0 for a casual) and skills.
const STAFF = [
  ['Gio', 40, 'kitchen', 'key'],
  ['Hattie', 37.5, 'kitchen'],
  ['Imran', 30, 'kitchen'],
  ['Wen', 20, 'kitchen'],
  ['Dara', 24, 'kitchen', 'floor'],
  ['Rosa', 30, 'floor', 'key'],
  ['Sofia', 37.5, 'floor', 'key'],
  ['Jack', 35, 'floor', 'key'],
  ['Nell', 30, 'floor', 'key'],
  ['Tomasz', 24, 'floor'],
  ['Amy', 12, 'floor'],
  ['Kai', 12, 'floor'],
  ['Zoe', 8, 'floor'],
  ['Lowe', 0, 'floor'],
];
const STUDENT_LIMITS = {
  Kai: { rules: { maxHoursInSevenDays: 20 } },
  Zoe: { rules: { maxHoursInSevenDays: 20 }, shiftLimits: [{ shiftTypeId: 'C', maxCount: 0 }] },
};
const COLLEGE_WEEKDAYS = { Amy: [1, 2, 3, 4, 5], Kai: [1, 2, 4], Zoe: [1, 2, 3, 4, 5] };

const KITCHEN = { requiredSkillId: 'kitchen', breakMinutes: 30 };
const FLOOR = { requiredSkillId: 'floor' };
const WITH_KEY = { ...FLOOR, breakMinutes: 30, skillMinimums: [{ skillId: 'key', count: 1 }] };
const SPLIT = { ...KITCHEN, breakStart: '15:00', breakMinutes: 120 };
const SHIFT_TYPES = [
  ['2222222', { id: 'K', start: '07:00', end: '15:00', ...KITCHEN }],
  ['1111111', { id: 'S', start: '11:00', end: '20:00', ...SPLIT }],
  ['1112233', { id: 'O', start: '07:00', end: '14:00', ...WITH_KEY }],
  ['1111111', { id: 'L', start: '11:00', end: '15:00', ...FLOOR }],
  ['2222222', { id: 'C', start: '13:00', end: '20:00', ...WITH_KEY, unpopular: true }],
].map(([counts, fields]) => requireCover(buildShiftType(fields), counts));

function buildCafe(overrides) {
  const members = STAFF.map(([id, weeklyHoursTarget, ...skillIds]) => {
    const contract = weeklyHoursTarget > 0 ? 'part_time' : 'casual';
    return [id, { contract, weeklyHoursTarget, skillIds, ...STUDENT_LIMITS[id] }];
  });
  return buildTeamContext({
    weeks: 4,
    rows: Object.fromEntries(STAFF.map(([id]) => [id, ''])),
    members: Object.fromEntries(members),
    skills: ['kitchen', 'floor', 'key'].map((id) => ({ id, name: id })),
    shiftTypes: SHIFT_TYPES,
    availability: Object.entries(COLLEGE_WEEKDAYS).flatMap(([membershipId, weekdays]) =>
      weekdays.map((weekday) => buildRange({ membershipId, weekday, endDate: '2027-04-02' })),
    ),
    ...overrides,
  });
}

test('Review finds no gap, warning or flag in two consecutive cafe rosters', async () => {
  const february = await fillAndReviewRoster(buildCafe, '2027-02-01');
  const march = await fillAndReviewRoster(buildCafe, '2027-03-01', february.context);

  expect(february.issues).toEqual([]);
  expect(march.issues).toEqual([]);
});
