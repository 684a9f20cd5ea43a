import { readBody } from './client';

/** @import { RosterPeriod, ShiftGroup } from './schema' */

export const createTimesheetApi = (client) => ({
  /**
   * Reads every page.
   *
   * @typedef {{startDate: string, endDate: string, membershipId?: string}} ShiftFilter
   * @type {(teamId: string, filter: ShiftFilter) => Promise<{shiftGroups: ShiftGroup[], rosterPeriods: RosterPeriod[]}>}
   */
  async listPublishedShifts(teamId, filter) {
    const pages = [];
    for (let { startDate } = filter; startDate; startDate = pages.at(-1).nextStartDate) {
      const params = { ...filter, startDate };
      pages.push(await readBody(client.get(`/teams/${teamId}/published-shifts`, { params })));
    }
    return {
      shiftGroups: pages.flatMap((page) => page.shiftGroups),
      rosterPeriods: pages.flatMap((page) => page.rosterPeriods),
    };
  },
});
