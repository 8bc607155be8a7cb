create table files (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  kind text not null check (kind in ('image', 'audio', 'pdf')),
  content_type text not null,
  bytes integer not null,
  sha256 text not null,
  width integer,
  height integer,
  uploaded_by uuid default current_actor(),
  -- Who may download it. It is the uploader's alone until a record takes it.
  audience text not null default 'uploader'
    check (audience in ('uploader', 'job', 'office', 'admins', 'company')),
  intervention_id uuid,
  customer_id uuid,
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id)
);
create index on files (company_id, intervention_id);
call isolate('files');
call audit('files', 'file', '{sha256, width, height, audience, intervention_id, customer_id}');
