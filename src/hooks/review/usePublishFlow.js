import { useState } from 'react';

import { countRemainingPublishes } from '../../scheduling/publications/publishQuota';
import { usePublishRoster } from './publications';

export const PUBLISH_PROMPTS = {
  confirmation: 'confirmation',
  upgrade: 'upgrade',
  staleRevision: 'staleRevision',
};

/**
 * The steps from a tap on Publish to a publication. Pro publishes at once. The free plan asks for
 * confirmation, or for an upgrade when `remainingCount` is 0. `prompt` is what to show, or null.
 */
export function usePublishFlow({ roster, quota, onPublished }) {
  const publishRoster = usePublishRoster();
  const [prompt, setPrompt] = useState(null);
  // A refetch while the confirmation is open must not change the revision that is published.
  const [reviewedRevision, setReviewedRevision] = useState(null);
  const remainingCount = countRemainingPublishes(quota);

  function publishRevision(expectedRevision) {
    setPrompt(null);
    publishRoster.mutate(
      { rosterId: roster.id, expectedRevision },
      {
        onSuccess: onPublished,
        errorHandlers: {
          quota_exceeded: () => setPrompt(PUBLISH_PROMPTS.upgrade),
          stale_revision: () => setPrompt(PUBLISH_PROMPTS.staleRevision),
        },
      },
    );
  }

  function requestPublish() {
    if (remainingCount === Infinity) {
      publishRevision(roster.revision);
      return;
    }
    setReviewedRevision(roster.revision);
    setPrompt(remainingCount > 0 ? PUBLISH_PROMPTS.confirmation : PUBLISH_PROMPTS.upgrade);
  }

  return {
    prompt,
    remainingCount,
    isPublishing: publishRoster.isPending,
    requestPublish,
    confirmPublish: () => publishRevision(reviewedRevision),
    dismissPrompt: () => setPrompt(null),
  };
}
