-- These tables hold what a firm has added or changed. A row stands in for the built-in entry of its code.
create table trades (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  code text not null,
  names jsonb not null,
  icon text not null,
  color text not null,
  skills jsonb not null,
  checklist text,
  active boolean not null,
  primary key (company_id, id),
  unique (company_id, code)
);
call isolate('trades');
call audit('trades', 'trade');

create table job_types (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  code text not null,
  trade text not null,
  names jsonb not null,
  duration_min integer not null check (duration_min between 5 and 1440),
  skills text[] not null,
  checklist text,
  checklist_required boolean not null,
  materials text[] not null,
  phrases jsonb not null,
  repeat jsonb,
  archived boolean not null,
  primary key (company_id, id),
  unique (company_id, code)
);
call isolate('job_types');
call audit('job_types', 'job_type');

-- Every version stays: a phone may come back with answers to any of them.
create table checklist_versions (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  reference_code text not null,
  version integer not null,
  trade text not null,
  names jsonb not null,
  notice jsonb not null,
  shows_meter_number boolean not null,
  items jsonb not null,
  archived boolean not null,
  primary key (company_id, id),
  unique (company_id, reference_code, version)
);
call isolate('checklist_versions');
call audit('checklist_versions', 'checklist');

create table price_items (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  code text not null,
  trade text,
  names jsonb not null,
  unit text not null,
  unit_price numeric(12, 2) not null check (unit_price >= 0),
  vat_rate double precision not null check (vat_rate between 0 and 100),
  archived boolean not null,
  primary key (company_id, id),
  unique (company_id, code)
);
call isolate('price_items');
call audit('price_items', 'price_item');
