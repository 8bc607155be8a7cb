create table users (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  email text not null,
  phone text,
  role text not null check (role in ('admin', 'planner', 'technician')),
  skills text[] not null default '{}',
  home_address text not null default '',
  home_lat double precision,
  home_lng double precision,
  works_in_field boolean not null default false,
  working_hours jsonb not null default '[
    {"weekday": 1, "start": "08:00", "end": "18:00"},
    {"weekday": 2, "start": "08:00", "end": "18:00"},
    {"weekday": 3, "start": "08:00", "end": "18:00"},
    {"weekday": 4, "start": "08:00", "end": "18:00"},
    {"weekday": 5, "start": "08:00", "end": "18:00"}
  ]',
  language text check (language in ('en', 'fr')),
  active boolean not null default true,
  joined_at timestamptz(3),
  invitation_expires_at timestamptz(3),
  -- Withdrawn or anonymised: kept for the records that name it, but in no list.
  unlisted boolean not null default false,
  password_hash text,
  totp_secret text,
  totp_last_step integer not null default 0,
  recovery_codes text[] not null default '{}',
  two_factor boolean not null default false,
  created_at timestamptz(3) not null default current_moment(),
  primary key (company_id, id),
  check (works_in_field or role <> 'technician')
);
call isolate('users');
call audit('users', 'user', '{password_hash, totp_secret, totp_last_step, recovery_codes}');

create table sessions (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  user_agent text not null,
  created_at timestamptz(3) not null default current_moment(),
  expires_at timestamptz(3) not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on sessions (company_id, user_id);
call isolate('sessions');

-- Counts of wrong passwords and codes, in the shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Opens a transaction's view on one company and says who is acting, in a single round trip.
-- With a session, the actor is null unless that session and its user are still in force.
create function enter_company(company uuid, actor uuid, session uuid, moment timestamptz)
returns json language plpgsql as $$
begin
  perform
    set_config('app.company_id', company::text, true),
    set_config('app.user_id', coalesce(actor::text, ''), true),
    set_config('app.now', moment::text, true);
  return json_build_object(
    'company', (
      select json_build_object(
        'id', id, 'name', name, 'country', country, 'timeZone', time_zone, 'language', language,
        'requireSignature', require_signature, 'shareSiteHistory', share_site_history
      )
      from companies where id = company
    ),
    'user', (
      select json_build_object('id', id, 'name', name, 'role', role)
      from users
      where id = actor and active
        and (session is null or exists (select from sessions where id = session and user_id = actor))
    )
  );
end $$;
