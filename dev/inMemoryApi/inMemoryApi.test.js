import { createApi } from '../../src/services/api';
import { buildApiData, buildTeam } from '../testing/builders';
import { createInMemoryApi, handlers } from '.';

function connectApi(dataOverrides) {
  const server = createInMemoryApi(buildApiData(dataOverrides));
  return { server, api: createApi({ baseUrl: '', adapter: server.adapter }) };
}

test('has a handler for every operation that the app calls', () => {
  const { api } = connectApi();

  expect(Object.keys(handlers).sort()).toEqual(Object.keys(api).sort());
});

test('rejects a response that violates openapi.yaml', async () => {
  const { api } = connectApi({ teams: [buildTeam({ plan: 'gold' })] });

  await expect(api.listTeams()).rejects.toThrow('listTeams response violates openapi.yaml');
});

test('rejects a request that violates openapi.yaml', async () => {
  const { api } = connectApi();

  await expect(api.createRoster('ward', { weeks: 1 })).rejects.toThrow(
    'createRoster request violates openapi.yaml',
  );
});
