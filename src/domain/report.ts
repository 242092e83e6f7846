import type {
  Field,
  FieldValues,
  Module,
  Report,
  ReportSummary,
  Site,
  User,
} from '../api/generatedApi';

export const MAX_REFERENCE_LENGTH = 40;
export const MAX_TEXT_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_PHOTOS_PER_REPORT = 6;
export const MAX_LABEL_VALUE_COUNT = 50;

/** The part of a report that its author can edit. */
export type ReportContent = Pick<Report, 'reference' | 'labelValues' | 'values'>;

/** A report that the server may not have received, and so may have no number. */
export interface LocalReport extends Omit<Report, 'reportNumber' | 'receivedAt'> {
  reportNumber: number | null;
  receivedAt: string | null;
}

export type LocalReportSummary = Pick<LocalReport, keyof ReportSummary>;

export function listPhotoIds(values: FieldValues): string[] {
  return Object.values(values).flatMap((value) => (Array.isArray(value) ? value : []));
}

function findFirstChoice(fields: Field[], values: FieldValues): string | null {
  const field = fields.find(({ id, kind }) => kind === 'choice' && id in values);
  return field ? String(values[field.id]) : null;
}

export function replaceContent(report: LocalReport, content: ReportContent): LocalReport {
  return { ...report, ...summarizeContent(report.fields, content) };
}

function summarizeContent(
  fields: Field[],
  { reference, labelValues, values }: ReportContent,
): ReportContent & Pick<Report, 'firstChoice' | 'thumbnailPhotoId'> {
  return {
    reference,
    labelValues,
    values,
    firstChoice: findFirstChoice(fields, values),
    thumbnailPhotoId: listPhotoIds(values)[0] ?? null,
  };
}

export interface NewReport {
  id: string;
  module: Module;
  site: Site;
  author: User;
  content: ReportContent;
}

export function createLocalReport(
  { id, module, site, author, content }: NewReport,
  createdAt: string,
): LocalReport {
  return {
    id,
    ...summarizeContent(module.fields, content),
    companyId: author.companyId,
    authorId: author.id,
    authorName: author.displayName,
    siteId: site.id,
    siteName: site.name,
    moduleId: module.id,
    moduleName: module.name,
    moduleIcon: module.icon,
    moduleVersion: module.version,
    fields: module.fields,
    removedFieldIds: [],
    reportNumber: null,
    searchText: '',
    status: 'open',
    revision: 1,
    clockMismatch: false,
    createdAt,
    reportedAt: createdAt,
    updatedAt: createdAt,
    receivedAt: null,
    photos: [],
    comments: [],
    statusChanges: [],
    edits: [],
  };
}

/** Returns the copy with the higher revision, or `preferred` when the revisions are equal. */
export function pickNewerReport<Copy extends { revision: number }>(
  preferred: Copy,
  other: Copy | undefined,
): Copy {
  return other && other.revision > preferred.revision ? other : preferred;
}
