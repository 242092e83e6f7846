import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Field } from '../modules/fields.schemas.js';
import type { FieldValues, LabelValues, ReportStatus } from '../reports/reportValues.schemas.js';

export const BATCH_SIZE = 1000;

export interface ExportExtent {
  reportCount: number;
  lastReportNumber: number;
  moduleIds: string[];
}

export interface ExportModule {
  id: string;
  name: string;
  /** The fields of each version, newest first. */
  versions: Field[][];
}

export interface ExportReport {
  id: string;
  reportNumber: number;
  moduleId: string;
  moduleName: string;
  siteName: string;
  authorName: string;
  status: ReportStatus;
  reference: string | null;
  labelValues: LabelValues;
  fieldValues: FieldValues;
  reportedAt: Date;
  resolvedAt: Date | null;
}

export function getExportExtent(
  database: Database,
  condition: Expression<SqlBool>,
): Promise<ExportExtent> {
  const moduleExtents = database
    .selectFrom('reports')
    .select(({ fn }) => ['moduleId', fn.countAll().as('count'), fn.max('reportNumber').as('max')])
    .where(condition)
    .groupBy('moduleId');
  return database
    .selectFrom(moduleExtents.as('extents'))
    .select([
      sql<number>`coalesce(sum(extents.count), 0)::integer`.as('reportCount'),
      sql<number>`coalesce(max(extents.max), 0)`.as('lastReportNumber'),
      sql<string[]>`coalesce(array_agg(extents.module_id), '{}')`.as('moduleIds'),
    ])
    .executeTakeFirstOrThrow();
}

export function listExportModules(
  database: Database,
  moduleIds: string[],
): Promise<ExportModule[]> {
  return database
    .selectFrom('modules')
    .select([
      'id',
      'name',
      sql<Field[][]>`(
        select jsonb_agg(fields order by version desc)
        from module_versions where module_id = modules.id
      )`.as('versions'),
    ])
    .where(sql<SqlBool>`id = any(${moduleIds})`)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/**
 * Yields the matching reports, newest first. Each batch is a keyset query of its own, so no
 * connection or transaction is held while the consumer waits for its client.
 */
export async function* readReportBatches(
  database: Database,
  condition: Expression<SqlBool>,
): AsyncGenerator<ExportReport[]> {
  const batchQuery = database
    .selectFrom('reports')
    .innerJoin('modules', 'modules.id', 'reports.moduleId')
    .innerJoin('sites', 'sites.id', 'reports.siteId')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .select(['reports.id', 'reportNumber', 'moduleId', 'status', 'reportedAt', 'resolvedAt'])
    .select(['reference', 'labelValues', 'fieldValues'])
    .select(['modules.name as moduleName', 'sites.name as siteName', 'displayName as authorName'])
    .where(condition)
    .orderBy('reportedAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(BATCH_SIZE);

  let batch = await batchQuery.execute();
  while (true) {
    yield batch;
    const lastReport = batch[BATCH_SIZE - 1];
    if (!lastReport) {
      return;
    }
    batch = await batchQuery
      .where(sql<SqlBool>`(reported_at, reports.id) < (${lastReport.reportedAt}, ${lastReport.id})`)
      .execute();
  }
}
