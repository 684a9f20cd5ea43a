import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getQueryKey, invalidateResources } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useUser } from '../account/user';

/**
 * Tells the server this phone's clock format, in which it writes the times of the user's messages.
 * A failure is not reported, and the next fetch of the user repeats the attempt.
 */
export function useClockFormatSync() {
  const { api, queryClient } = useServices();
  const { data: user, dataUpdatedAt } = useUser();
  const uses12HourClock = usePreferencesStore((state) => state.clockFormat === '12h');
  const isOutdated = user !== undefined && Boolean(user.uses12HourClock) !== uses12HourClock;
  const { mutate: updateUser } = useMutation({
    mutationFn: (body) => api.updateUser(body),
    onSuccess(updatedUser) {
      queryClient.setQueryData(getQueryKey('user'), updatedUser);
      return invalidateResources(queryClient, ['notifications']);
    },
  });

  useEffect(() => {
    if (isOutdated) updateUser({ uses12HourClock });
  }, [dataUpdatedAt, isOutdated, updateUser, uses12HourClock]);
}
