-- An instant as the API writes it, for rows that are gathered as JSON.
create function iso(instant timestamptz) returns text language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A job's own copy of a checklist, made when the job begins.
create table job_checklists (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  intervention_id uuid not null,
  reference_code text not null,
  version integer not null,
  trade text not null,
  names jsonb not null,
  notice jsonb not null,
  shows_meter_number boolean not null,
  items jsonb not null,
  required boolean not null,
  instrument_id uuid,
  instrument jsonb,
  primary key (company_id, id),
  unique (company_id, intervention_id, reference_code),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, instrument_id) references instruments on delete set null (instrument_id)
);
create index on job_checklists (company_id, instrument_id) where instrument_id is not null;
call isolate('job_checklists');
call audit('job_checklists', 'job_checklist', '{seq,items,notice}');

-- One row for each person who answered an item. `counts` marks the answer that stands.
create table checklist_answers (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  site_id uuid not null,
  reference_code text not null,
  code text not null,
  author_id uuid not null,
  counts boolean not null,
  result text check (result in ('ok', 'nok', 'na')),
  value jsonb,
  -- Set for readings alone, which are compared from visit to visit by code and unit.
  unit text,
  level text check (level in ('ok', 'warning', 'danger')),
  comment text not null,
  severity text check (severity in ('minor', 'major', 'danger')),
  photo_id uuid,
  answered_at timestamptz(3) not null,
  primary key (company_id, id),
  unique (company_id, intervention_id, reference_code, code, author_id),
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, intervention_id, reference_code)
    references job_checklists (company_id, intervention_id, reference_code) on delete cascade
);
create index on checklist_answers (company_id, site_id, answered_at) where unit is not null;
call isolate('checklist_answers');
call audit('checklist_answers', 'checklist_answer', '{site_id}');
