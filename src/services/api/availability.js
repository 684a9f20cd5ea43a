import { ignoreNotFound, readBody } from './client';

/**
 * @import { Availability, AvailabilityCreation } from './schema'
 * @import { AvailabilityCreationBatch, AvailabilityUpdate } from './schema'
 * @import { DateAvailability, DateAvailabilityUpdate } from './schema'
 */

/** @typedef {{startDate: string, endDate: string, membershipId?: string}} DateFilter */

export const createAvailabilityApi = (client) => ({
  /** @type {(teamId: string) => Promise<Availability[]>} */
  listAvailability: async (teamId) =>
    (await readBody(client.get(`/teams/${teamId}/availability`))).availability,

  /** @type {(teamId: string, body: AvailabilityCreation) => Promise<Availability>} */
  createAvailability: (teamId, body) =>
    readBody(client.post(`/teams/${teamId}/availability`, body)),

  /** @type {(teamId: string, body: AvailabilityCreationBatch) => Promise<Availability[]>} */
  createAvailabilityRanges: async (teamId, body) =>
    (await readBody(client.post(`/teams/${teamId}/availability/batch`, body))).availability,

  /** @type {(teamId: string, id: string, body: AvailabilityUpdate) => Promise<Availability>} */
  updateAvailability: (teamId, id, body) =>
    readBody(client.patch(`/teams/${teamId}/availability/${id}`, body)),

  /** @type {(teamId: string, id: string) => Promise<void>} */
  deleteAvailability: (teamId, id) =>
    ignoreNotFound(client.delete(`/teams/${teamId}/availability/${id}`)),

  /** @type {(teamId: string, filter: DateFilter) => Promise<DateAvailability[]>} */
  listDateAvailability: async (teamId, filter) =>
    (await readBody(client.get(`/teams/${teamId}/date-availability`, { params: filter })))
      .dateAvailability,

  /** @type {(teamId: string, body: DateAvailabilityUpdate) => Promise<void>} */
  updateDateAvailability: (teamId, body) =>
    readBody(client.patch(`/teams/${teamId}/date-availability`, body)),
});
