import { readBody } from './client';

/** @import { SpecialDate, SpecialDateUpdate } from './schema' */

export const createSpecialDatesApi = (client) => ({
  /** @type {(teamId: string, range: { startDate?: string, endDate?: string }) => Promise<SpecialDate[]>} */
  listSpecialDates: async (teamId, range) =>
    (await readBody(client.get(`/teams/${teamId}/special-dates`, { params: range }))).specialDates,

  /** @type {(teamId: string, date: string, body: SpecialDateUpdate) => Promise<SpecialDate>} */
  updateSpecialDate: (teamId, date, body) =>
    readBody(client.patch(`/teams/${teamId}/special-dates/${date}`, body)),

  /** @type {(teamId: string, date: string) => Promise<void>} */
  deleteSpecialDate: (teamId, date) =>
    readBody(client.delete(`/teams/${teamId}/special-dates/${date}`)),
});
