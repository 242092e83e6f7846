import type { Generated, JSONColumnType } from 'kysely';
import type { FieldValues, LabelValues, ReportStatus } from '../reports/reportValues.schemas.js';

export interface ReportTables {
  reportCounters: { companyId: string; lastReportNumber: number };
  reports: {
    id: string;
    companyId: string;
    reportNumber: number;
    moduleId: string;
    moduleVersion: number;
    siteId: string;
    authorId: string;
    reference: string | null;
    labelValues: JSONColumnType<LabelValues, string | undefined>;
    fieldValues: JSONColumnType<FieldValues>;
    /** `buildContentColumns` derives this column and the next two from the three above. */
    searchText: string;
    firstChoice: string | null;
    photoIds: string[];
    status: Generated<ReportStatus>;
    revision: Generated<number>;
    clockMismatch: Generated<boolean>;
    createdAt: Date;
    receivedAt: Generated<Date>;
    reportedAt: Date;
    updatedAt: Generated<Date>;
    /** The time of the latest change to `resolved`; null while open or in progress. */
    resolvedAt: Date | null;
  };
  /**
   * Creates and deletes both start by inserting this key, which serializes them before the report
   * has a row to lock. Only a create that inserts the key stores its report.
   */
  reportClaims: { reportId: string; authorId: string };
  /** `companyId` and `siteId` are null when the delete arrived before the report. */
  reportTombstones: {
    reportId: string;
    authorId: string;
    companyId: string | null;
    siteId: string | null;
    deletedAt: Generated<Date>;
  };
  reportEdits: { reportId: string; id: string; revision: number; at: Generated<Date> };
  photos: { reportId: string; id: string; width: number; height: number; bytes: number };
  /** Photos that no report lists any more, whose files are removed after `dueAt`. */
  photoRemovals: { reportId: string; photoId: string; dueAt: Date };
  comments: {
    reportId: string;
    id: string;
    authorId: string;
    text: string;
    createdAt: Generated<Date>;
  };
  statusChanges: {
    reportId: string;
    id: string;
    revision: number;
    fromStatus: ReportStatus;
    toStatus: ReportStatus;
    byId: string;
    at: Generated<Date>;
  };
}
