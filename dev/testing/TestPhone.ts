import { randomUUID } from 'node:crypto';
import { createLocalReport } from '../../src/domain/report';
import { getTimestamp } from '../../src/outbox/clock';
import { saveCacheEntry } from '../../src/services/cacheStorage';
import { saveSession } from '../../src/services/sessionStorage';
import { MemoryAdapters } from '../adapters/memory/MemoryAdapters';
import type { FakeServer } from '../fake-server/FakeServer';
import { buildBootstrap } from '../fake-server/queries';
import type { AccountName } from '../fake-server/seed';
import { AppProcess } from './AppProcess';
import { buildContent, createSourceImage, type ReportOptions } from './factories';
import { FakeClock } from './FakeClock';
import { emitAppState } from './nativeEvents';
import { registerCleanup } from './testLifecycle';

export interface PhoneOptions {
  /** Stores this user's session before the launch. Without it, the app opens Sign-in. */
  signedInAs?: AccountName;
  /** From `startTestServer`, to arrange data or faults before the launch. */
  server?: FakeServer;
  /** To arrange storage or hardware before the launch. */
  adapters?: MemoryAdapters;
  clock?: FakeClock;
  isOffline?: boolean;
}

/** A phone whose storage outlives the app's processes. `renderApp` adds the user interface. */
export abstract class TestPhone {
  readonly adapters: MemoryAdapters;
  readonly clock: FakeClock;
  process: AppProcess;

  constructor(
    readonly server: FakeServer,
    private readonly options: PhoneOptions,
  ) {
    this.adapters = options.adapters ?? new MemoryAdapters();
    this.clock = options.clock ?? new FakeClock();
    this.process = this.createProcess();
    registerCleanup(() => this.terminateApp());
  }

  get runtime() {
    return this.process.runtime;
  }

  get state() {
    return this.runtime.store.getState();
  }

  get session() {
    const { currentSession } = this.runtime.sessionManager;
    if (!currentSession) {
      throw new Error('No user is signed in');
    }
    return currentSession;
  }

  async start() {
    const { signedInAs, isOffline } = this.options;
    if (signedInAs) {
      await this.storeSession(signedInAs);
    }
    if (isOffline) {
      this.goOffline();
    }
    await this.launchApp();
    return this;
  }

  /** Ends the process as the operating system does: the app gets no chance to write anything. */
  terminateApp() {
    this.process.terminate();
  }

  async restartApp() {
    this.terminateApp();
    this.process = this.createProcess();
    await this.launchApp();
  }

  goOffline() {
    this.server.faults.isOffline = true;
    this.adapters.network.setConnected(false);
  }

  goOnline() {
    this.server.faults.isOffline = false;
    this.adapters.network.setConnected(true);
  }

  returnToForeground() {
    emitAppState('background');
    emitAppState('active');
  }

  importPhotos(reportId: string, photoCount: number) {
    const images = Array.from({ length: photoCount }, () => createSourceImage());
    return Promise.all(images.map((image) => this.runtime.photoFiles.importPhoto(reportId, image)));
  }

  /** Queues a report as the form does, and returns it as it was saved. */
  async saveReport(options: ReportOptions & { id?: string } = {}) {
    const { seed } = this.server;
    const {
      id = randomUUID(),
      module = seed.modules.damagedPallet,
      site = seed.sites.north,
    } = options;
    const { outbox, userId } = this.session;
    const photoIds = await this.importPhotos(id, options.photoCount ?? 0);
    const content = buildContent(module.fields, options, photoIds);
    const newReport = { id, module, site, content, author: this.server.database.users.get(userId) };
    await outbox.enqueueReport(newReport);
    return createLocalReport(newReport, getTimestamp(this.clock));
  }

  /** Signs the user in for the next launch, without a request. */
  async storeSession(accountName: AccountName) {
    const { sessions, seed, database } = this.server;
    const { user, ...tokens } = sessions.createSession(seed.users[accountName]);
    await saveCacheEntry(
      this.adapters.storage,
      user.id,
      'bootstrap',
      buildBootstrap(database, user),
    );
    await saveSession(this.adapters, { ...tokens, userId: user.id });
  }

  protected abstract launchApp(): Promise<void>;

  private createProcess() {
    return new AppProcess(this.adapters, this.server.url, this.clock);
  }
}
