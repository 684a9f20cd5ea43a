import { readBody } from './client';

/** @import { Session, SignInCodeRequest, SignInVerification, User, UserUpdate } from './schema' */

export const createAccountApi = (client) => ({
  /** @type {(body: SignInCodeRequest) => Promise<void>} */
  requestSignInCode: (body) => readBody(client.post('/auth/request', body, { isPublic: true })),

  /** @type {(body: SignInVerification) => Promise<Session>} */
  verifySignInCode: (body) => readBody(client.post('/auth/verify', body, { isPublic: true })),

  /** @type {() => Promise<void>} */
  signOut: () => readBody(client.post('/auth/sign-out')),

  /** @type {() => Promise<User>} */
  getUser: () => readBody(client.get('/me')),

  /** @type {(body: UserUpdate) => Promise<User>} */
  updateUser: (body) => readBody(client.patch('/me', body)),

  /** @type {() => Promise<void>} */
  deleteUser: () => readBody(client.delete('/me')),
});
