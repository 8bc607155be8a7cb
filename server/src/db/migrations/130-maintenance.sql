create table maintenance_plans (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  site_id uuid not null,
  equipment_id uuid,
  job_type text not null,
  every integer not null check (every > 0),
  unit text not null check (unit in ('weeks', 'months', 'years')),
  starts_on date not null,
  ends_on date,
  technician_id uuid,
  time text,
  active boolean not null default true,
  -- The day of the latest visit made. The generator only ever looks beyond it.
  last_made_on date,
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, equipment_id) references equipment,
  foreign key (company_id, technician_id) references users
);
create index on maintenance_plans (company_id, site_id);
create index on maintenance_plans (company_id, created_at, id);
call isolate('maintenance_plans');
call audit('maintenance_plans', 'maintenance_plan', '{last_made_on}');
