-- A company has no row until it first changes its terms.
create table billing_terms (
  company_id uuid primary key default current_company() references companies,
  legal_form text not null,
  share_capital numeric(14, 2),
  company_number text not null,
  trade_register text not null,
  insurer text not null,
  insurance_policy text not null,
  insured_area text not null,
  payment_days integer not null,
  payment_terms text not null,
  late_rate numeric(5, 2),
  quote_days integer not null,
  quote_fee numeric(14, 2),
  vat_exempt boolean not null,
  exempt_mention text not null,
  iban text not null,
  bic text not null
);
call isolate('billing_terms');
call audit('billing_terms', 'billing_terms');

create table documents (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  intervention_id uuid,
  source_id uuid,
  kind text not null check (kind in ('quote', 'invoice', 'credit_note')),
  number text,
  status text not null default 'draft'
    check (status in ('draft', 'issued', 'sent', 'accepted', 'paid', 'void')),
  -- Each line's quantity, unit, price and VAT rate.
  amounts jsonb not null,
  total_ex_vat numeric(14, 2) not null,
  total_vat numeric(14, 2) not null,
  total_inc_vat numeric(14, 2) not null,
  reverse_charge boolean not null default false,
  service_on date,
  due_on date,
  valid_until date,
  -- The seller, paper and legal mentions, as they stood at issue.
  imprint jsonb,
  issued_at timestamptz(3),
  sent_at timestamptz(3),
  reminded_at timestamptz(3),
  notification_id uuid,
  paid_on date,
  payment_method text,
  -- Given at issue. The file of that key is stored a moment later.
  pdf_key uuid,
  version integer not null default 1,
  created_at timestamptz(3) not null default current_moment(),
  listed_at timestamptz(3) not null generated always as (coalesce(issued_at, created_at)) stored,
  primary key (company_id, id),
  unique (company_id, number),
  unique (company_id, customer_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, intervention_id) references interventions,
  foreign key (company_id, source_id) references documents on delete set null (source_id),
  check (num_nulls(number, issued_at, imprint, pdf_key) = case status when 'draft' then 4 else 0 end),
  check (total_inc_vat = total_ex_vat + total_vat),
  check (status <> 'paid' or paid_on is not null)
);
create index on documents (company_id, listed_at, id);
create index on documents (company_id, kind, listed_at, id);
create index on documents (company_id, kind, status, listed_at, id);
create index on documents (company_id, status, listed_at, id) where status <> 'paid';
create index on documents (company_id, due_on) include (total_inc_vat)
where kind = 'invoice' and status in ('issued', 'sent');
create index on documents (company_id, paid_on) where status = 'paid';
create index on documents (company_id, intervention_id) where intervention_id is not null;
create index on documents (company_id, source_id) where source_id is not null;
create index on documents (company_id, pdf_key) where pdf_key is not null;
-- A quote has one standing invoice, and an invoice one credit note.
create unique index on documents (company_id, source_id)
where source_id is not null and status <> 'void';
call isolate('documents');
call audit('documents', 'document', '{imprint, notification_id, listed_at}');

create index on interventions (company_id, listed_at, id)
where status = 'completed' and not invoiced and not no_charge;

-- A document's personal values, kept apart so that erasure leaves its number and amounts whole.
create table document_wordings (
  company_id uuid not null default current_company(),
  id uuid not null,
  customer_id uuid not null,
  title text not null default '',
  descriptions text[] not null,
  notes text not null default '',
  place text not null default '',
  order_reference text not null default '',
  -- The customer as they stood at issue.
  buyer_name text,
  buyer_details text[],
  primary key (company_id, id),
  foreign key (company_id, customer_id, id) references documents (company_id, customer_id, id)
    on update cascade on delete cascade deferrable initially deferred
);
call isolate('document_wordings');
call audit('document_wordings', 'document_wording');

-- An issued document moves on (sent, paid, void) and follows a merged customer. Its content stays.
create function guard_issued_document() returns trigger language plpgsql as $$
declare
  free text[] := '{status, sent_at, reminded_at, notification_id, paid_on, payment_method, version,
    customer_id, intervention_id, source_id, pdf_key}';
begin
  if to_jsonb(new) - free <> to_jsonb(old) - free
    or (old.status = 'void' and new.status <> 'void')
    or (old.intervention_id is not null and new.intervention_id is distinct from old.intervention_id)
    or (new.source_id is not null and new.source_id is distinct from old.source_id)
  then
    raise exception 'an issued document cannot be changed' using errcode = 'insufficient_privilege';
  end if;
  return null;
end $$;

create function guard_issued_wording() returns trigger language plpgsql as $$
begin
  if to_jsonb(new) - 'customer_id' is distinct from to_jsonb(old) - 'customer_id' and exists (
    select from documents where company_id = new.company_id and id = new.id and status <> 'draft'
  ) then
    raise exception 'an issued document cannot be changed' using errcode = 'insufficient_privilege';
  end if;
  return null;
end $$;

-- Checked at commit, since an erasure marks its customer afterwards.
create function require_erasure() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'document_wordings' and not exists (
    select from documents where company_id = old.company_id and id = old.id and status <> 'draft'
  ) then
    return null;
  end if;
  if not exists (
    select from customers
    where company_id = old.company_id and id = old.customer_id and deleted_at is not null
  ) then
    raise exception 'an issued document cannot be changed' using errcode = 'insufficient_privilege';
  end if;
  return null;
end $$;

create trigger fixed_once_issued after update on documents
for each row when (old.status <> 'draft') execute function guard_issued_document();
create trigger fixed_once_issued after insert or update on document_wordings
for each row execute function guard_issued_wording();
create trigger kept_once_issued before delete on documents
for each row when (old.status <> 'draft' and old.kind <> 'quote') execute function refuse_change();
create trigger never_emptied before truncate on document_wordings execute function refuse_change();

create constraint trigger quote_erased after delete on documents initially deferred
for each row when (old.status <> 'draft') execute function require_erasure();
create constraint trigger links_erased after update on documents initially deferred
for each row when (
  old.status <> 'draft' and (
    new.pdf_key <> old.pdf_key or old.source_id is not null and new.source_id is null
  )
) execute function require_erasure();
create constraint trigger wording_erased after delete on document_wordings initially deferred
for each row execute function require_erasure();
