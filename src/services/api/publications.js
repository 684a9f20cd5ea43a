import { fetchIfModified, readBody } from './client';

/**
 * @import { Acknowledgment, AcknowledgmentReport, Publication, PublicationList } from './schema'
 * @import { PublishRequest, PublishResult, ReminderResult } from './schema'
 */

export const createPublicationsApi = (client) => ({
  /** @type {(rosterId: string, body: PublishRequest) => Promise<PublishResult>} */
  publishRoster: (rosterId, body) => readBody(client.post(`/rosters/${rosterId}/publish`, body)),

  /**
   * @typedef {PublicationList & {etag?: string}} TaggedPublicationList
   * @type {(teamId: string, cached?: TaggedPublicationList) => Promise<TaggedPublicationList>}
   */
  listLatestPublications: (teamId, cached) =>
    fetchIfModified(client, `/teams/${teamId}/publication/latest`, cached),

  /** @type {(id: string) => Promise<Publication>} */
  getPublication: (id) => readBody(client.get(`/publications/${id}`)),

  /** @type {(id: string) => Promise<Acknowledgment>} */
  acknowledgePublication: (id) => readBody(client.post(`/publications/${id}/ack`)),

  /** @type {(id: string) => Promise<AcknowledgmentReport>} */
  getAcknowledgmentReport: (id) => readBody(client.get(`/publications/${id}/acknowledgments`)),

  /** @type {(id: string) => Promise<ReminderResult>} */
  sendReminders: (id) => readBody(client.post(`/publications/${id}/reminders`)),
});
