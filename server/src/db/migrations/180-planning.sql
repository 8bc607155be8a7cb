create table absences (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null check (kind in ('leave', 'sickness', 'training', 'other')),
  start timestamptz(3) not null,
  "end" timestamptz(3) not null check ("end" > start),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on absences (company_id, "end");
call isolate('absences');
call audit('absences', 'absence');

-- The booking that each audience last heard of. A message goes only if the plan differs from it,
-- so several quick moves send one, and a move that was undone sends none.
create table announced_bookings (
  company_id uuid not null default current_company(),
  intervention_id uuid not null,
  audience text not null check (audience in ('technician', 'customer')),
  -- The technician or the customer who was told.
  told_id uuid,
  site_id uuid,
  planned_start timestamptz(3),
  priority text,
  primary key (company_id, intervention_id, audience),
  foreign key (company_id, intervention_id) references interventions
);
call isolate('announced_bookings');

create table customer_message_switches (
  company_id uuid primary key default current_company() references companies,
  confirmation boolean not null,
  reminder boolean not null,
  change boolean not null,
  arrival boolean not null
);
call isolate('customer_message_switches');
call audit('customer_message_switches', 'customer_messages');
