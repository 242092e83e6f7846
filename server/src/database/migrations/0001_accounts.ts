import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      created_at timestamptz(3) not null default now()
    );

    create table sites (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies,
      name text not null,
      time_zone text not null,
      deleted_at timestamptz(3)
    );
    create index on sites (company_id);
    create unique index sites_name_key on sites (company_id, lower(name)) where deleted_at is null;

    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject uuid not null unique default gen_random_uuid(),
      company_id uuid not null references companies,
      email text not null unique,
      display_name text not null,
      role text not null check (role in ('operator', 'reviewer', 'admin')),
      active boolean not null default true,
      password_hash text,
      on_status boolean not null default true,
      created_at timestamptz(3) not null default now()
    );
    create index on users (company_id);

    create table site_assignments (
      user_id uuid not null references users,
      site_id uuid not null references sites,
      unassigned_at timestamptz(3),
      primary key (user_id, site_id)
    );
    create index on site_assignments (site_id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      refresh_token_hash text not null unique,
      expires_at timestamptz(3) not null,
      grace_started_at timestamptz(3)
    );
    create index on sessions (user_id);

    create table session_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index on session_tokens (session_id);

    create table password_tokens (
      token_hash text primary key,
      user_id uuid not null references users,
      purpose text not null check (purpose in ('invitation', 'reset')),
      expires_at timestamptz(3) not null,
      used_at timestamptz(3)
    );
    create index on password_tokens (user_id);

    create table rate_limits (
      key text primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
