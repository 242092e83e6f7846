import { EventEmitter, once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app';
import { FakeDatabase } from './FakeDatabase';
import { FaultInjector, getRequestLine } from './FaultInjector';
import { seedDatabase } from './seed';
import { SessionStore } from './SessionStore';

export interface RecordedRequest {
  /** Such as `GET /reports?status=open`. */
  requestLine: string;
  body: unknown;
}

/** The API in memory, on a loopback port. */
export class FakeServer {
  readonly database = new FakeDatabase();
  readonly seed = seedDatabase(this.database);
  readonly sessions = new SessionStore();
  readonly faults = new FaultInjector();
  /** Emits `request` when one arrives, before any fault applies. */
  readonly events = new EventEmitter<{ request: [RecordedRequest] }>();
  private readonly requests: RecordedRequest[] = [];
  private readonly httpServer: Server;

  constructor() {
    const { database, sessions, faults } = this;
    this.httpServer = createServer(
      createApp({
        database,
        sessions,
        faults,
        onRequest: (request) => {
          const recordedRequest = { requestLine: getRequestLine(request), body: request.body };
          this.requests.push(recordedRequest);
          this.events.emit('request', recordedRequest);
        },
      }),
    );
  }

  get url(): string {
    const address = this.httpServer.address();
    if (address === null || typeof address === 'string') {
      throw new Error('The fake server has no URL until start() has resolved');
    }
    return `http://127.0.0.1:${address.port}`;
  }

  /** Port 0 selects a free one. */
  async start(port = 0): Promise<void> {
    await once(this.httpServer.listen(port, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  /** Includes the requests that a fault intercepted. */
  listRequests(match: RegExp = /^/): RecordedRequest[] {
    return this.requests.filter(({ requestLine }) => match.test(requestLine));
  }

  /** Resolves once `count` matching requests have arrived since the start. */
  async waitForRequests(match: RegExp, count = 1): Promise<void> {
    while (this.listRequests(match).length < count) {
      await once(this.events, 'request');
    }
  }
}
