import { randomUUID } from 'node:crypto';
import type { ReportStatus } from '../../../src/api/generatedApi';
import { listPhotoIds, type LocalReport, type ReportContent } from '../../../src/domain/report';
import { getStatusTransitions } from '../../fake-server/reportRules';
import { buildContent, changeServerStatus, createSourceImage } from '../factories';
import type { HeadlessPhone } from '../HeadlessPhone';
import type { EditAction, FormAction, UserAction } from './steps';

const INVALID_VALUES = { 'Cartons affected': 1000 };

/** The changes to one report that the app has confirmed to the user. */
export interface ExpectedReport {
  id: string;
  content: ReportContent;
  editCount: number;
  commentTexts: string[];
  statuses: ReportStatus[];
  isDeleted: boolean;
  wasSavedInvalid: boolean;
  /** The server has had a revision that the user did not see, so it may refuse a change. */
  mayConflict: boolean;
}

function ignoreInjectedFailure(error: Error) {
  expect(error.message).toMatch(/^Injected write failure/);
}

/** Calls the app's services in the order that the screens do, and records what was confirmed. */
export class SimulatedUser {
  readonly expectedReports: ExpectedReport[] = [];
  private textCount = 0;
  private openEditForm?: { session: unknown; saveChanges(): Promise<void> };

  constructor(private readonly phone: HeadlessPhone) {}

  async performAction(action: UserAction) {
    if (this.openEditForm && action.kind !== 'changeStatusElsewhere') {
      return this.saveOpenEditForm();
    }
    if (action.kind === 'fillForm') {
      return this.fillForm(action);
    }
    const expected = this.expectedReports[action.reportIndex % this.expectedReports.length];
    if (expected && action.kind === 'changeStatusElsewhere') {
      return this.changeStatusElsewhere(expected, action.statusIndex);
    }
    if (!expected || expected.isDeleted) {
      return;
    }
    const report = this.openReport(expected);
    const isEditable = report?.status === 'open';
    switch (action.kind) {
      case 'edit':
        return isEditable && this.editReport(expected, report, action);
      case 'delete':
        return isEditable && this.deleteReport(expected, report);
      case 'comment':
        return report && this.addComment(expected, report);
      case 'changeStatus':
        return report && this.changeStatus(expected, report, action.statusIndex);
      case 'retry':
        return this.phone.session.outbox.retryReport(expected.id).catch(ignoreInjectedFailure);
    }
  }

  /** The cache is not durable, so after a restart it may hold an older revision of a synced report. */
  private openReport(expected: ExpectedReport) {
    const report = this.phone.findReport(expected.id);
    const serverReport = this.phone.server.database.reports.get(expected.id);
    const isSynced = !this.phone.getRecord(expected.id);
    expected.mayConflict ||= isSynced && report?.revision < serverReport?.revision;
    return report;
  }

  private async fillForm({ photoCount, isValid, pressesSave }: FormAction) {
    const { session, state, runtime } = this.phone;
    const [storedDraft] = state.drafts;
    const id = storedDraft?.reportId ?? randomUUID();
    const releaseDirectory = runtime.photoFiles.retainDirectory(session.userId, id);
    const storedPhotoIds = listPhotoIds(storedDraft?.formValues.inputs ?? {});
    const photoIds = await this.addPhotos(id, storedPhotoIds, photoCount);
    const options = { reference: this.createText(), values: isValid ? {} : INVALID_VALUES };
    const draft = this.phone.buildDraft(id, options, photoIds);
    await session.drafts.saveDraft(draft).catch(ignoreInjectedFailure);

    const content = buildContent(draft.module.fields, options, photoIds);
    const newReport = { ...draft, id, content, author: state.cache.bootstrap.user };
    if (pressesSave && (await this.saveChange(id, () => session.outbox.enqueueReport(newReport)))) {
      this.expectedReports.push({
        id,
        content,
        editCount: 0,
        commentTexts: [],
        statuses: [],
        isDeleted: false,
        wasSavedInvalid: !isValid,
        mayConflict: false,
      });
      await session.drafts.deleteDraft(id).catch(ignoreInjectedFailure);
    }
    await releaseDirectory();
  }

  private async editReport(expected: ExpectedReport, report: LocalReport, action: EditAction) {
    const { session, runtime } = this.phone;
    const releaseDirectory = runtime.photoFiles.retainDirectory(session.userId, report.id);
    const keptPhotoIds = listPhotoIds(report.values).slice(action.removedPhotoCount);
    const photoIds = await this.addPhotos(report.id, keptPhotoIds, action.addedPhotoCount);
    const content = buildContent(report.fields, { reference: this.createText() }, photoIds);
    const saveChanges = async () => {
      if (await this.saveChange(report.id, () => session.outbox.enqueueEdit(report, content))) {
        expected.content = content;
        expected.editCount += 1;
      }
      await releaseDirectory();
    };
    this.openEditForm = { session, saveChanges };
    if (action.pressesSave) {
      await this.saveOpenEditForm();
    }
  }

  /** A restart or a sign-out closes the form. */
  async saveOpenEditForm() {
    const form = this.openEditForm;
    this.openEditForm = undefined;
    if (form?.session === this.phone.session) {
      await form.saveChanges();
    }
  }

  private async deleteReport(expected: ExpectedReport, report: LocalReport) {
    const { outbox } = this.phone.session;
    expected.isDeleted = await this.saveChange(report.id, () => outbox.enqueueDelete(report));
  }

  private async addComment(expected: ExpectedReport, report: LocalReport) {
    const { outbox } = this.phone.session;
    const text = this.createText();
    if (await this.saveChange(report.id, () => outbox.enqueueComment(report, text))) {
      expected.commentTexts.push(text);
    }
  }

  private async changeStatus(expected: ExpectedReport, report: LocalReport, statusIndex: number) {
    const { outbox } = this.phone.session;
    const statuses = getStatusTransitions('reviewer')[report.status];
    const to = statuses[statusIndex % statuses.length];
    // A report that may need a correction stays open, and so editable.
    if (!to || (expected.wasSavedInvalid && report.reportNumber === null)) {
      return;
    }
    if (await this.saveChange(report.id, () => outbox.enqueueStatusChange(report, to, ''))) {
      expected.statuses.push(to);
    }
  }

  private changeStatusElsewhere(expected: ExpectedReport, statusIndex: number) {
    const { server } = this.phone;
    const report = server.database.reports.get(expected.id);
    if (report) {
      const statuses = getStatusTransitions('admin')[report.status];
      changeServerStatus(server, report.id, statuses[statusIndex % statuses.length]);
      expected.mayConflict = true;
    }
  }

  /**
   * Returns whether the app confirmed the change. When the process ends before it can answer, the
   * change counts if it reached storage, because the user then sees it after the restart.
   */
  private saveChange(reportId: string, enqueue: () => Promise<void>): Promise<boolean> {
    const { values } = this.phone.adapters.storage;
    const key = this.phone.getStorageKey('outbox', reportId);
    const previousValue = values.get(key);
    return Promise.race([
      enqueue().then(() => true, ignoreInjectedFailure),
      this.phone.process.termination.then(() => values.get(key) !== previousValue),
    ]).then(Boolean);
  }

  /** Keeps the latest four, which is within the limit of a report. */
  private async addPhotos(reportId: string, photoIds: string[], addedCount: number) {
    const { photoFiles } = this.phone.runtime;
    const imports = Array.from({ length: addedCount }, () =>
      photoFiles.importPhoto(reportId, createSourceImage()).catch(ignoreInjectedFailure),
    );
    return [...photoIds, ...(await Promise.all(imports)).filter(Boolean)].slice(-4);
  }

  private createText() {
    this.textCount += 1;
    return `Text ${this.textCount}`;
  }
}
