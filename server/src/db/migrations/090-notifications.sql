create table notifications (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  channel text not null check (channel in ('push', 'sms', 'email')),
  recipient text not null,
  template text not null,
  summary text not null,
  -- The whole message, encrypted, since it may hold a one-time link.
  content text not null,
  status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
  attempts integer not null default 0,
  error text,
  once_key text,
  intervention_id uuid,
  customer_id uuid,
  -- The member of staff whom it is for, and the one whom it names.
  user_id uuid,
  named_user_id uuid,
  created_at timestamptz(3) not null default current_moment(),
  sent_at timestamptz(3),
  primary key (company_id, id),
  unique (company_id, once_key),
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, user_id) references users,
  foreign key (company_id, named_user_id) references users
);
create index on notifications (company_id, created_at, id);
create index on notifications (company_id, status, created_at, id);
create index on notifications (company_id, channel, created_at, id);
create index on notifications (company_id, template, created_at, id);
create index on notifications (company_id, customer_id) where customer_id is not null;
create index on notifications (company_id, user_id) where user_id is not null;
create index on notifications (company_id, named_user_id) where named_user_id is not null;
create index on notifications (company_id, intervention_id);
call isolate('notifications');
call audit('notifications', 'notification', '{content, attempts, once_key, user_id, named_user_id}');

create table inbox_items (
  company_id uuid not null default current_company(),
  id uuid not null,
  user_id uuid not null,
  title text not null,
  body text not null,
  priority text not null check (priority in ('normal', 'high')),
  link text,
  intervention_id uuid,
  created_at timestamptz(3) not null default current_moment(),
  read_at timestamptz(3),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on inbox_items (company_id, user_id, created_at, id);
call isolate('inbox_items');
