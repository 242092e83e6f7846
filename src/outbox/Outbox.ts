import type { ReportStatus } from '../api/generatedApi';
import {
  createLocalReport,
  type LocalReport,
  type NewReport,
  type ReportContent,
} from '../domain/report';
import { getTimestamp, type Clock } from './clock';
import type { OutboxProcessor } from './OutboxProcessor';
import {
  appendItems,
  createItem,
  createRecord,
  removeItems,
  updateItems,
  type OutboxOperation,
  type OutboxRecord,
} from './records';
import type { RecordStore } from './RecordStore';
import { isDismissible } from './recordState';
import { applyDelete, applyEdit, createReportRecord } from './userChanges';

export interface OutboxDependencies {
  records: RecordStore;
  processor: OutboxProcessor;
  clock: Clock;
  generateId(): string;
}

/**
 * The user's changes to reports. Each method resolves once its change is in durable storage and
 * rejects when it is not. A `report` argument is the report as the user saw it: its `revision`
 * counts the queued changes, and becomes the `baseRevision` of the new item.
 */
export class Outbox {
  constructor(private readonly dependencies: OutboxDependencies) {}

  enqueueReport(newReport: NewReport): Promise<void> {
    const report = createLocalReport(newReport, getTimestamp(this.dependencies.clock));
    return this.saveChange(report.id, (record) => record ?? createReportRecord(report));
  }

  enqueueEdit(report: LocalReport, content: ReportContent): Promise<void> {
    const { generateId, clock } = this.dependencies;
    const edit = { id: generateId(), queuedAt: getTimestamp(clock), editedReport: report, content };
    return this.saveChange(report.id, (record = createRecord(report)) => applyEdit(record, edit));
  }

  enqueueDelete(report: LocalReport): Promise<void> {
    const { generateId, clock } = this.dependencies;
    return this.saveChange(report.id, (record = createRecord(report)) =>
      applyDelete(record, generateId(), getTimestamp(clock)),
    );
  }

  enqueueComment(report: LocalReport, text: string): Promise<void> {
    return this.enqueueOperations(report, [{ kind: 'comment', text }]);
  }

  /** An empty `commentText` adds no comment. */
  enqueueStatusChange(report: LocalReport, to: ReportStatus, commentText: string): Promise<void> {
    const operations: OutboxOperation[] = [{ kind: 'status', baseRevision: report.revision, to }];
    if (commentText) {
      operations.push({ kind: 'comment', text: commentText });
    }
    return this.enqueueOperations(report, operations);
  }

  retryReport(reportId: string): Promise<void> {
    const reset = { attempts: 0, nextAttemptAtMs: 0, lastError: null };
    return this.saveChange(
      reportId,
      (record) => record && updateItems(record, (item) => !isDismissible(item), reset),
    );
  }

  dismissRejectedChanges(reportId: string): Promise<void> {
    return this.saveChange(reportId, (record) => record && removeItems(record, isDismissible));
  }

  private enqueueOperations(report: LocalReport, operations: OutboxOperation[]): Promise<void> {
    const { generateId, clock } = this.dependencies;
    const items = operations.map((operation) =>
      createItem(generateId(), operation, getTimestamp(clock)),
    );
    return this.saveChange(report.id, (record = createRecord(report)) =>
      appendItems(record, items),
    );
  }

  private async saveChange(
    reportId: string,
    change: (record: OutboxRecord | undefined) => OutboxRecord | undefined,
  ): Promise<void> {
    await this.dependencies.records.updateRecord(reportId, change);
    void this.dependencies.processor.processOutbox('save');
  }
}
