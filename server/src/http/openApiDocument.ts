import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { Route } from './defineRoute.js';
import { errorBodySchema } from './errors.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function describeContent(
  jsonSchema: z.ZodType | undefined,
  mediaTypes?: string[],
): ZodContentObject | undefined {
  if (jsonSchema) {
    return { 'application/json': { schema: jsonSchema } };
  }
  const binaryContent = { schema: { type: 'string', format: 'binary' } } as const;
  return mediaTypes && Object.fromEntries(mediaTypes.map((type) => [type, binaryContent]));
}

function describeOperation({ contract, access }: Route): RouteConfig {
  const { operationId, summary, tag, method, path, params, query, requestMediaType } = contract;
  const requestMediaTypes = requestMediaType ? [requestMediaType] : undefined;
  const requestContent = describeContent(contract.body, requestMediaTypes);
  const content = describeContent(contract.result, contract.responseMediaTypes);
  const successResponses = Object.entries(contract.statuses).map(([status, description]) => [
    status,
    { description, content },
  ]);
  return {
    operationId,
    summary,
    description: access && `Roles: ${access.roles.join(', ')}.`,
    tags: [tag],
    method,
    path,
    security: access ? [{ sessionToken: [] }] : [],
    request: { params, query, body: requestContent && { required: true, content: requestContent } },
    responses: {
      ...Object.fromEntries(successResponses),
      default: { description: 'Error', content: describeContent(errorBodySchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[], version: string): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeOperation(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Floortag API', version },
  });
}
