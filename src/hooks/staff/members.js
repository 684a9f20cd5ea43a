import { useApiMutation } from '../api/useApiMutation';
import { useTeamQuery } from '../api/queries';
import { ROSTER_RESOURCES } from '../roster/rosters';
import { useCurrency } from '../teams/currency';

// `teams` holds the member count and the user's own role.
const MEMBER_RESOURCES = ['members', 'colleagues', 'teams'];
const MEMBER_RECORD_RESOURCES = [
  ...MEMBER_RESOURCES,
  ...ROSTER_RESOURCES,
  'availability',
  'latestPublications',
  'leave',
  'rosterHistory',
  'shiftRequests',
];

/** All members, former ones included. For managers. */
export function useMembers() {
  return useTeamQuery('members', (api, teamId) => api.listMembers(teamId));
}

/** The active members' names and roles. For both roles. */
export function useColleagues() {
  return useTeamQuery('colleagues', (api, teamId) => api.listColleagues(teamId));
}

/** A member's working-copy assignments from `startDate` to `endDate`, inclusive. For managers. */
export function useMemberAssignments({ membershipId, startDate, endDate }) {
  return useTeamQuery(
    'memberAssignments',
    (api, teamId) => api.listMemberAssignments(teamId, membershipId, startDate, endDate),
    { membershipId, startDate, endDate },
  );
}

/**
 * `mutate({ members: MemberCreation[], currency })`. The team's first rate sets its currency. A name
 * keeps its id until it is saved, so saving an edited list after a lost response adds nobody twice.
 */
export function useCreateMembers() {
  return useApiMutation({
    request: ({ api, teamId, getClientId }, { members, currency }) =>
      api.createMembers(teamId, {
        members: members.map((member) => ({ id: getClientId(member.displayName), ...member })),
        ...(members.some((member) => 'hourlyRate' in member) && { currency }),
      }),
    invalidates: [...MEMBER_RESOURCES, 'skills', 'team'],
  });
}

/** `mutate({ id, ...changedFields, expected })`. The team's first rate sets its currency. */
export function useUpdateMember() {
  const currency = useCurrency();
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) =>
      api.updateMember(teamId, id, 'hourlyRate' in body ? { ...body, currency } : body),
    // Published rosters show each member's present name and skills, and a skill can lapse a claim.
    invalidates: [...MEMBER_RESOURCES, 'team', 'latestPublications', 'shiftRequests'],
  });
}

/** `mutate(id)` */
export function useRemoveMember() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.removeMember(teamId, id),
    // `team` holds the invite code, which a removal replaces.
    invalidates: [...MEMBER_RECORD_RESOURCES, 'team'],
  });
}

/** `mutate(id)` */
export function useDeleteMember() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.deleteMember(teamId, id),
    invalidates: MEMBER_RECORD_RESOURCES,
  });
}

/** `mutate(id)` */
export function useRestoreMember() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.restoreMember(teamId, id),
    invalidates: MEMBER_RECORD_RESOURCES,
  });
}

/** `mutate({ id, joinedMembershipId })`, where `id` is the name-only member. */
export function useLinkMember() {
  return useApiMutation({
    request: ({ api, teamId }, { id, ...body }) => api.linkMember(teamId, id, body),
    invalidates: MEMBER_RECORD_RESOURCES,
  });
}

/** `mutate(id)` */
export function useUnlinkMember() {
  return useApiMutation({
    request: ({ api, teamId }, id) => api.unlinkMember(teamId, id),
    invalidates: MEMBER_RECORD_RESOURCES,
  });
}
