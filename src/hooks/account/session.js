import { useServices } from '../../services/ServicesContext';
import { useApiMutation } from '../api/useApiMutation';

/** `mutate({ email })` */
export function useRequestSignInCode() {
  return useApiMutation({ request: ({ api }, body) => api.requestSignInCode(body) });
}

/** `mutate({ email, code })` starts the session. */
export function useVerifySignInCode() {
  const { session } = useServices();
  return useApiMutation({
    request: ({ api }, body) => api.verifySignInCode(body),
    applyResult: session.start,
  });
}

/** Ends the session on the phone at once, whether or not the server can be reached to revoke it. */
export function useSignOut() {
  const { session } = useServices();
  return useApiMutation({
    request: ({ api }) => Promise.allSettled([api.signOut(), session.end()]),
  });
}
