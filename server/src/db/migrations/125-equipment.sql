create table equipment (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  site_id uuid not null,
  kind text not null,
  make text not null default '',
  model text not null default '',
  serial text not null default '',
  location text not null default '',
  fitted_on date,
  warranty_until date,
  archived boolean not null default false,
  edited_by uuid default current_actor(),
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites
);
create index on equipment (company_id, site_id);
call isolate('equipment');
call audit('equipment', 'equipment', '{edited_by}');

create table job_equipment (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  equipment_id uuid not null,
  primary key (company_id, id),
  unique (company_id, intervention_id, equipment_id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, equipment_id) references equipment
);
create index on job_equipment (company_id, equipment_id);
call isolate('job_equipment');
call audit('job_equipment', 'job_equipment');

create table defects (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  site_id uuid not null,
  intervention_id uuid not null,
  reference_code text not null,
  item_code text not null,
  trade text not null,
  labels jsonb not null,
  comment text not null,
  severity text check (severity in ('minor', 'major', 'danger')),
  opened_at timestamptz(3) not null,
  closed_at timestamptz(3),
  closing_job_id uuid,
  closing_note text not null default '',
  primary key (company_id, id),
  unique (company_id, intervention_id, site_id, reference_code, item_code),
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, closing_job_id) references interventions
);
create index on defects (company_id, site_id, opened_at, id);
create index on defects (company_id, opened_at, id);
call isolate('defects');
call audit('defects', 'defect');
