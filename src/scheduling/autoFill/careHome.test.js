import { fillAndReviewRoster, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import {
  buildLeave,
  buildShiftType,
  buildSpecialDate,
  NIGHT,
} from '../../../dev/testing/schedulingBuilders';

// Name, skill, weekly hours (0 for bank staff), and the shift type that they never work.
const STAFF = [
  ['Adaeze', 'nurse', 37.5, 'N'],
  ['Brian', 'nurse', 37.5],
  ['Cristina', 'nurse', 33, 'D'],
  ['Deepa', 'nurse', 33, 'D'],
  ['Eileen', 'nurse', 22],
  ['Femi', 'nurse', 0],
  ['Gail', 'senior', 44, 'N'],
  ['Harpreet', 'senior', 37.5],
  ['Ian', 'senior', 33],
  ['Joanna', 'senior', 33],
  ['Kayleigh', 'carer', 33],
  ['Liam', 'carer', 33],
  ['Maria', 'carer', 33, 'D'],
  ['Marta', 'carer', 33],
  ['Nasreen', 'carer', 22, 'N'],
  ['Olu', 'carer', 37.5],
  ['Pauline', 'carer', 22, 'D'],
  ['Rhys', 'carer', 33],
  ['Siobhan', 'carer', 33],
  ['Tendai', 'carer', 33],
  ['Una', 'carer', 16],
  ['Vikram', 'carer', 22],
  ['Wendy', 'carer', 0],
  ['Zoe', 'carer', 0],
];

function buildCareHome(overrides) {
  const members = Object.fromEntries(
    STAFF.map(([id, skillId, weeklyHoursTarget, shiftTypeId]) => [
      id,
      {
        contract: weeklyHoursTarget > 0 ? 'full_time' : 'casual',
        weeklyHoursTarget,
        skillIds: [skillId],
        shiftLimits: shiftTypeId ? [{ shiftTypeId, maxCount: 0 }] : [],
      },
    ]),
  );
  const buildLongShift = (fields, skillIds) =>
    buildShiftType({
      ...fields,
      breakMinutes: 60,
      skillMinimums: skillIds.map((skillId) => ({ skillId, count: 1 })),
    });
  const day = buildLongShift({ id: 'D', start: '08:00', end: '20:00' }, ['nurse', 'senior']);
  const night = buildLongShift({ ...NIGHT, start: '20:00', end: '08:00' }, ['nurse']);

  return buildTeamContext({
    weeks: 4,
    rows: Object.fromEntries(STAFF.map(([id]) => [id, ''])),
    members,
    skills: ['nurse', 'senior', 'carer'].map((id) => ({ id, name: id })),
    shiftTypes: [requireCover(day, '6666666'), requireCover(night, '3333333')],
    leave: [
      buildLeave({ membershipId: 'Brian', startDate: '2027-02-15', endDate: '2027-02-21' }),
      buildLeave({ membershipId: 'Kayleigh', startDate: '2027-03-08', endDate: '2027-03-14' }),
    ],
    specialDates: [buildSpecialDate({ date: '2027-03-26', isPublicHoliday: true })],
    ...overrides,
  });
}

test('Review finds no gap, warning or flag in two consecutive care home rosters', async () => {
  const february = await fillAndReviewRoster(buildCareHome, '2027-02-01');
  const march = await fillAndReviewRoster(buildCareHome, '2027-03-01', february.context);

  expect(february.issues).toEqual([]);
  expect(march.issues).toEqual([]);
});
