create table interventions (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  number text not null,
  title text not null,
  customer_id uuid not null,
  site_id uuid not null,
  technician_id uuid,
  type text not null,
  job_types text[] not null default '{}',
  required_skills text[] not null default '{}',
  priority text not null default 'normal' check (priority in ('normal', 'emergency')),
  status text not null check (
    status in
      ('draft', 'scheduled', 'en_route', 'in_progress', 'completed', 'postponed', 'cancelled')
  ),
  planned_start timestamptz(3),
  duration_min integer not null default 60 check (duration_min between 5 and 1440),
  due_by date,
  description text not null default '',
  order_reference text not null default '',
  postpone_reason text,
  cancel_reason text,
  follows_id uuid,
  seen_at timestamptz(3),
  en_route_at timestamptz(3),
  arrived_at timestamptz(3),
  completed_at timestamptz(3),
  on_site_min integer,
  outcome text check (outcome in ('resolved', 'temporary_fix', 'part_needed', 'quote_needed')),
  non_compliant boolean not null default false,
  report_pdf_key uuid,
  invoiced boolean not null default false,
  no_charge boolean not null default false,
  version integer not null default 1,
  created_at timestamptz(3) not null default current_moment(),
  listed_at timestamptz(3) not null generated always as (coalesce(planned_start, created_at)) stored,
  primary key (company_id, id),
  unique (company_id, number),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, technician_id) references users,
  foreign key (company_id, follows_id) references interventions,
  check (
    status not in ('scheduled', 'en_route', 'in_progress')
    or num_nulls(technician_id, planned_start) = 0
  )
);
create index on interventions (company_id, planned_start);
create index on interventions (company_id, technician_id, planned_start);
create index on interventions (company_id, follows_id) where follows_id is not null;
create index on interventions (company_id, status) where status not in ('completed', 'cancelled');
call isolate('interventions');
call audit('interventions', 'intervention', '{listed_at}');

create table intervention_events (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  intervention_id uuid not null,
  type text not null,
  facts jsonb not null,
  user_id uuid default current_actor(),
  at timestamptz(3) not null,
  received_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions
);
create index on intervention_events (company_id, intervention_id, at, seq);
call isolate('intervention_events');
call make_append_only('intervention_events');

-- An event's personal values, kept apart so that erasure leaves the timeline itself untouched.
create table intervention_event_values (
  company_id uuid not null default current_company(),
  intervention_id uuid not null,
  event_id uuid not null,
  -- Whose words these are, should the job later go to another customer.
  site_id uuid not null,
  note text,
  changes jsonb,
  primary key (company_id, intervention_id, event_id),
  foreign key (company_id, event_id) references intervention_events
);
call isolate('intervention_event_values');
