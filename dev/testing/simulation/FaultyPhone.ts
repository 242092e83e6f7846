import { setImmediate as flushPromises } from 'node:timers/promises';
import type { FakeServer } from '../../fake-server/FakeServer';
import { FakeClock } from '../FakeClock';
import { HeadlessPhone } from '../HeadlessPhone';
import type { DeviceEvent, Faults, RequestFault, WriteFault } from './steps';

/** The outbox routes accept a reviewer as an author, so one user queues every kind of item. */
const ACCOUNT_NAME = 'reviewer';
const START_TIME_MS = Date.parse('2027-01-04T08:00:00Z');
const LONGEST_BACKOFF_MS = 30 * 60_000;
const OUTBOX_REQUEST = /\/reports\/|\/auth\/refresh/;
const EVERY_KEY = /^/;

export const NO_FAULTS: Faults = { requestFaults: [], writeFault: null };

/**
 * Runs operations under faults. After each one it waits until the app can make no progress, so a
 * sequence of operations has the same result on every run.
 */
export class FaultyPhone extends HeadlessPhone {
  private requestFaults: RequestFault[] = [];
  private releaseFunctions: (() => void)[] = [];
  private isRequestInFlight = false;
  private onRequestHeld?: () => void;

  constructor(server: FakeServer) {
    super(server, { signedInAs: ACCOUNT_NAME, clock: new FakeClock(() => START_TIME_MS) });
    // The bootstrap request runs beside the outbox, so its writes would have no fixed order.
    server.faults.addFault('unavailable', { match: /\/bootstrap/ });
    server.events.on('request', ({ requestLine }) => {
      if (OUTBOX_REQUEST.test(requestLine) && !server.faults.isOffline) {
        this.injectRequestFault(this.requestFaults.shift() ?? 'none');
      }
    });
  }

  async runWithFaults({ requestFaults, writeFault }: Faults, operation: () => unknown) {
    this.requestFaults = [...requestFaults];
    let boundaryIndex = 0;
    this.process.onWriteBoundary = () => this.injectWriteFault(writeFault, boundaryIndex++);

    await Promise.race([operation(), this.process.termination]);
    await this.waitUntilBlocked();

    this.process.onWriteBoundary = undefined;
    this.setStorageFull(false);
    while (this.process.isTerminated || this.state.session.status === 'signedOut') {
      await this.reopenApp();
      await this.waitUntilBlocked();
    }
  }

  applyEvent(event: DeviceEvent) {
    switch (event.kind) {
      case 'restart':
        return this.reopenApp();
      case 'goOffline':
        return this.goOffline();
      case 'goOnline':
        return this.goOnline();
      case 'returnToForeground':
        return this.returnToForeground();
      case 'releaseNetwork':
        return this.releaseNetwork();
      case 'expireToken':
        return this.server.sessions.expireSessionTokens();
      case 'revokeSession':
        return this.server.sessions.revokeSessions(this.session.userId);
      case 'advanceTime':
        return this.clock.advanceTime(event.durationMs);
      case 'shiftClock':
        return this.clock.shiftTime(event.durationMs);
    }
  }

  /** The network returns and time passes. The user neither restarts the app nor asks for a sync. */
  async recoverFromFaults() {
    await this.runWithFaults(NO_FAULTS, () => this.releaseNetwork());
    await this.runWithFaults(NO_FAULTS, () => this.goOnline());
    await this.runWithFaults(NO_FAULTS, () => this.clock.advanceTime(LONGEST_BACKOFF_MS));
  }

  /** Keeps the step's write fault, so that it can hit the sync of the launch. */
  private async reopenApp() {
    const { onWriteBoundary } = this.process;
    if (this.state.session.status === 'signedOut') {
      await this.storeSession(ACCOUNT_NAME);
    }
    this.isRequestInFlight = false;
    const launch = this.restartApp();
    this.process.onWriteBoundary = onWriteBoundary;
    await Promise.race([launch, this.process.termination]);
  }

  private async waitUntilBlocked() {
    if (!this.isRequestInFlight) {
      const heldRequest = new Promise<void>((resolve) => (this.onRequestHeld = resolve));
      await Promise.race([heldRequest, this.waitForSync(), this.process.termination]);
      await Promise.race([heldRequest, this.process.waitForResponses()]);
    }
    await flushPromises();
  }

  private releaseNetwork() {
    this.isRequestInFlight = false;
    this.releaseFunctions.splice(0).forEach((release) => release());
  }

  private keepInFlight(release: () => void) {
    this.releaseFunctions.push(release);
    this.isRequestInFlight = true;
    this.onRequestHeld?.();
  }

  private injectRequestFault(fault: RequestFault) {
    const { faults } = this.server;
    const currentRequest = { match: OUTBOX_REQUEST, count: 1 };
    switch (fault) {
      case 'none':
        return;
      case 'delayed_request':
        return this.keepInFlight(faults.holdRequests(currentRequest));
      case 'delayed_response':
        return this.keepInFlight(faults.holdResponses(currentRequest));
      case 'late_request':
        return this.releaseFunctions.push(faults.deferRequests(currentRequest));
      case 'restart_before_commit':
        faults.addFault('offline', currentRequest);
        return this.terminateApp();
      case 'restart_after_commit':
        return this.terminateApp();
      default:
        return faults.addFault(fault, currentRequest);
    }
  }

  private injectWriteFault(fault: WriteFault | null, boundaryIndex: number) {
    switch (fault?.kind) {
      case 'restart':
        return boundaryIndex === fault.boundaryIndex && this.terminateApp();
      case 'one_failure':
        return this.setStorageFull(boundaryIndex === fault.boundaryIndex);
      case 'full_storage':
        return this.setStorageFull(boundaryIndex >= fault.boundaryIndex);
    }
  }

  private setStorageFull(isFull: boolean) {
    const { storage, secureStorage, photoStorage } = this.adapters;
    storage.failingWriteKeys = isFull ? EVERY_KEY : null;
    secureStorage.failingWriteKeys = storage.failingWriteKeys;
    photoStorage.isFull = isFull;
  }
}
