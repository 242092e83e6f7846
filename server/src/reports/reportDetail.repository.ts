import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import { PREPARED } from '../database/preparedStatements.js';
import { addRemoteUrl, type StoredPhoto } from '../photos/photos.repository.js';
import type { User } from '../users/users.schemas.js';
import { SUMMARY_COLUMNS, SUMMARY_JOINS } from './reportList.repository.js';
import type { Comment, Report, ReportEdit, StatusChange } from './reports.schemas.js';
import { buildScopeCondition } from './reportScope.js';

/** Timestamps inside JSON aggregates arrive as strings. */
interface ReportRow extends Omit<Report, 'photos' | 'comments' | 'statusChanges' | 'edits'> {
  photos: StoredPhoto[];
  comments: (Omit<Comment, 'createdAt'> & { createdAt: string })[];
  statusChanges: (Omit<StatusChange, 'at'> & { at: string })[];
  edits: (Omit<ReportEdit, 'at'> & { at: string })[];
}

/** `fields` and `removedFieldIds`, for a query on `modules` and one of its `module_versions`. */
export const FIELD_COLUMNS = sql`
  module_versions.fields,
  array(
    select field ->> 'id'
    from jsonb_array_elements(module_versions.fields) as field, module_versions as latest
    where (latest.module_id, latest.version) = (modules.id, modules.version)
      and not latest.fields @> jsonb_build_array(jsonb_build_object('id', field -> 'id'))
  ) as removed_field_ids`;

const DETAIL_COLUMNS = sql`
  reports.company_id, reports.module_version, reports.label_values,
  reports.field_values as "values", reports.clock_mismatch,
  reports.created_at, reports.received_at, reports.updated_at, ${FIELD_COLUMNS},
  to_json(array(
    select json_build_object(
      'id', id, 'reportId', report_id, 'width', width, 'height', height, 'bytes', bytes
    )
    from photos
    where report_id = reports.id and id = any(reports.photo_ids)
    order by array_position(reports.photo_ids, id)
  )) as photos,
  to_json(array(
    select json_build_object(
      'id', comments.id, 'reportId', report_id, 'authorId', users.id,
      'authorName', users.display_name, 'text', text, 'createdAt', comments.created_at
    )
    from comments join users on users.id = comments.author_id
    where report_id = reports.id
    order by comments.created_at, comments.id
  )) as comments,
  to_json(array(
    select json_build_object(
      'id', status_changes.id, 'reportId', report_id, 'revision', revision, 'from', from_status,
      'to', to_status, 'byId', users.id, 'byName', users.display_name, 'at', at
    )
    from status_changes join users on users.id = status_changes.by_id
    where report_id = reports.id
    order by revision
  )) as status_changes,
  to_json(array(
    select json_build_object('id', id, 'revision', revision, 'at', at)
    from report_edits
    where report_id = reports.id
    order by revision
  )) as edits`;

function convertToReport(row: ReportRow): Report {
  return {
    ...row,
    photos: row.photos.map(addRemoteUrl),
    comments: row.comments.map((comment) => ({
      ...comment,
      createdAt: new Date(comment.createdAt),
    })),
    statusChanges: row.statusChanges.map((change) => ({ ...change, at: new Date(change.at) })),
    edits: row.edits.map((edit) => ({ ...edit, at: new Date(edit.at) })),
  };
}

// One statement reads the report and its history, so that they come from the same snapshot.
async function findReport(
  database: Database,
  condition: Expression<SqlBool>,
): Promise<Report | undefined> {
  const { rows } = await sql<ReportRow>`${PREPARED}
    select ${SUMMARY_COLUMNS}, ${DETAIL_COLUMNS}
    from reports
    ${SUMMARY_JOINS}
    join module_versions
      on (module_versions.module_id, module_versions.version) = (modules.id, reports.module_version)
    where ${condition}
  `.execute(database);
  return rows.map(convertToReport)[0];
}

export function findReportInScope(
  database: Database,
  user: User,
  reportId: string,
): Promise<Report | undefined> {
  return findReport(database, sql`reports.id = ${reportId} and ${buildScopeCondition(user)}`);
}

/** Applies no scope: for the response to a write that is already authorized. */
export function findReportById(database: Database, reportId: string): Promise<Report | undefined> {
  return findReport(database, sql`reports.id = ${reportId}`);
}
