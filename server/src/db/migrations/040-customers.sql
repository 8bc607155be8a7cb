create table customers (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  kind text not null default 'private' check (kind in ('private', 'business')),
  name text not null,
  email text,
  phone text,
  billing_address text not null default '',
  company_number text not null default '',
  vat_number text not null default '',
  language text check (language in ('en', 'fr')),
  consent_sms boolean not null default false,
  consent_sms_at timestamptz(3),
  notes text not null default '',
  created_at timestamptz(3) not null default current_moment(),
  deleted_at timestamptz(3),
  primary key (company_id, id)
);
-- Partial, or a company too new for the statistics would have its ids looked up through them.
create index on customers (company_id, email) where email is not null;
create index on customers (company_id, phone) where phone is not null;
call isolate('customers');
call audit('customers', 'customer');

create table sites (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  address text not null,
  lat double precision,
  lng double precision,
  precision text check (precision in ('manual', 'housenumber', 'street', 'postcode', 'town')),
  access_notes text not null default '',
  gas_meter_number text,
  contact_name text not null default '',
  contact_phone text,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  check (num_nulls(lat, lng, precision) in (0, 3))
);
create index on sites (company_id, customer_id);
call isolate('sites');
call audit('sites', 'site');

-- Imported sites that the geocoder has yet to look at.
create table sites_to_place (
  company_id uuid not null default current_company(),
  site_id uuid not null,
  primary key (company_id, site_id),
  foreign key (company_id, site_id) references sites on delete cascade
);
call isolate('sites_to_place');
