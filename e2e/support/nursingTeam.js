import { createTeam, SHIFT_TYPES } from './builders';

const NURSE_NAMES = ['Ben', 'Elena', 'Farid'];

/** Creates a team whose Night needs one nurse. Ben, Elena and Farid are nurses, and have phones. */
export async function createNursingTeam() {
  const team = await createTeam({
    name: 'Elm House',
    staffNames: ['Ben Carter', 'Chloe Tan'],
    nameOnlyNames: ['Dev Patel', 'Elena Rossi', 'Farid Haddad'],
    shiftTypes: { M: SHIFT_TYPES.M, N: { ...SHIFT_TYPES.N, requiredCounts: Array(7).fill(1) } },
  });
  const sendRequest = (method, path, body) =>
    team.manager.request(method, `/teams/${team.id}/${path}`, body);
  const { id: skillId } = await sendRequest('POST', 'skills', { name: 'Nurse' });
  await sendRequest('PATCH', `shift-types/${team.shiftTypes.N.id}`, {
    skillMinimums: [{ skillId, count: 1 }],
  });
  for (const [index, name] of NURSE_NAMES.entries()) {
    const fields = { skillIds: [skillId], phone: `07700 90010${index}` };
    await sendRequest('PATCH', `members/${team.members[name].id}`, fields);
  }
  return team;
}
