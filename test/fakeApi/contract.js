import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
ajv.addSchema({ components: openApi.components }, 'openapi');

const toCamelCase = name =>
  name.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());

// A literal path wins over a path with a parameter in the same position.
const OPERATIONS = Object.entries(openApi.paths)
  .sort(([first], [second]) => first.includes('{') - second.includes('{'))
  .flatMap(([path, operationsByMethod]) => {
    const source = path.replace(
      /{(\w+)}/g,
      (match, name) => `(?<${toCamelCase(name)}>[^/]+)`,
    );
    return Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      pattern: new RegExp(`^${source}$`),
    }));
  });

/** Returns the OpenAPI operation of a request, with its path parameters in camelCase. */
export function findOperation(method, path) {
  const operation = OPERATIONS.find(
    candidate => candidate.method === method && candidate.pattern.test(path),
  );
  if (!operation) {
    throw new Error(
      `openapi.json has no operation for method=${method} path=${path}`,
    );
  }
  return { operation, params: { ...path.match(operation.pattern).groups } };
}

function assertMatchesContent(content, value, dataVar) {
  const reference = content?.['application/json']?.schema?.$ref;
  if (reference && !ajv.validate(`openapi${reference}`, value)) {
    throw new Error(
      `Violates openapi.json: ${ajv.errorsText(ajv.errors, { dataVar })}`,
    );
  }
}

export function assertValidRequest({ operationId, requestBody }, body) {
  assertMatchesContent(requestBody?.content, body, `${operationId} request`);
}

export function assertValidResponse(
  { operationId, responses },
  { status, data },
) {
  const response =
    responses[status] ?? responses[`${Math.floor(status / 100)}XX`];
  assertMatchesContent(response.content, data, `${operationId} reply`);
}

export const getSuccessStatus = ({ responses }) =>
  Number(Object.keys(responses)[0]);
