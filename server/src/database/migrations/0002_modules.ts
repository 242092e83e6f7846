import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table modules (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies,
      name text not null,
      icon text not null,
      active boolean not null default true,
      version integer not null default 1,
      revision integer not null default 1,
      created_at timestamptz(3) not null default now(),
      deleted_at timestamptz(3)
    );
    create index on modules (company_id);

    create table module_versions (
      module_id uuid not null references modules,
      version integer not null,
      fields jsonb not null,
      created_at timestamptz(3) not null default now(),
      primary key (module_id, version)
    );
  `.execute(database);
}
