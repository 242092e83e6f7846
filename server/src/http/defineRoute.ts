import type { Express, Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authenticateRequest, type AccessRule, type Caller } from './authenticate.js';
import { parseInput } from './parseInput.js';
import { readJsonBody } from './readBody.js';

/** One declaration from which both request validation and the OpenAPI operation derive. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  /** The OpenAPI tag, which is also the app's cache tag. */
  tag: string;
  method: 'get' | 'put' | 'post' | 'patch' | 'delete';
  /** An OpenAPI path such as `/reports/{id}`. */
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The media type of a body that is not JSON, which the handler reads itself. */
  requestMediaType?: string;
  /** Descriptions by success status. */
  statuses: Record<number, string>;
  result?: z.ZodType<Result>;
  /** The media types of a response that is not JSON. */
  responseMediaTypes?: string[];
}

interface RouteInput<Params, Query, Body> {
  dependencies: Dependencies;
  request: Request;
  /** The client's address according to `TRUST_PROXY`; empty if the client has disconnected. */
  ipAddress: string;
  params: Params;
  query: Query;
  body: Body;
}

type RouteHandler<Input, Result> = (
  input: Input,
  response: Response<Result>,
) => Promise<void> | void;

export interface Route {
  contract: RouteContract;
  /** Absent on a public route. */
  access?: AccessRule;
  register(app: Express, dependencies: Dependencies): void;
}

async function parseRequest<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<RouteInput<Params, Query, Body>> {
  const body = contract.body && (await readJsonBody(request, response));
  // A part without a schema is undefined, and its type parameter is inferred as `unknown`.
  return {
    dependencies,
    request,
    ipAddress: request.ip ?? '',
    params: (contract.params && parseInput(contract.params, request.params)) as Params,
    query: (contract.query && parseInput(contract.query, request.query)) as Query,
    body: (contract.body && parseInput(contract.body, body)) as Body,
  };
}

function createRoute(
  contract: RouteContract,
  handleRequest: (
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ) => Promise<void>,
): Route {
  const expressPath = contract.path.replace(/\{(\w+)\}/g, ':$1');
  return {
    contract,
    register(app, dependencies) {
      app[contract.method](expressPath, (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        return handleRequest(dependencies, request, response);
      });
    },
  };
}

/** Defines a route that needs no session. */
export function definePublicRoute<Params, Query, Body, Result>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle: RouteHandler<RouteInput<Params, Query, Body>, Result>;
  },
): Route {
  return createRoute(definition, async (dependencies, request, response) => {
    const input = await parseRequest(definition, dependencies, request, response);
    await definition.handle(input, response);
  });
}

/** Defines a route that checks the session and the role before it reads any input. */
export function defineRoute<Params, Query, Body, Result>(
  definition: RouteContract<Params, Query, Body, Result> & {
    access: AccessRule;
    handle: RouteHandler<RouteInput<Params, Query, Body> & { caller: Caller }, Result>;
  },
): Route {
  const { access } = definition;
  const route = createRoute(definition, async (dependencies, request, response) => {
    const caller = await authenticateRequest(dependencies.database, request, access);
    const input = await parseRequest(definition, dependencies, request, response);
    await definition.handle({ ...input, caller }, response);
  });
  return { ...route, access };
}
