import { HttpStatusCode } from 'axios';

import { readBody } from './client';

/**
 * @import { Acknowledgment, AcknowledgmentReport, Publication, PublicationList } from './schema'
 * @import { PublishRequest, PublishResult, ReminderResult } from './schema'
 */

export const createPublicationsApi = (client) => ({
  /** @type {(rosterId: string, body: PublishRequest) => Promise<PublishResult>} */
  publishRoster: (rosterId, body) => readBody(client.post(`/rosters/${rosterId}/publish`, body)),

  /**
   * Resolves to `cached` when its ETag is still current.
   *
   * @typedef {PublicationList & {etag?: string}} TaggedPublicationList
   * @type {(teamId: string, cached?: TaggedPublicationList) => Promise<TaggedPublicationList>}
   */
  async listLatestPublications(teamId, cached) {
    const response = await client.get(`/teams/${teamId}/publication/latest`, {
      headers: { 'If-None-Match': cached?.etag },
      validateStatus: (status) =>
        status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
    });
    if (response.status === HttpStatusCode.NotModified) return cached;
    return { ...response.data, etag: response.headers.etag };
  },

  /** @type {(id: string) => Promise<Publication>} */
  getPublication: (id) => readBody(client.get(`/publications/${id}`)),

  /** @type {(id: string) => Promise<Acknowledgment>} */
  acknowledgePublication: (id) => readBody(client.post(`/publications/${id}/ack`)),

  /** @type {(id: string) => Promise<AcknowledgmentReport>} */
  getAcknowledgmentReport: (id) => readBody(client.get(`/publications/${id}/acknowledgments`)),

  /** @type {(id: string) => Promise<ReminderResult>} */
  sendReminders: (id) => readBody(client.post(`/publications/${id}/reminders`)),
});
