import type { Database } from '../database/connection.js';
import type { Company } from './companies.schemas.js';

export function insertCompany(database: Database, name: string): Promise<Company> {
  return database
    .insertInto('companies')
    .values({ name })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export function getCompany(database: Database, companyId: string): Promise<Company> {
  return database
    .selectFrom('companies')
    .select(['id', 'name'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

/** Serializes changes to the company's users. This lock mode does not block new reports. */
export async function lockCompany(transaction: Database, companyId: string): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}
