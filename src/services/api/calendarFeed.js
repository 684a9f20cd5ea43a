import { readBody } from './client';

/** @import { CalendarFeed } from './schema' */

export const createCalendarFeedApi = (client) => ({
  /** @type {(teamId: string) => Promise<CalendarFeed>} */
  createCalendarFeed: (teamId) => readBody(client.post(`/teams/${teamId}/calendar-feed`)),

  /** @type {(teamId: string) => Promise<void>} */
  revokeCalendarFeed: (teamId) => readBody(client.delete(`/teams/${teamId}/calendar-feed`)),
});
