-- The hashes of a review's links are in public_keys.
create table reviews (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  open_until timestamptz(3) not null,
  -- Who was rated. The job may since have been reopened, and given to a colleague.
  technician_id uuid,
  rating integer check (rating between 1 and 5),
  comment text not null default '',
  submitted_at timestamptz(3),
  primary key (company_id, id),
  unique (company_id, intervention_id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, technician_id) references users,
  check ((rating is null) = (submitted_at is null))
);
create index on reviews (company_id, submitted_at, id) where submitted_at is not null;
create index on reviews (company_id, technician_id, submitted_at, id) where submitted_at is not null;
call isolate('reviews');
call audit('reviews', 'review');
