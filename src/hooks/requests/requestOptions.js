import { useMemo } from 'react';

import { createBusyReasonLookup, listOpenShifts } from '../../scheduling/requests/requestOptions';
import { useUpcomingLeave } from '../availability/leave';
import { useNow } from '../time/useNow';
import { useLatestPublications } from '../review/publications';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useRequestSetup, useShiftRequests } from './shiftRequests';

const NO_RECORDS = [];

/** Returns `findBusyReason(date, shiftTypeId)` for the user, from whatever has loaded. */
export function useBusyReasonLookup() {
  const { membershipId } = useSelectedTeam();
  const { data: publications = NO_RECORDS } = useLatestPublications();
  const { data: leave = NO_RECORDS } = useUpcomingLeave(membershipId);
  const { data: requests = NO_RECORDS } = useShiftRequests();
  const setup = useRequestSetup();
  return useMemo(
    () => createBusyReasonLookup({ membershipId, publications, leave, requests, ...setup }),
    [membershipId, publications, leave, requests, setup],
  );
}

/** The open shifts that the user could claim. A manager who works no shifts has none. */
export function useClaimableShifts() {
  const { worksShifts } = useSelectedTeam();
  const now = useNow();
  const { data: publications = NO_RECORDS } = useLatestPublications();
  const setup = useRequestSetup();
  const findBusyReason = useBusyReasonLookup();
  const openShifts = useMemo(
    () => (worksShifts ? listOpenShifts(publications, setup, now) : []),
    [worksShifts, publications, setup, now],
  );
  return openShifts.filter(({ date, shiftType }) => !findBusyReason(date, shiftType.id));
}
