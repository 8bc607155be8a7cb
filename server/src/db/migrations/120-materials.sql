create table materials (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  author_id uuid not null,
  code text,
  names jsonb not null,
  quantity numeric not null check (quantity > 0),
  unit text not null,
  created_at timestamptz(3) not null,
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions
);
create index on materials (company_id, intervention_id);
call isolate('materials');
call audit('materials', 'material');

create table labour_corrections (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  author_id uuid not null,
  minutes integer not null check (minutes >= 0),
  primary key (company_id, id),
  unique (company_id, intervention_id),
  foreign key (company_id, intervention_id) references interventions
);
call isolate('labour_corrections');
call audit('labour_corrections', 'labour');
