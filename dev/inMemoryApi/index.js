import { AxiosError } from 'axios';

import { availabilityHandlers } from './availabilityHandlers';
import {
  assertValidResponse,
  assertValidRequest,
  findOperation,
  getSuccessStatus,
} from './contract';
import { HandlerError } from './records';
import { rosterHandlers } from './rosterHandlers';
import { setupHandlers } from './setupHandlers';
import { shiftRequestHandlers } from './shiftRequestHandlers';
import { teamHandlers } from './teamHandlers';
import { timesheetHandlers } from './timesheetHandlers';
import { workplaceHandlers } from './workplaceHandlers';

export const handlers = {
  ...teamHandlers,
  ...setupHandlers,
  ...workplaceHandlers,
  ...availabilityHandlers,
  ...rosterHandlers,
  ...shiftRequestHandlers,
  ...timesheetHandlers,
};

/**
 * Serves the API from `data` as an axios adapter. It applies no business rule: a test says which
 * operation fails, by `operationId`. Requests and responses are checked against `openapi.yaml`.
 */
export function createInMemoryApi(data) {
  const requests = [];
  const contractViolations = [];
  let faults = [];
  let isReachable = true;

  function addFault(fault) {
    faults.push(fault);
    return () => removeFault(fault);
  }

  function removeFault(fault) {
    faults = faults.filter((other) => other !== fault);
  }

  function takeFault(operationId) {
    const fault = faults.find((candidate) => candidate.operationId === operationId) ?? {};
    if (!fault.isPersistent) removeFault(fault);
    return fault;
  }

  function createResponse(operation, request, fault) {
    if (fault.error) {
      const { status, ...error } = fault.error;
      return { status, body: { error: { message: 'injected by a test', ...error } } };
    }
    assertValidRequest(operation, request.body);
    try {
      const body = handlers[operation.operationId](data, request);
      return { status: getSuccessStatus(operation), body: JSON.parse(JSON.stringify(body ?? '')) };
    } catch (error) {
      if (!(error instanceof HandlerError)) throw error;
      return error.response;
    }
  }

  async function handleRequest(config) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isReachable) throw networkError;

    const { operation, pathParameters } = findOperation(config.method, config.url);
    const request = {
      operationId: operation.operationId,
      parameters: { ...pathParameters, ...config.params },
      body: config.data ? JSON.parse(config.data) : undefined,
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    requests.push(request);

    const fault = takeFault(operation.operationId);
    const { status, body } = createResponse(operation, request, fault);
    assertValidResponse(operation, { status, body });
    await fault.released;
    if (fault.isLost) throw networkError;

    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    /** Mutable: a test changes it to act as another user would. */
    data,
    /** Collected because the app catches whatever the adapter throws. */
    contractViolations,

    adapter: (config) =>
      handleRequest(config).catch((error) => {
        if (!error.isAxiosError) contractViolations.push(error.message);
        throw error;
      }),

    /** Returns `{ parameters, body, idempotencyKey }` for each request received, oldest first. */
    getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),

    /** `error` is `{ status, code, ...otherErrorBodyFields }`. The request is not applied. */
    failNext: (operationId, error) => addFault({ operationId, error }),

    /** Like `failNext`, for every request until the returned function is called. */
    failAll: (operationId, error) => addFault({ operationId, error, isPersistent: true }),

    /** Applies the next request, and then fails it with a network error. */
    loseNextResponse: (operationId) => addFault({ operationId, isLost: true }),

    /** Applies the next request at once, and delivers its response when the returned function is called. */
    holdNextResponse(operationId, error) {
      let releaseResponse;
      const released = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      addFault({ operationId, error, released });
      return releaseResponse;
    },

    /** No later request is ever answered. */
    holdAllResponses() {
      const released = new Promise(() => {});
      Object.keys(handlers).forEach((operationId) =>
        addFault({ operationId, released, isPersistent: true }),
      );
    },

    setReachable(value) {
      isReachable = value;
    },
  };
}
