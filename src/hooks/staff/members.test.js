import { act } from '@testing-library/react-native';

import { renderDataHook, settleApp } from '../../../dev/testing/createTestServices';
import { useCreateMembers } from './members';

test('a name list that was edited after a lost response adds nobody twice', async () => {
  const { result, server } = await renderDataHook(useCreateMembers, { members: [] });
  async function submitNames(names) {
    const members = names.map((displayName) => ({ displayName }));
    act(() => void result.current.mutate({ members }));
    await settleApp();
  }
  server.loseNextResponse('createMembers');
  await submitNames(['Grace']);

  await submitNames(['Hana', 'Grace']);

  expect(server.data.members).toMatchObject([{ displayName: 'Grace' }, { displayName: 'Hana' }]);
});
