import { buildShiftTypes, listSetSkills } from '../../scheduling/setup/readyMadeSetups';
import { useApiMutation } from '../api/useApiMutation';

/** A retry repeats both requests, which then create nothing twice. */
async function addShiftSet({ api, teamId, getClientId }, { shiftSet, shiftNames }) {
  const names = listSetSkills(shiftSet).map(({ name }) => name);
  const skills = names.length > 0 ? await api.createSkills(teamId, { names }) : [];
  const shiftTypes = buildShiftTypes(shiftSet, skills)
    .filter(({ name }) => shiftNames.includes(name))
    .map((creation) => ({ id: getClientId(creation.name), ...creation }));
  return api.createShiftTypes(teamId, { shiftTypes });
}

/** `mutate({ shiftSet, shiftNames })` adds the skills and the named shifts of a ready-made set. */
export function useAddShiftSet() {
  return useApiMutation({ request: addShiftSet, invalidates: ['shiftTypes', 'skills'] });
}
