import type { Module, Site } from '../api/generatedApi';
import { isObject, serializeDurably } from '../domain/json';
import type { ReportFormValues } from '../domain/reportForm';
import { SerialQueue } from '../domain/SerialQueue';
import type { KeyValueStorage } from './adapters';
import { getCollectionKeyPrefix, readCollection } from './storageKeys';

const DRAFT_SCHEMA_VERSION = 1;

export interface Draft {
  /** The id of the future report, and of its photo directory. */
  reportId: string;
  /** The version that the operator started with, so that a module edit loses no input. */
  module: Module;
  site: Site;
  formValues: ReportFormValues;
  updatedAt: string;
}

function isDraft(value: unknown): value is Draft {
  return isObject(value) && value.schemaVersion === DRAFT_SCHEMA_VERSION;
}

/** One user's unfinished report forms. */
export class DraftStore {
  private readonly drafts = new Map<string, Draft>();
  private readonly writeQueue = new SerialQueue();
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onChange: (drafts: Draft[]) => void,
  ) {
    this.keyPrefix = getCollectionKeyPrefix(userId, 'draft');
  }

  /** The process may end between a save and the removal of its draft, so saved ones are skipped. */
  async loadDrafts(isReportSaved: (reportId: string) => boolean): Promise<Draft[]> {
    for (const { value: draft } of await readCollection(this.storage, this.keyPrefix)) {
      if (isDraft(draft) && !isReportSaved(draft.reportId)) {
        this.drafts.set(draft.reportId, draft);
      }
    }
    return [...this.drafts.values()];
  }

  /** Also true for a draft whose write has failed, which the operator can still finish. */
  hasDraft(reportId: string): boolean {
    return !this.isClosed && this.drafts.has(reportId);
  }

  async saveDraft(draft: Draft): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.drafts.set(draft.reportId, draft);
    this.onChange([...this.drafts.values()]);
    await this.writeQueue.runTask(async () => {
      const isSuperseded = this.drafts.get(draft.reportId) !== draft;
      if (!isSuperseded) {
        const json = serializeDurably({ ...draft, schemaVersion: DRAFT_SCHEMA_VERSION });
        await this.storage.setItem(this.keyPrefix + draft.reportId, json);
      }
    });
  }

  deleteDraft(reportId: string): Promise<void> {
    if (this.drafts.delete(reportId)) {
      this.onChange([...this.drafts.values()]);
    }
    return this.writeQueue.runTask(() => this.storage.removeItem(this.keyPrefix + reportId));
  }

  waitForWrites(): Promise<void> {
    return this.writeQueue.waitUntilIdle();
  }

  /** Resolves after the queued writes. Later drafts are not stored. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.waitForWrites();
  }
}
