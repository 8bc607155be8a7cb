create extension if not exists pg_trgm;

-- Public reference data, which belongs to no company. A row is a whole street with its numbers.
create table streets (
  town_code text not null,
  postcode text not null,
  spelling text not null,
  name text not null,
  town text not null,
  -- The name without "rue", "de" and the like, which every street shares.
  core text not null,
  lat double precision not null,
  lng double precision not null,
  extent box not null,
  size integer not null,
  numbers jsonb not null,
  -- Encoded polylines, parted by spaces. Null where there are too few houses to draw.
  lines text,
  primary key (town_code, postcode, spelling)
);
create index on streets using gin (core gin_trgm_ops) with (fastupdate = off);
create index on streets using gist (extent);
