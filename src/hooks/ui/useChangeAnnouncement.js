import { useState } from 'react';

import { useAnnouncement } from './useAnnouncement';

/** Like `useAnnouncement`, but silent about the first `message`, as a live region is. */
export function useChangeAnnouncement(message) {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged && message);
}
