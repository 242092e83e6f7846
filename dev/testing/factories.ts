import { randomUUID } from 'node:crypto';
import type {
  Field,
  FieldValue,
  LabelValues,
  Module,
  Report,
  ReportStatus,
  Site,
  User,
} from '../../src/api/generatedApi';
import type { ReportContent } from '../../src/domain/report';
import { FakeServer } from '../fake-server/FakeServer';
import { changeStatus, createReport, storePhoto } from '../fake-server/reportRules';
import { registerCleanup } from './testLifecycle';

export { createSourceImage } from '../adapters/memory/fakeImages';
export { createField } from '../fake-server/seed';

const STATUS_PATHS: Record<ReportStatus, ReportStatus[]> = {
  open: [],
  in_progress: ['in_progress'],
  resolved: ['resolved'],
  closed: ['resolved', 'closed'],
};

export interface ReportOptions {
  /** "Damaged pallet" by default. */
  module?: Module;
  /** "North warehouse" by default. */
  site?: Site;
  reference?: string | null;
  labelValues?: LabelValues;
  /** By field label. A required choice that is left out gets its first option. */
  values?: Record<string, FieldValue>;
  photoCount?: number;
}

interface ServerReportOptions extends ReportOptions {
  author?: User;
  status?: ReportStatus;
  createdAt?: string;
  /** False leaves the listed photos still to arrive. */
  hasPhotoFiles?: boolean;
}

/** Starts a seeded fake server that stops after the current test. */
export async function startTestServer() {
  const server = new FakeServer();
  await server.start();
  registerCleanup(() => server.stop());
  return server;
}

export function buildContent(
  fields: Field[],
  { reference = null, labelValues = {}, values = {} }: ReportOptions,
  photoIds: string[] = [],
): ReportContent {
  function getDefaultValue({ kind, required, options }: Field) {
    if (kind === 'photos' && photoIds.length > 0) {
      return photoIds;
    }
    return required ? options?.[0] : undefined;
  }
  const entries = fields
    .map((field) => [field.id, values[field.label] ?? getDefaultValue(field)])
    .filter(([, value]) => value !== undefined);
  return { reference, labelValues, values: Object.fromEntries(entries) };
}

export function createServerModule(server: FakeServer, name: string, fields: Field[]) {
  return server.database.saveModule({ name, fields, icon: 'damaged-box', active: true });
}

/** Returns a copy, because the store freezes what it receives. */
export function getServerReport(server: FakeServer, reportId: string): Report {
  return JSON.parse(JSON.stringify(server.database.getReport(reportId)));
}

/** Acts as the admin, on another phone. */
export function changeServerStatus(server: FakeServer, reportId: string, to: ReportStatus) {
  const report = server.database.getReport(reportId);
  const request = { statusChangeId: randomUUID(), baseRevision: report.revision, to };
  changeStatus(report, server.seed.users.admin, request);
}

/** Adds a report of the operator directly to the server's data. */
export function createServerReport(server: FakeServer, options: ServerReportOptions = {}): Report {
  const {
    module = server.seed.modules.damagedPallet,
    site = server.seed.sites.north,
    author = server.seed.users.operator,
    status = 'open',
    createdAt = new Date().toISOString(),
    photoCount = 0,
    hasPhotoFiles = true,
  } = options;
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const report = createReport(server.database, author, randomUUID(), {
    ...buildContent(module.fields, options, photoIds),
    moduleId: module.id,
    moduleVersion: module.version,
    siteId: site.id,
    createdAt,
    sentAt: createdAt,
  });
  for (const photoId of hasPhotoFiles ? photoIds : []) {
    storePhoto(server.database, report, photoId, Buffer.from(photoId));
  }
  for (const to of STATUS_PATHS[status]) {
    changeServerStatus(server, report.id, to);
  }
  return getServerReport(server, report.id);
}
