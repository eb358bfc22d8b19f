import { recordColumns, reference, siteColumn } from './columns';

export default `
create table assets (
  ${recordColumns},
  parent_id uuid,
  name text not null,
  tag text not null,
  type text,
  criticality smallint,
  run_hours double precision,
  external_id text,
  attributes jsonb not null,
  deleted_at timestamptz,
  ${reference('parent_id', 'assets')}
);
create unique index assets_live_tag on assets (site_id, lower(tag)) where deleted_at is null;
create index on assets (site_id, parent_id);
create index on assets (site_id, created_at, id);

create table points (
  ${recordColumns},
  asset_id uuid not null,
  name text not null,
  unit text not null,
  low_alarm double precision,
  low_warn double precision,
  high_warn double precision,
  high_alarm double precision,
  deadband double precision,
  on_delay_s integer,
  deleted_at timestamptz,
  ${reference('asset_id', 'assets')}
);
create index on points (site_id, asset_id);
create index on points (site_id, created_at, id);

create table sensors (
  ${recordColumns},
  device_id text not null,
  channel text,
  point_id uuid not null,
  interval_s integer not null,
  scale double precision,
  "offset" double precision,
  deleted_at timestamptz,
  ${reference('point_id', 'points')}
);
create unique index sensors_live_channel on sensors (site_id, lower(device_id), channel)
  nulls not distinct where deleted_at is null;
create index on sensors (site_id, point_id);
create index on sensors (site_id, created_at, id);

create table gateway_secrets (${recordColumns}, name text not null);

create table gateway_secret_hashes (hash text primary key, ${siteColumn}, secret_id uuid not null);
`;
