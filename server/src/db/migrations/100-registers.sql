create table welder_qualifications (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  process text not null,
  standard text not null,
  valid_until date not null,
  certificate_key uuid,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, certificate_key) references files
);
call isolate('welder_qualifications');
call audit('welder_qualifications', 'welder_qualification');

create table instruments (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  serial text not null,
  last_calibration date not null,
  next_calibration date not null check (next_calibration >= last_calibration),
  retired boolean not null default false,
  primary key (company_id, id)
);
call isolate('instruments');
call audit('instruments', 'instrument');

create table calibrations (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  instrument_id uuid not null,
  calibrated_on date not null,
  valid_until date not null,
  primary key (company_id, id),
  unique (company_id, instrument_id, calibrated_on),
  foreign key (company_id, instrument_id) references instruments
);
call isolate('calibrations');
call audit('calibrations', 'calibration');

create table vehicles (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  plate text not null,
  model text not null default '',
  assigned_user_id uuid,
  next_inspection date not null,
  mileage integer not null default 0 check (mileage >= 0),
  primary key (company_id, id),
  foreign key (company_id, assigned_user_id) references users
);
call isolate('vehicles');
call audit('vehicles', 'vehicle');
