import { listLeaveRequests } from '../../scheduling/availability/leaveFacts';
import { isAwaitingApproval } from '../../scheduling/requests/shiftRequests';
import { useCurrentLeave } from '../availability/leave';
import { useMembers } from '../staff/members';
import { useLinkSuggestions } from '../staff/useLinkSuggestions';
import { useShiftRequests } from './shiftRequests';

/** Counts the shift requests, leave requests and joiners that await a manager. For managers. */
export function useRequestCount() {
  const { data: shiftRequests = [] } = useShiftRequests();
  const { data: leave = [] } = useCurrentLeave();
  const { data: members } = useMembers();
  const { suggestions } = useLinkSuggestions(members);
  return (
    shiftRequests.filter(isAwaitingApproval).length +
    listLeaveRequests(leave, members ?? []).length +
    suggestions.length
  );
}
