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
    searchText: Generated<string>;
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
  reportTombstones: { reportId: string; authorId: string; deletedAt: Generated<Date> };
  reportEdits: { reportId: string; id: string; revision: number; at: Generated<Date> };
  photos: { reportId: string; id: string; width: number; height: number; bytes: number };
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
