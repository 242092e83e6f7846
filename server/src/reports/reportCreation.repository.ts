import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { PREPARED } from '../database/preparedStatements.js';
import { ENQUEUE_NEW_REPORT_EMAILS } from '../notifications/notificationJobs.js';
import type { User } from '../users/users.schemas.js';
import type { ContentColumns } from './reportContent.js';
import { FIELD_COLUMNS } from './reportDetail.repository.js';
import type { CreateReportRequest } from './reportRequests.schemas.js';
import type { Report } from './reports.schemas.js';
import type { ReportTimes } from './reportTimes.js';

export interface CreationContext extends Pick<
  Report,
  'fields' | 'removedFieldIds' | 'moduleName' | 'moduleIcon'
> {
  versionCreatedAt: Date;
  /** Null unless the author has or once had the site. An admin has every site of the company. */
  siteName: string | null;
  /** Whether a report with this id is stored, or was stored and then deleted. */
  isIdUsed: boolean;
}

export interface NewReport extends ContentColumns, ReportTimes {
  id: string;
  companyId: string;
  moduleId: string;
  moduleVersion: number;
  siteId: string;
  authorId: string;
}

type InsertedColumns = Pick<
  Report,
  'reportNumber' | 'status' | 'revision' | 'labelValues' | 'values'
>;

/**
 * Returns undefined when the author's company has no such module version. Deactivated and deleted
 * modules and sites count, because the report may have been captured offline before that change.
 */
export async function findCreationContext(
  database: Database,
  author: User,
  reportId: string,
  { moduleId, moduleVersion, siteId }: CreateReportRequest,
): Promise<CreationContext | undefined> {
  const { rows } = await sql<CreationContext>`${PREPARED}
    select
      modules.name as module_name,
      modules.icon as module_icon,
      ${FIELD_COLUMNS},
      module_versions.created_at as version_created_at,
      (
        select name from sites
        where id = ${siteId} and company_id = modules.company_id and (
          ${author.role === 'admin'}
          or id in (select site_id from site_assignments where user_id = ${author.id})
        )
      ) as site_name,
      exists (
        select from reports where id = ${reportId}
        union all
        select from report_tombstones where report_id = ${reportId} and site_id is not null
      ) as is_id_used
    from modules join module_versions on module_versions.module_id = modules.id
    where modules.id = ${moduleId}
      and modules.company_id = ${author.companyId}
      and module_versions.version = ${moduleVersion}
  `.execute(database);
  return rows[0];
}

/**
 * Stores the report with its number and its mail jobs, or returns undefined if the id is taken. It
 * is one statement, so that the company's counter is never locked across a network round trip.
 */
export async function insertReport(
  database: Database,
  report: NewReport,
): Promise<InsertedColumns | undefined> {
  const { rows } = await sql<InsertedColumns>`${PREPARED}
    with claim as (
      insert into report_claims (report_id, author_id) values (${report.id}, ${report.authorId})
      on conflict do nothing
      returning report_id, author_id
    ), counter as (
      insert into report_counters (company_id, last_report_number)
      select ${report.companyId}, 1 from claim
      on conflict (company_id)
        do update set last_report_number = report_counters.last_report_number + 1
      returning company_id, last_report_number
    )
    insert into reports (
      id, author_id, company_id, report_number,
      module_id, module_version, site_id,
      reference, label_values, field_values,
      search_text, first_choice, photo_ids,
      clock_mismatch, created_at, reported_at,
      received_at, updated_at
    )
    select
      claim.report_id, claim.author_id, counter.company_id, counter.last_report_number,
      ${report.moduleId}, ${report.moduleVersion}, ${report.siteId},
      ${report.reference}, ${report.labelValues}, ${report.fieldValues},
      ${report.searchText}, ${report.firstChoice}, ${report.photoIds},
      ${report.clockMismatch}, ${report.createdAt}, ${report.reportedAt},
      ${report.receivedAt}, ${report.receivedAt}
    from claim, counter
    on conflict (id) do nothing
    returning
      report_number, status, revision, label_values, field_values as "values",
      (${ENQUEUE_NEW_REPORT_EMAILS}) as job_count
  `.execute(database);
  return rows[0];
}
