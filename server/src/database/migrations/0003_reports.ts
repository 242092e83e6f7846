import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table report_counters (
      company_id uuid primary key references companies,
      last_report_number integer not null
    );

    create table reports (
      id uuid primary key,
      company_id uuid not null references companies,
      report_number integer not null,
      module_id uuid not null,
      module_version integer not null,
      site_id uuid not null references sites,
      author_id uuid not null references users,
      reference text,
      label_values jsonb not null default '{}',
      field_values jsonb not null,
      search_text text not null,
      first_choice text,
      photo_ids uuid[] not null,
      status text not null default 'open'
        check (status in ('open', 'in_progress', 'resolved', 'closed')),
      revision integer not null default 1,
      clock_mismatch boolean not null default false,
      created_at timestamptz(3) not null,
      received_at timestamptz(3) not null default now(),
      reported_at timestamptz(3) not null,
      updated_at timestamptz(3) not null default now(),
      resolved_at timestamptz(3),
      unique (company_id, report_number),
      foreign key (module_id, module_version) references module_versions
    );
    create index on reports (company_id, reported_at desc, id desc);
    create index on reports (site_id, reported_at desc, id desc);
    create index on reports (company_id, status, reported_at desc, id desc);
    create index on reports (site_id, status, reported_at desc, id desc);
    create index on reports (site_id, module_id, status, reported_at desc, id desc);
    create index on reports (module_id, reported_at desc, id desc);
    create index on reports (author_id, reported_at desc, id desc);
    create index on reports using gin (search_text gin_trgm_ops);
    -- The default sample cannot tell a frequent substring, best found newest first, from a rare one.
    alter table reports alter search_text set statistics 1000;

    create table report_claims (
      report_id uuid not null,
      author_id uuid not null,
      primary key (report_id, author_id)
    );

    create table report_tombstones (
      report_id uuid not null,
      author_id uuid not null references users,
      company_id uuid references companies,
      site_id uuid references sites,
      deleted_at timestamptz(3) not null default now(),
      primary key (report_id, author_id)
    );

    create table report_edits (
      report_id uuid not null references reports on delete cascade,
      id uuid not null,
      revision integer not null,
      at timestamptz(3) not null default now(),
      primary key (report_id, id)
    );

    create table photos (
      report_id uuid not null references reports on delete cascade,
      id uuid not null,
      width integer not null,
      height integer not null,
      bytes integer not null,
      primary key (report_id, id)
    );

    create table photo_removals (
      report_id uuid not null,
      photo_id uuid not null,
      due_at timestamptz(3) not null,
      primary key (report_id, photo_id)
    );

    create table comments (
      report_id uuid not null references reports on delete cascade,
      id uuid not null,
      author_id uuid not null references users,
      text text not null,
      created_at timestamptz(3) not null default now(),
      primary key (report_id, id)
    );

    create table status_changes (
      report_id uuid not null references reports on delete cascade,
      id uuid not null,
      revision integer not null,
      from_status text not null,
      to_status text not null,
      by_id uuid not null references users,
      at timestamptz(3) not null default now(),
      primary key (report_id, id)
    );
  `.execute(database);
}
