import { recordColumns, reference, siteColumn } from './columns';

export default `
create table baselines (
  ${recordColumns},
  learn_from timestamptz,
  learn_until timestamptz,
  running_point_id uuid,
  running_above double precision,
  settle_min integer,
  relearn_after jsonb,
  ${reference('id', 'assets')},
  ${reference('running_point_id', 'points')}
);

create table forecasts (
  ${recordColumns},
  asset_id uuid not null,
  limit_name text not null,
  "limit" double precision not null,
  as_of timestamptz not null,
  level double precision not null,
  earliest_at timestamptz not null,
  likely_at timestamptz not null,
  latest_at timestamptz not null,
  ${reference('id', 'points')},
  ${reference('asset_id', 'assets')}
);
create index on forecasts (site_id, asset_id);

-- The last write of readings whose assets have been queued.
create table analysis_cursors (${siteColumn} primary key, serial bigint not null)
  with (fillfactor = 50);

create table analysis_queue (
  ${siteColumn},
  asset_id uuid not null,
  ticket uuid not null,
  forecast_again boolean not null,
  primary key (site_id, asset_id)
);

-- A few states of each asset's detector, by the readings' clock in milliseconds since 1970.
create table detector_checkpoints (
  ${siteColumn},
  asset_id uuid not null,
  at bigint not null,
  json text not null,
  primary key (site_id, asset_id, at)
);
`;
