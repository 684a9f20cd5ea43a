import { createQueryClient, getQueryKey, invalidateResources } from './queryClient';

test('a response in flight does not make an invalidated, unobserved query fresh', async () => {
  const queryClient = createQueryClient();
  const query = { queryKey: getQueryKey('members'), gcTime: Infinity };
  const outdatedFetch = queryClient.prefetchQuery({ ...query, queryFn: async () => 'outdated' });

  await invalidateResources(queryClient, ['members']);
  await outdatedFetch;

  expect(await queryClient.fetchQuery({ ...query, queryFn: async () => 'current' })).toBe(
    'current',
  );
});
