-- Both versions are read from the office's events, so this table holds nothing to erase.
create table conflicts (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  technician_id uuid not null default current_actor(),
  unseen_event_ids uuid[] not null,
  holds_messages boolean not null,
  reached text check (reached in ('en_route', 'in_progress', 'completed', 'postponed')),
  en_route_at timestamptz(3),
  arrived_at timestamptz(3),
  completed_at timestamptz(3),
  outcome text check (outcome in ('resolved', 'temporary_fix', 'part_needed', 'quote_needed')),
  created_at timestamptz(3) not null default current_moment(),
  acknowledged_at timestamptz(3),
  reviewed_at timestamptz(3),
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, technician_id) references users
);
create index on conflicts (company_id, intervention_id);
create index on conflicts (company_id, technician_id) where acknowledged_at is null;
create index on conflicts (company_id) where reviewed_at is null;
call isolate('conflicts');
call audit('conflicts', 'conflict', '{unseen_event_ids}');
