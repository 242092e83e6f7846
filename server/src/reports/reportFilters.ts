import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../database/tables.js';
import type { User } from '../users/users.schemas.js';
import { foldCase } from './foldCase.js';
import type { ReportFilters } from './reportFilters.schemas.js';
import { buildScopeCondition } from './reportScope.js';

/** At most 9 digits, so that the number fits the `integer` column. */
const REPORT_NUMBER_PATTERN = /^#\s*(\d{1,9})$/;
/** pg_trgm gets a trigram from 3 letters or digits, or from the start of a word, as in `#42`. */
const TRIGRAM_PATTERN = /[\p{L}\p{Nd}]{3}|[^\p{L}\p{Nd}][\p{L}\p{Nd}]/u;
/** Captures the last 8 digits of a longer number. */
const NUMBER_SUFFIX_PATTERN = /^\d+(\d{8})$/;

function buildLikeCondition(substring: string): Expression<SqlBool> {
  const pattern = `%${substring.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`reports.search_text like ${pattern}`;
}

function buildSubstringCondition(substring: string): Expression<SqlBool> {
  const indexedCondition = buildLikeCondition(substring);
  // `is true` hides the condition from the trigram index and keeps the planner's row estimate.
  const unindexedCondition = sql<SqlBool>`(${indexedCondition}) is true`;

  // A company's pallet and product numbers share a prefix, which would only slow the index lookup.
  const numberSuffix = NUMBER_SUFFIX_PATTERN.exec(substring)?.[1];
  if (numberSuffix) {
    return sql`(${buildLikeCondition(numberSuffix)} and ${unindexedCondition})`;
  }
  // A lookup without a trigram would read the whole index.
  return TRIGRAM_PATTERN.test(substring) ? indexedCondition : unindexedCondition;
}

function buildSearchCondition(companyId: string, searchTerm: string): Expression<SqlBool> {
  const substringCondition = buildSubstringCondition(foldCase(searchTerm));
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
