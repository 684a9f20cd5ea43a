import { AxiosError, create as createAxios, HttpStatusCode, isAxiosError } from 'axios';

import { useConnectivityStore } from '../../stores/connectivityStore';
import { useSessionStore } from '../../stores/sessionStore';
import { synchronizeClock } from '../../utils/time/clock';
import { ApiError, CLIENT_ERROR_CODES } from './ApiError';

const TIMEOUT_MS = 10_000;

/**
 * Creates the axios instance. A request carries the session token unless its config sets
 * `isPublic`, and rejects with an `ApiError`.
 *
 * @param {object} options
 * @param {() => void} options.onUnauthorized Called when the server refuses the current token.
 */
export function createApiClient({ baseUrl, adapter, onUnauthorized }) {
  const client = createAxios({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });

  function handleResponse(response) {
    useConnectivityStore.setState({ isServerReachable: true });
    if (response.headers.date) synchronizeClock(Date.parse(response.headers.date));
    assertCurrentSession(response.config);
    return response;
  }

  function handleFailure(failure) {
    if (!isAxiosError(failure)) throw failure;
    const error = toApiError(failure);
    useConnectivityStore.setState({ isServerReachable: !error.isUnreachable });
    assertCurrentSession(failure.config);

    if (error.status === HttpStatusCode.Unauthorized && failure.config.sessionToken) {
      onUnauthorized();
      throw createSessionEndedError();
    }
    throw error;
  }

  // Synchronous, so that a request belongs to the session in which it was made.
  client.interceptors.request.use(attachSessionToken, null, { synchronous: true });
  client.interceptors.response.use(handleResponse, handleFailure);
  return client;
}

/** Resolves to the body of an axios request. */
export async function readBody(request) {
  return (await request).data;
}

/** Resolves to the body at `url` with its `etag`, or to `cached` if that `etag` is still current. */
export async function fetchIfModified(client, url, cached) {
  const response = await client.get(url, {
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (response.status === HttpStatusCode.NotModified) return cached;
  return { ...response.data, etag: response.headers.etag };
}

/** Returns an axios config. Once a request with `idempotencyKey` succeeds, a repeat gets `already_applied`. */
export function createIdempotentConfig(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Makes a DELETE idempotent: after a lost response, its retry finds the record gone. */
export async function ignoreNotFound(request) {
  try {
    await request;
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

function attachSessionToken(config) {
  const { token } = useSessionStore.getState();
  if (token && !config.isPublic) {
    config.sessionToken = token;
    config.headers.setAuthorization(`Bearer ${token}`);
  }
  return config;
}

function assertCurrentSession({ sessionToken }) {
  if (sessionToken && sessionToken !== useSessionStore.getState().token) {
    throw createSessionEndedError();
  }
}

function createSessionEndedError() {
  return new ApiError({
    code: CLIENT_ERROR_CODES.sessionEnded,
    message: 'the session that sent the request has ended',
  });
}

function toApiError({ code, message, response }) {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError({
      code: isTimeout ? CLIENT_ERROR_CODES.timeout : CLIENT_ERROR_CODES.network,
      message,
    });
  }
  if (response.data?.error?.code) return new ApiError(response.data.error, response.status);

  // A response without the API's error body comes from a proxy, whose 502 to 504 mean "no server".
  const isGatewayError = response.status >= HttpStatusCode.BadGateway;
  return new ApiError(
    { code: isGatewayError ? CLIENT_ERROR_CODES.network : 'internal_error', message },
    response.status,
  );
}
