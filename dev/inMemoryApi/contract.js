import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import contract from '../../server/api/openapi.yaml';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export { contract };

// Each test file compiles the schemas again, and validates only a few bodies with each.
const ajv = new Ajv({
  strict: false,
  validateSchema: false,
  inlineRefs: false,
  code: { optimize: false },
});
addFormats(ajv, ['date', 'date-time', 'double']);
// Tests use readable ids.
ajv.addFormat('uuid', true);
ajv.addSchema({ components: contract.components }, 'contract');

const routes = Object.entries(contract.paths).flatMap(([path, pathItem]) =>
  HTTP_METHODS.filter((method) => pathItem[method]).map((method) => ({
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    operation: pathItem[method],
  })),
);

/** Returns the OpenAPI operation for a request, with its path parameters. */
export function findOperation(method, path) {
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(path),
  );
  if (!route) throw new Error(`openapi.yaml has no operation for ${method} ${path}`);
  return { operation: route.operation, pathParameters: { ...path.match(route.pattern).groups } };
}

export function getSuccessStatus(operation) {
  return Number(Object.keys(operation.responses).find((status) => status.startsWith('2')));
}

export function assertValidRequest(operation, body) {
  assertValidBody(operation.requestBody, body, `${operation.operationId} request`);
}

export function assertValidResponse(operation, { status, body }) {
  const response = operation.responses[status] ?? contract.components.responses.Failure;
  assertValidBody(response, body, `${operation.operationId} response`);
}

function assertValidBody(definition, body, label) {
  const schema = definition?.content?.['application/json'].schema;
  if (schema && !ajv.validate(`contract${schema.$ref}`, body)) {
    throw new Error(`${label} violates openapi.yaml: ${ajv.errorsText()}`);
  }
}
