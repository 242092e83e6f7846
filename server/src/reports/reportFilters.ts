import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../database/tables.js';
import type { User } from '../users/users.schemas.js';
import type { ReportFilters } from './reportFilters.schemas.js';
import { buildScopeCondition } from './reportScope.js';

/** At most 9 digits, so that the number fits the `integer` column. */
const REPORT_NUMBER_PATTERN = /^#\s*(\d{1,9})$/;
const TRIGRAM_PATTERN = /[\p{L}\p{Nd}]{3}/u;

function buildSubstringCondition(substring: string): Expression<SqlBool> {
  // For a pattern without a trigram, `like` would read the whole trigram index.
  if (!TRIGRAM_PATTERN.test(substring)) {
    return sql`strpos(reports.search_text, ${substring}) > 0`;
  }
  const pattern = `%${substring.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`reports.search_text like ${pattern}`;
}

function buildSearchCondition(companyId: string, searchTerm: string): Expression<SqlBool> {
  const substringCondition = buildSubstringCondition(searchTerm.toLowerCase());
  const reportNumber = REPORT_NUMBER_PATTERN.exec(searchTerm)?.[1];
  if (!reportNumber) {
    return substringCondition;
  }
  return sql`(
    reports.company_id = ${companyId} and reports.report_number = ${Number(reportNumber)}
    or ${substringCondition}
  )`;
}

/** The condition on the `reports` table that applies both the scope of `user` and `filters`. */
export function buildFilterCondition(user: User, filters: ReportFilters): Expression<SqlBool> {
  const { site, module, status, from, to, ref } = filters;
  const builder = expressionBuilder<Tables, 'reports'>();
  const conditions: Expression<SqlBool>[] = [buildScopeCondition(user)];
  if (site) {
    conditions.push(builder('reports.siteId', '=', site));
  }
  if (module) {
    conditions.push(builder('reports.moduleId', '=', module));
  }
  if (status) {
    conditions.push(builder('reports.status', '=', status));
  }
  if (from) {
    conditions.push(builder('reports.reportedAt', '>=', from));
  }
  if (to) {
    conditions.push(builder('reports.reportedAt', '<', to));
  }
  if (ref) {
    conditions.push(buildSearchCondition(user.companyId, ref));
  }
  return builder.and(conditions);
}
