import { setTimeout as delay } from 'node:timers/promises';
import type { NextFunction, Request, Response } from 'express';
import type { ErrorCode } from '../../src/api/generatedApi';
import { ApiError, isErrorCode } from './ApiError';

const NETWORK_FAULTS = [
  /** The connection closes before the request is handled. */
  'offline',
  /** The request is committed, and then the connection closes. */
  'lost_response',
  /** 200 with an HTML page. */
  'captive_portal',
  /** 200 with JSON that is not from this API. */
  'foreign_json',
] as const;

/** An error code responds with its status: `report_changed` is 409 and `internal_error` is 500. */
export type Fault = (typeof NETWORK_FAULTS)[number] | ErrorCode;

export interface RequestFilter {
  /** Tested against a request line such as `PUT /reports/{id}`. Every request by default. */
  match?: RegExp;
  /** The number of requests to affect. Unlimited by default. */
  count?: number;
}

type Interceptor = (response: Response, next: NextFunction) => void;

interface Rule extends Required<RequestFilter> {
  intercept: Interceptor;
}

export function isFault(value: unknown): value is Fault {
  return isErrorCode(value) || NETWORK_FAULTS.some((fault) => fault === value);
}

export function getRequestLine({ method, originalUrl }: Request): string {
  return `${method} ${originalUrl}`;
}

/** Passes `handle` the function that sends the response, at the moment the route would call it. */
function interceptSend(response: Response, handle: (send: () => void) => void): void {
  const send = response.send.bind(response);
  response.send = (body) => {
    handle(() => send(body));
    return response;
  };
}

function applyFault(fault: Fault, response: Response, next: NextFunction): void {
  switch (fault) {
    case 'offline':
      response.destroy();
      return;
    case 'lost_response':
      interceptSend(response, () => response.destroy());
      next();
      return;
    case 'captive_portal':
      response.send('<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms</h1>');
      return;
    case 'foreign_json':
      response.json({ captive: true });
      return;
    default:
      next(new ApiError(fault));
  }
}

/** The switches of the fake server. The earliest rule that matches a request applies to it. */
export class FaultInjector {
  latencyMs = 0;
  /** Takes precedence over the rules. */
  isOffline = false;
  private readonly rules = new Set<Rule>();

  /** Returns the function that removes the fault. */
  addFault(fault: Fault, filter?: RequestFilter): () => void {
    return this.addRule((response, next) => applyFault(fault, response, next), filter);
  }

  /** Delays matching requests before they are handled, until the returned function is called. */
  holdRequests(filter?: RequestFilter): () => void {
    return this.addHold((_response, next, hold) => hold(next), filter);
  }

  /** Commits matching requests, and delays their responses until the returned function is called. */
  holdResponses(filter?: RequestFilter): () => void {
    return this.addHold((response, next, hold) => {
      interceptSend(response, hold);
      next();
    }, filter);
  }

  /**
   * Closes the connection of matching requests, as the client's timeout does, and commits them when
   * the returned function is called.
   */
  deferRequests(filter?: RequestFilter): () => void {
    return this.addHold((response, next, hold) => {
      response.destroy();
      hold(next);
    }, filter);
  }

  /** Requests that are already held stay held. */
  clearFaults(): void {
    this.rules.clear();
  }

  async handleRequest(request: Request, response: Response, next: NextFunction): Promise<void> {
    if (this.latencyMs > 0) {
      await delay(this.latencyMs);
    }
    const requestLine = getRequestLine(request);
    const rule = [...this.rules].find(({ match, count }) => count > 0 && match.test(requestLine));
    if (this.isOffline) {
      applyFault('offline', response, next);
    } else if (rule) {
      rule.count -= 1;
      rule.intercept(response, next);
    } else {
      next();
    }
  }

  private addRule(
    intercept: Interceptor,
    { match = /^/, count = Infinity }: RequestFilter = {},
  ): () => void {
    const rule = { intercept, match, count };
    this.rules.add(rule);
    return () => this.rules.delete(rule);
  }

  private addHold(
    intercept: (response: Response, next: NextFunction, hold: (resume: () => void) => void) => void,
    filter?: RequestFilter,
  ): () => void {
    const resumeFunctions: (() => void)[] = [];
    const removeRule = this.addRule(
      (response, next) => intercept(response, next, (resume) => resumeFunctions.push(resume)),
      filter,
    );
    return () => {
      removeRule();
      resumeFunctions.splice(0).forEach((resume) => resume());
    };
  }
}
