import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      site_id uuid not null references sites,
      module_id uuid not null references modules,
      user_id uuid not null references users,
      primary key (site_id, module_id, user_id)
    );
    create index on subscriptions (user_id);
  `.execute(database);
}
