import { act, waitFor } from '@testing-library/react-native';

import { renderDataHook } from '../../../dev/testing/createTestServices';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useClockFormatSync } from './useClockFormatSync';

test('choosing the 12-hour clock tells the server', async () => {
  const { server } = await renderDataHook(useClockFormatSync);

  await act(async () => usePreferencesStore.getState().setClockFormat('12h'));

  await waitFor(() => expect(server.data.user.uses12HourClock).toBe(true));
});
