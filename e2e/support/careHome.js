import { createTeam, SHIFT_TYPES } from './builders';

export const STAFF_NAMES = [
  'Ben Carter',
  'Chloe Tan',
  'Dev Patel',
  'Elena Rossi',
  'Farid Haddad',
  'Grace Mensah',
  'Hana Sato',
  'Ivan Petrov',
  'Jade Murphy',
  'Kofi Boateng',
  'Lena Fischer',
  'Mateo Silva',
  'Nadia Karim',
  'Owen Price',
  'Priya Nair',
  'Quinn Walsh',
  'Rosa Alvarez',
  'Sam Okoro',
  'Tara Byrne',
  'Umar Aziz',
  'Vera Novak',
  'Will Hughes',
];

const WEEKLY_HOURS_TARGETS = [40, 32, 40, 24, 36];

/**
 * Creates a team that is set up for Auto-fill: staff with hours targets, and cover for every day.
 * `dailyCover` holds the people needed by shift type key.
 */
export async function createCareHome({
  plan,
  staffCount = STAFF_NAMES.length,
  dailyCover = { M: 6, E: 5, N: 3 },
} = {}) {
  const team = await createTeam({
    name: 'Elm House',
    plan,
    nameOnlyNames: STAFF_NAMES.slice(0, staffCount),
    shiftTypes: Object.fromEntries(
      Object.entries(dailyCover).map(([key, count]) => [
        key,
        { ...SHIFT_TYPES[key], requiredCounts: Array(7).fill(count) },
      ]),
    ),
  });
  const staff = Object.values(team.members).filter(({ role }) => role === 'staff');
  for (const [index, member] of staff.entries()) {
    await setHoursTarget(team, member, WEEKLY_HOURS_TARGETS[index % WEEKLY_HOURS_TARGETS.length]);
  }
  return team;
}

export function setHoursTarget(team, member, weeklyHoursTarget) {
  return team.manager.request('PATCH', `/teams/${team.id}/members/${member.id}`, {
    weeklyHoursTarget,
  });
}
