import { createAccountApi } from './account';
import { createAvailabilityApi } from './availability';
import { createCalendarFeedApi } from './calendarFeed';
import { createApiClient, readBody } from './client';
import { createLeaveApi } from './leave';
import { createMembersApi } from './members';
import { createNotificationsApi } from './notifications';
import { createPatternsApi } from './patterns';
import { createPublicationsApi } from './publications';
import { createRostersApi } from './rosters';
import { createShiftRequestsApi } from './shiftRequests';
import { createShiftTypesApi } from './shiftTypes';
import { createSkillsApi } from './skills';
import { createSpecialDatesApi } from './specialDates';
import { createTeamsApi } from './teams';
import { createTimesheetApi } from './timesheet';
import { createWorkingRulesApi } from './workingRules';

/** Returns one function for each operation of `openapi.yaml` that the app calls, by `operationId`. */
export function createApi(clientOptions) {
  const client = createApiClient(clientOptions);
  return {
    ...createAccountApi(client),
    ...createAvailabilityApi(client),
    ...createCalendarFeedApi(client),
    ...createLeaveApi(client),
    ...createMembersApi(client),
    ...createNotificationsApi(client),
    ...createPatternsApi(client),
    ...createPublicationsApi(client),
    ...createRostersApi(client),
    ...createShiftRequestsApi(client),
    ...createShiftTypesApi(client),
    ...createSkillsApi(client),
    ...createSpecialDatesApi(client),
    ...createTeamsApi(client),
    ...createTimesheetApi(client),
    ...createWorkingRulesApi(client),
    getHealth: () => readBody(client.get('/healthz', { isPublic: true })),
  };
}
