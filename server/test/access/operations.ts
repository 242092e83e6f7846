import { stringify } from 'node:querystring';
import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every operation of openapi.json, with its `method` and `path`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

export function findOperation(operationId) {
  return operations.find((operation) => operation.operationId === operationId);
}

export function encodeBody(body) {
  return Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
}

/** Puts `params` and `query` in the URL without encoding them, so they can be malformed. */
export function buildUrl({ path }, { params, query }) {
  const pathname = path.replace(/\{(\w+)\}/g, (_placeholder, name) => params[name]);
  return `${pathname}?${stringify(query, '&', '=', { encodeURIComponent: String })}`;
}

export function sendRequest(client, operation, request) {
  return client[operation.method](buildUrl(operation, request))
    .set({ 'Content-Type': 'application/json', ...request.headers })
    .serialize((bytes) => bytes)
    .send(encodeBody(request.body));
}
