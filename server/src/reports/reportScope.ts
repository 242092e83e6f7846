import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { User } from '../users/users.schemas.js';

/** The condition on the `reports` table that selects what `user` may read. */
export function buildScopeCondition(user: User): RawBuilder<SqlBool> {
  switch (user.role) {
    case 'operator':
      return sql`reports.author_id = ${user.id}`;
    case 'reviewer':
      // The sites imply the company, but naming it lets PostgreSQL use the indexes that it leads.
      return sql`(reports.company_id = ${user.companyId} and reports.site_id = any(${user.siteIds}))`;
    case 'admin':
      return sql`reports.company_id = ${user.companyId}`;
  }
}
