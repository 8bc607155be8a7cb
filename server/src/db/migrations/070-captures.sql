create table photos (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  author_id uuid not null default current_actor(),
  kind text not null check (kind in ('before', 'after')),
  file_key uuid not null,
  caption text not null default '',
  taken_at timestamptz(3) not null,
  lat double precision,
  lng double precision,
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, file_key) references files
);
create index on photos (company_id, intervention_id);
call isolate('photos');
call audit('photos', 'photo');

create table report_entries (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  author_id uuid not null default current_actor(),
  text text,
  audio_key uuid,
  duration_sec integer,
  created_at timestamptz(3) not null,
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, audio_key) references files,
  check (num_nonnulls(text, audio_key) > 0)
);
create index on report_entries (company_id, intervention_id);
call isolate('report_entries');
call audit('report_entries', 'report_entry');

create table signatures (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  intervention_id uuid not null,
  author_id uuid not null default current_actor(),
  signer_name text not null,
  image_key uuid not null,
  signed_at timestamptz(3) not null,
  primary key (company_id, id),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, image_key) references files
);
create index on signatures (company_id, intervention_id);
call isolate('signatures');
call audit('signatures', 'signature');
