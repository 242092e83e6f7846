import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { listPhotoIds, type LocalReport } from '../../src/domain/report';
import { convertContentToForm } from '../../src/domain/reportForm';
import { getTimestamp } from '../../src/outbox/clock';
import { applyQueuedChanges, findRecordFailure } from '../../src/outbox/recordState';
import { watchState } from '../../src/redux/store';
import { reportDeviceState } from '../../src/services/deviceEvents';
import type { Draft } from '../../src/services/DraftStore';
import { getCollectionKeyPrefix } from '../../src/services/storageKeys';
import type { FakeServer } from '../fake-server/FakeServer';
import type { AccountName } from '../fake-server/seed';
import { buildContent, startTestServer, type ReportOptions } from './factories';
import { TestPhone, type PhoneOptions } from './TestPhone';
import { registerCleanup } from './testLifecycle';

/** The app without its user interface: sessions, drafts, the outbox and the store. */
export class HeadlessPhone extends TestPhone {
  constructor(server: FakeServer, options: PhoneOptions) {
    // The store defers some notifications by a frame, which must not outlive Jest's environment.
    registerCleanup(() => new Promise(requestAnimationFrame));
    super(server, options);
  }

  getRecord(reportId: string) {
    return this.state.outbox.recordsByReportId[reportId];
  }

  getFailureCode(reportId: string) {
    const record = this.getRecord(reportId);
    return record && findRecordFailure(record)?.code;
  }

  /** Returns the report as its detail screen shows it offline, or undefined once it is deleted. */
  findReport(reportId: string): LocalReport | undefined {
    const record = this.getRecord(reportId);
    if (record) {
      return record.isDeleted ? undefined : applyQueuedChanges(record.report, record.items);
    }
    return this.state.cache.recentReports.find(({ report }) => report.id === reportId)?.report;
  }

  getStorageKey(collection: 'outbox' | 'draft', reportId: string) {
    return getCollectionKeyPrefix(this.session.userId, collection) + reportId;
  }

  /** Includes the keys of every user. */
  listStorageKeys(collection: 'outbox' | 'draft' | 'cache') {
    const keys = [...this.adapters.storage.values.keys()];
    return keys.filter((key) => key.includes(`:${collection}:`));
  }

  /** Fills a form and leaves it, as the operator does with Back. */
  async saveDraft(options: ReportOptions = {}): Promise<Draft> {
    const reportId = randomUUID();
    const releaseDirectory = this.runtime.photoFiles.retainDirectory(this.session.userId, reportId);
    const photoIds = await this.importPhotos(reportId, options.photoCount ?? 0);
    const draft = this.buildDraft(reportId, options, photoIds);
    await this.session.drafts.saveDraft(draft).finally(releaseDirectory);
    return draft;
  }

  buildDraft(reportId: string, options: ReportOptions, photoIds: string[]): Draft {
    const { modules, sites } = this.server.seed;
    const module = modules.damagedPallet;
    const content = buildContent(module.fields, options, photoIds);
    const formValues = convertContentToForm(module.fields, content, '.');
    return { reportId, module, site: sites.north, formValues, updatedAt: getTimestamp(this.clock) };
  }

  /** Keeps the photos of `report` and adds `options.photoCount` new ones. */
  async editReport(report: LocalReport, options: ReportOptions) {
    const addedPhotoIds = await this.importPhotos(report.id, options.photoCount ?? 0);
    const photoIds = [...listPhotoIds(report.values), ...addedPhotoIds];
    await this.session.outbox.enqueueEdit(report, buildContent(report.fields, options, photoIds));
  }

  signIn(accountName: AccountName) {
    const { sessions, seed } = this.server;
    return this.runtime.sessionManager.signIn(sessions.createSession(seed.users[accountName]));
  }

  /** Waits for the running sync and the cleanup that follows it. It starts no sync. */
  async waitForSync() {
    await this.runtime.sessionManager.currentSession?.processor.waitUntilIdle();
    await flushPromises();
  }

  /** Resolves at the next sign-out. */
  waitForSignOut() {
    return new Promise((resolve) =>
      watchState(this.runtime.store, ({ session }) => session.status === 'signedOut', resolve),
    );
  }

  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await this.waitForSync();
  }

  async reconnect() {
    await this.waitForSync();
    this.goOnline();
    await this.waitForSync();
  }

  protected async launchApp() {
    this.process.onTerminated(reportDeviceState(this.runtime.store, this.adapters.network));
    await this.runtime.sessionManager.restoreSession();
  }
}

/** Launches the app, by default for the operator, and resolves after the requests of the launch. */
export async function startPhone(options: PhoneOptions = {}) {
  const server = options.server ?? (await startTestServer());
  const phone = await new HeadlessPhone(server, { signedInAs: 'operator', ...options }).start();
  await phone.process.waitForResponses();
  await phone.waitForSync();
  return phone;
}
