import { create as createAxios } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import { useConnectivityStore } from '../../stores/connectivityStore';
import { useSessionStore } from '../../stores/sessionStore';
import { getNow } from '../../utils/time/clock';
import { createApi } from '.';

const UNAUTHENTICATED_BODY = { error: { code: 'unauthenticated', message: 'session revoked' } };

function createMockedApi() {
  useSessionStore.setState({ token: 'first-token' });
  useConnectivityStore.setState({ isServerReachable: true });
  const mock = new AxiosMockAdapter(createAxios());
  const onUnauthorized = jest.fn();
  const api = createApi({ baseUrl: '', adapter: mock.adapter(), onUnauthorized });
  return { api, mock, onUnauthorized };
}

const isServerReachable = () => useConnectivityStore.getState().isServerReachable;

test('sends the session token as a bearer header', async () => {
  const { api, mock } = createMockedApi();
  mock.onGet('/me').reply(200, {});

  await api.getUser();

  expect(mock.history.get[0].headers.Authorization).toBe('Bearer first-token');
});

test('takes the current time from the Date header', async () => {
  const { api, mock } = createMockedApi();
  mock.onGet('/me').reply(200, {}, { date: 'Sun, 01 Mar 2020 09:00:00 GMT' });

  await api.getUser();

  expect(new Date(getNow()).toISOString()).toMatch(/^2020-03-01T09:00/);
});

test('times out after 10 seconds with a retryable error', async () => {
  const { api, mock } = createMockedApi();
  mock.onGet('/me').timeout();

  const error = await api.getUser().catch((thrown) => thrown);

  expect(mock.history.get[0].timeout).toBe(10_000);
  expect([error.code, error.isRetryable]).toEqual(['timeout', true]);
});

test('ends the session on a 401 for the current token', async () => {
  const { api, mock, onUnauthorized } = createMockedApi();
  mock.onGet('/me').reply(401, UNAUTHENTICATED_BODY);

  await expect(api.getUser()).rejects.toMatchObject({ code: 'session_ended' });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("keeps the session on a 401 for an earlier session's token", async () => {
  const { api, mock, onUnauthorized } = createMockedApi();
  mock.onGet('/me').reply(401, UNAUTHENTICATED_BODY);

  const request = api.getUser();
  useSessionStore.setState({ token: 'second-token' });

  await expect(request).rejects.toMatchObject({ code: 'session_ended' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('keeps the session on a 401 for a wrong sign-in code', async () => {
  const { api, mock, onUnauthorized } = createMockedApi();
  mock
    .onPost('/auth/verify')
    .reply(401, { error: { code: 'invalid_code', message: 'wrong code' } });

  await expect(api.verifySignInCode({})).rejects.toMatchObject({ code: 'invalid_code' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('keeps the session on a timeout', async () => {
  const { api, mock, onUnauthorized } = createMockedApi();
  mock.onGet('/me').timeout();

  await expect(api.getUser()).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('discards a successful response that arrives after the session ended', async () => {
  const { api, mock } = createMockedApi();
  mock.onGet('/me').reply(200, { displayName: 'Amara' });

  const request = api.getUser();
  useSessionStore.setState({ token: null });

  await expect(request).rejects.toMatchObject({ code: 'session_ended' });
});

test.each([
  ['a network error', false, (handler) => handler.networkError()],
  ["a proxy's 502", false, (handler) => handler.reply(502, '<html>Bad Gateway</html>')],
  [
    "the server's own 503",
    true,
    (handler) => handler.reply(503, { error: { code: 'mail_unavailable' } }),
  ],
])('after %s, isServerReachable is %s', async (_, expected, mockFailure) => {
  const { api, mock } = createMockedApi();
  mockFailure(mock.onGet('/me'));

  await expect(api.getUser()).rejects.toThrow();

  expect(isServerReachable()).toBe(expected);
});

test.each(['listLatestPublications', 'getRosterHistory'])(
  '%s reuses cached data whose ETag is current',
  async (operationId) => {
    const { api, mock } = createMockedApi();
    mock
      .onGet()
      .reply(({ headers }) =>
        headers['If-None-Match'] === '"v1"' ? [304] : [200, {}, { etag: '"v1"' }],
      );
    const cached = await api[operationId]('id');

    const revalidated = await api[operationId]('id', cached);

    expect(revalidated).toBe(cached);
  },
);

test('treats deleting a record that is already gone as a success', async () => {
  const { api, mock } = createMockedApi();
  mock.onDelete().reply(404, { error: { code: 'not_found', message: 'no such pattern' } });

  await expect(api.deletePattern('ward', 'rotation')).resolves.toBeUndefined();
});
