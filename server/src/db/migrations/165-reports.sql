create table reports (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  -- Whom it was issued to: a reopened job may pass to another customer.
  customer_id uuid not null,
  version integer not null,
  code text not null,
  -- Every word of it, as things stood when the job was completed.
  snapshot jsonb not null,
  status text not null default 'building' check (status in ('building', 'built', 'failed')),
  error text,
  pdf_key uuid,
  -- The technician's copy, which has no review link.
  field_copy_key uuid,
  notification_ids uuid[] not null default '{}',
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id),
  unique (company_id, intervention_id, version),
  unique (company_id, pdf_key),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, pdf_key) references files,
  foreign key (company_id, field_copy_key) references files,
  check ((status = 'built') = (pdf_key is not null))
);
call isolate('reports');
call audit('reports', 'report', '{snapshot, notification_ids}');

create trigger stored_once
before update of version, code, snapshot, status, pdf_key, field_copy_key on reports
for each row when (old.status = 'built') execute function refuse_change();
