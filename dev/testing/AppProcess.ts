import { api } from '../../src/api/api';
import type { Clock } from '../../src/outbox/clock';
import type { Adapters } from '../../src/services/adapters';
import { createRuntime, type Runtime } from '../../src/services/runtime';

const WRITE_METHODS = ['setItem', 'removeItem', 'multiRemove', 'movePhoto', 'deleteDirectory'];

/** One run of the app. After `terminate`, it starts no request and none of its writes completes. */
export class AppProcess {
  readonly runtime: Runtime;
  /** Called just before and just after each write to storage. It may call `terminate`. */
  onWriteBoundary?: () => void;
  private readonly requests: Promise<unknown>[] = [];
  private readonly lifetime = new AbortController();
  readonly termination = new Promise<void>((resolve) => this.onTerminated(resolve));

  constructor(adapters: Adapters, apiUrl: string, clock: Clock) {
    const processAdapters = {
      ...adapters,
      storage: this.guardWrites(adapters.storage),
      secureStorage: this.guardWrites(adapters.secureStorage),
      photoStorage: this.guardWrites(adapters.photoStorage),
    };
    this.runtime = createRuntime(processAdapters, apiUrl, clock);
    const { apiClient } = this.runtime;
    apiClient.sendJson = this.guardRequest(apiClient.sendJson.bind(apiClient));
    apiClient.uploadJpeg = this.guardRequest(apiClient.uploadJpeg.bind(apiClient));
  }

  get isTerminated() {
    return this.lifetime.signal.aborted;
  }

  onTerminated(listener: () => void) {
    this.lifetime.signal.addEventListener('abort', () => listener());
  }

  terminate() {
    this.lifetime.abort();
    // These two only release the timers and subscriptions that a real process would lose.
    void this.runtime.sessionManager.currentSession?.stop();
    this.runtime.store.dispatch(api.util.resetApiState());
  }

  /** A request that started before `terminate` still reaches the server. */
  async waitForResponses() {
    await Promise.all(this.requests);
  }

  private guardRequest(send) {
    return this.guardCall((...parameters) => {
      const request = send(...parameters);
      this.requests.push(request);
      return request;
    });
  }

  /** The code that awaits the returned function is never resumed in a terminated process. */
  private guardCall(call) {
    const suspendIfTerminated = () => (this.isTerminated ? new Promise(() => {}) : undefined);
    return (...parameters) =>
      suspendIfTerminated() ?? call(...parameters).finally(suspendIfTerminated);
  }

  private guardWrites<Adapter extends object>(adapter: Adapter): Adapter {
    const guardedAdapter = Object.create(adapter);
    for (const name of WRITE_METHODS.filter((method) => method in adapter)) {
      const write = this.guardCall((...parameters) =>
        adapter[name](...parameters).finally(() => this.onWriteBoundary?.()),
      );
      guardedAdapter[name] = (...parameters) => {
        this.onWriteBoundary?.();
        return write(...parameters);
      };
    }
    return guardedAdapter;
  }
}
