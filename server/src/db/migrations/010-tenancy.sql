create function current_company() returns uuid language sql stable parallel safe
return nullif(current_setting('app.company_id', true), '')::uuid;

create function current_actor() returns uuid language sql stable parallel safe
return nullif(current_setting('app.user_id', true), '')::uuid;

-- The server's clock, so that every row of one transaction carries the same time.
create function current_moment() returns timestamptz language sql stable parallel safe
return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

create procedure isolate(company_table regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', company_table);
  -- As a subquery, the company is read once a statement rather than once a row.
  execute format(
    'create policy own_company on %s using (company_id = (select current_company()))', company_table
  );
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'insufficient_privilege';
end $$;

create procedure make_append_only(log_table regclass) language plpgsql as $$
begin
  execute format(
    'create trigger append_only before update or delete or truncate on %s
     for each statement execute function refuse_change()', log_table
  );
end $$;

-- A version 7 id begins with the time, so a log's new rows all go to the same few index pages.
create function ordered_uuid() returns uuid language sql
return (
  lpad(to_hex((extract(epoch from clock_timestamp()) * 1000)::bigint), 12, '0')
  || '7' || substr(gen_random_uuid()::text, 16)
)::uuid;

create table companies (
  id uuid primary key default current_company(),
  company_id uuid not null generated always as (id) stored unique,
  name text not null,
  country text not null,
  vat_number text not null default '',
  time_zone text not null,
  language text not null check (language in ('en', 'fr')),
  address text not null default '',
  phone text not null default '',
  email text,
  require_signature boolean not null default true,
  share_site_history boolean not null default false,
  created_at timestamptz(3) not null default current_moment()
);
call isolate('companies');

-- What someone who is not signed in can present: an email address, an invitation, a link.
create table public_keys (
  company_id uuid not null default current_company() references companies,
  kind text not null,
  key_hash text not null,
  subject_id uuid not null,
  expires_at timestamptz(3),
  primary key (kind, key_hash)
);
create index on public_keys (company_id, subject_id);
call isolate('public_keys');

create function find_public_key(wanted_kind text, wanted_hash text) returns setof public_keys
language sql stable security definer set search_path = public, pg_temp as $$
  select * from public_keys where kind = wanted_kind and key_hash = wanted_hash
$$;

-- A row rather than a sequence: a rolled-back transaction gives its number back.
create table counters (
  company_id uuid not null default current_company() references companies,
  prefix text not null,
  year integer not null,
  last integer not null,
  primary key (company_id, prefix, year)
);
call isolate('counters');

create table stored_replies (
  company_id uuid not null default current_company() references companies,
  user_id uuid not null default current_actor(),
  key text not null,
  request_hash text not null,
  body jsonb,
  -- Nearly all are a phone's receipts, a lone id each, which an erasure or a merge need not read.
  has_details boolean not null
    generated always as (coalesce(body - 'id' - 'fileKey' <> '{}', false)) stored,
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, user_id, key)
);
create index on stored_replies (company_id) where has_details;
call isolate('stored_replies');

create function enqueue_task(
  task text, payload jsonb, run_at timestamptz, priority integer, task_key text
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    task,
    json_build_object('companyId', current_company(), 'payload', payload),
    run_at => run_at,
    priority => priority,
    job_key => current_company() || ':' || task || ':' || task_key
  );
end $$;

-- Each copy of the server signs here while it has tasks running.
create table busy_workers (
  id text primary key,
  seen_at timestamptz not null
);
