create table audit_events (
  company_id uuid not null default current_company(),
  id uuid not null default ordered_uuid(),
  seq bigint generated always as identity,
  user_id uuid default current_actor(),
  action text not null,
  entity text not null,
  entity_id uuid,
  at timestamptz(3) not null default current_moment(),
  primary key (company_id, id)
);
create index on audit_events (company_id, at, seq);
create index on audit_events (company_id, entity, at, seq);
create index on audit_events (company_id, action, at, seq);
create index on audit_events (company_id, user_id, at, seq);
create index on audit_events (company_id, entity_id);
call isolate('audit_events');
call make_append_only('audit_events');

-- Values may be personal, so they stand apart from the log, where erasure can remove them.
create table audit_values (
  company_id uuid not null default current_company(),
  event_id uuid not null,
  customer_id uuid,
  intervention_id uuid,
  diff jsonb not null,
  primary key (company_id, event_id),
  foreign key (company_id, event_id) references audit_events
);
call isolate('audit_values');

-- Arguments: the entity's name, then the columns to leave out (secrets and bookkeeping).
create function audit_row() returns trigger language plpgsql as $$
declare
  left_out text[] := tg_argv[1:] || array['company_id', 'id', 'created_at', 'version'];
  before jsonb := to_jsonb(old);
  after jsonb := to_jsonb(new);
  subject jsonb := coalesce(after, before);
  keeps_values boolean := current_setting('app.erasing', true) is distinct from 'on';
  company uuid := subject ->> 'company_id';
  event uuid := ordered_uuid();
  diff jsonb;
begin
  if keeps_values then
    select jsonb_object_agg(field, jsonb_build_object('from', before -> field, 'to', after -> field))
    into diff
    from jsonb_object_keys(subject - left_out) as field
    where coalesce(before -> field, 'null') <> coalesce(after -> field, 'null');
    if diff is null and tg_op = 'UPDATE' then
      return null;
    end if;
  end if;

  insert into audit_events (company_id, id, action, entity, entity_id)
  values (
    company, event, replace(lower(tg_op), 'insert', 'create'), tg_argv[0], (subject ->> 'id')::uuid
  );
  if keeps_values then
    insert into audit_values (company_id, event_id, customer_id, intervention_id, diff)
    values (
      company,
      event,
      (subject ->> case tg_table_name when 'customers' then 'id' else 'customer_id' end)::uuid,
      (subject ->> case tg_table_name when 'interventions' then 'id' else 'intervention_id' end)::uuid,
      coalesce(diff, '{}')
    );
  end if;
  return null;
end $$;

create procedure audit(company_table regclass, entity text, left_out text[] default '{}')
language plpgsql as $$
begin
  execute format(
    'create trigger audit after insert or update or delete on %s
     for each row execute function audit_row(%s)',
    company_table,
    (select string_agg(quote_literal(argument), ', ') from unnest(entity || left_out) as argument)
  );
end $$;

call audit('companies', 'company');
