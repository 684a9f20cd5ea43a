import { act } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { buildRoster, parseRows, ROSTER_ID } from '../../../dev/testing/builders';
import { foregroundApp, renderDataHook, settleApp } from '../../../dev/testing/createTestServices';
import { createChange } from '../../scheduling/edits/assignmentChanges';
import { useRoster } from '../roster/rosters';
import { useApplyExchange } from './useApplyExchange';

test('another manager’s publish hides the toast that offers Undo', async () => {
  const roster = buildRoster();
  const { result, server } = await renderDataHook(
    () => useApplyExchange({ roster: useRoster(ROSTER_ID).data ?? roster }),
    { rosters: [roster] },
  );
  const changes = parseRows({ B: 'M' }).map((assignment) => createChange(null, assignment));
  act(() => result.current({ changes, moves: [] }));
  await settleApp();
  const hideSpy = jest.spyOn(Toast, 'hide').mockClear();

  server.data.rosters[0].version = 1;
  await foregroundApp();

  expect(hideSpy).toHaveBeenCalledTimes(1);
});
