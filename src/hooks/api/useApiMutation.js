import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { get as getAtPath } from 'react-hook-form';

import { createClientIdCache } from '../../services/api/clientIds';
import { getErrorMessage, getFieldErrorMessage } from '../../services/api/errorMessages';
import { showErrorToast } from '../../services/errorToast';
import { invalidateResources, refetchTeamsIfAccessDenied } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';
import { useSelectedTeamId } from '../../stores/selectedTeamStore';

/**
 * The second argument of `mutate`. An error that no option takes is shown in a toast, with Retry
 * when it is retryable. The options are ignored once the calling component has unmounted.
 *
 * @typedef {object} MutateOptions
 * @property {(result: any) => void} [onSuccess] Also called after a successful Retry.
 * @property {import('react-hook-form').UseFormReturn} [form] Receives the server's field errors.
 * @property {string} [errorField] The field of `form` that shows any other non-retryable error.
 * @property {Record<string, (error: ApiError) => void>} [errorHandlers] Handlers by error code.
 * @property {(error: ApiError) => void} [onError] Takes every error that `errorHandlers` does not.
 *
 * @typedef {object} RequestContext
 * @property {object} api
 * @property {string} teamId The team that was selected when `mutate` was called.
 * @property {(recordKey?: any) => string} getClientId Returns the id of a new record. A `recordKey`
 *   keeps its id until a request with it succeeds, so a retry creates nothing twice. The default key
 *   is the variables. A form passes a key that its edits do not change.
 *
 * @typedef {import('../../services/api/ApiError').ApiError} ApiError
 */

/**
 * The base of every write except the grid's.
 *
 * @param {object} definition
 * @param {(context: RequestContext, variables: any) => Promise<any>} definition.request
 * @param {(result: any, context: RequestContext, variables: any) => unknown} [definition.applyResult]
 * @param {string[]} [definition.invalidates] Resources to refetch before `onSuccess`, and after an error.
 * @param {boolean} [definition.awaitsRefetch] False calls `onSuccess` while the refetch is running.
 */
export function useApiMutation({ request, applyResult, invalidates = [], awaitsRefetch = true }) {
  const { api, queryClient } = useServices();
  const teamId = useSelectedTeamId();
  const mutation = useMutation({ mutationFn: ({ sendRequest }) => sendRequest() });
  const submissionsByKey = useRef(new Map());
  const [clientIds] = useState(createClientIdCache);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** @param {MutateOptions} options */
  function mutate(variables, options = {}) {
    const submissions = submissionsByKey.current;
    const key = hashKey([teamId, variables]);
    if (!submissions.has(key)) submissions.set(key, { isPending: false });
    const submission = submissions.get(key);

    const clientIdKeys = [];
    function getClientId(recordKey = variables) {
      clientIdKeys.push([teamId, recordKey]);
      return clientIds.getId([teamId, recordKey]);
    }

    const context = { api, teamId, getClientId };
    const getOptions = () => (isMounted.current ? options : {});

    async function sendRequest() {
      const result = await request(context, variables);
      // Read first, because updating the cache can unmount the caller.
      const { onSuccess } = getOptions();
      await applyResult?.(result, context, variables);
      const refetch = invalidateResources(queryClient, invalidates);
      if (awaitsRefetch) await refetch;
      submissions.delete(key);
      clientIdKeys.forEach(clientIds.releaseId);
      onSuccess?.(result);
    }

    function handleError(error) {
      if (error.isSessionEnded) return;
      // A 4xx error suggests stale data, and a server error may follow a write that was applied.
      if (!error.isUnreachable) invalidateResources(queryClient, invalidates);
      refetchTeamsIfAccessDenied(queryClient, error);
      if (!reportToCaller(error, variables, getOptions())) {
        submission.hideToast = showErrorToast(error, submitMutation);
      }
    }

    async function submitMutation() {
      if (submission.isPending) return;
      submission.isPending = true;
      // An earlier Retry would send values that this submission replaces.
      submissions.forEach(({ hideToast }) => hideToast?.());
      await mutation.mutateAsync({ sendRequest, variables }).catch(handleError);
      submission.isPending = false;
    }

    return submitMutation();
  }

  return { mutate, isPending: mutation.isPending, variables: mutation.variables?.variables };
}

/** Returns whether an option took the error. */
function reportToCaller(error, variables, { form, errorField, errorHandlers, onError }) {
  const handler = errorHandlers?.[error.code] ?? onError;
  if (handler) {
    handler(error);
    return true;
  }
  if (!form || error.isRetryable) return false;

  const formErrors = listFormErrors(error, variables, form);
  if (formErrors.length === 0 && errorField) {
    formErrors.push({ name: errorField, message: getErrorMessage(error) });
  }
  formErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return formErrors.length > 0;
}

function listFormErrors({ fieldErrors = [] }, variables, form) {
  return fieldErrors
    .filter(({ field }) => form.getValues(field) !== undefined)
    .map((fieldError) => ({
      name: fieldError.field,
      message: getFieldErrorMessage(fieldError, getAtPath(variables, fieldError.field)),
    }));
}
