export const SERVER_ADDRESS = `127.0.0.1:${process.env.E2E_PORT ?? 8090}`;
export const BASE_URL = `http://${SERVER_ADDRESS}`;

/** A response for `route.fulfill`. */
export const SERVER_ERROR = {
  status: 500,
  json: { error: { code: 'internal_error', message: 'injected by the test' } },
};

/** Calls the dev server and returns the parsed response. Throws on an error status. */
export async function requestApi(method, path, { token, body } = {}) {
  const response = await fetch(BASE_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Returns the code in the latest e-mail to `email`. */
export async function readSignInCode(email) {
  const { text } = await requestApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return text.match(/\b\d{6}\b/)[0];
}

/** Returns the `{ title, body }` of each push that `user` has been sent. */
export async function listPushes(user) {
  const { pushes } = await requestApi('GET', `/dev/pushes?userId=${user.id}`);
  return pushes;
}
