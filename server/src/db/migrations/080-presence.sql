create table breaks (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null default current_actor(),
  start timestamptz(3) not null,
  "end" timestamptz(3) check ("end" >= start),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on breaks (company_id, start);
create unique index one_open_break on breaks (company_id, user_id) where "end" is null;
call isolate('breaks');
call audit('breaks', 'break');

-- Not audited: the log would outlive the 30 days for which fixes are kept.
create table location_fixes (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null default current_actor(),
  intervention_id uuid,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  at timestamptz(3) not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, intervention_id) references interventions
);
create index on location_fixes (company_id, user_id, at);
call isolate('location_fixes');
