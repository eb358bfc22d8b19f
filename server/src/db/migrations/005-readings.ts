import { recordColumns, reference, siteColumn } from './columns';

export default `
-- Sensor readings until their day is packed. The partitions take turns by day of arrival, so
-- there are three whatever the readings' ages. A foreign key would double the cost of a row.
create table sensor_readings (
  site_id uuid not null,
  point_id uuid not null,
  taken_at timestamptz not null,
  value double precision not null,
  turn smallint not null
) partition by list (turn);
create table sensor_readings_0 partition of sensor_readings for values in (0);
create table sensor_readings_1 partition of sensor_readings for values in (1);
create table sensor_readings_2 partition of sensor_readings for values in (2);
create index on sensor_readings (point_id, taken_at, site_id);

-- A point's sensor readings of one UTC day, with their rollups. Days count from 1970.
create table reading_days (
  ${siteColumn},
  point_id uuid not null,
  day integer not null,
  count integer not null,
  halves bytea not null,
  hours bytea,
  readings bytea not null,
  primary key (site_id, point_id, day)
);
alter table reading_days alter readings set storage external, alter hours set storage external;

create table manual_readings (
  ${siteColumn},
  id uuid not null,
  point_id uuid not null,
  taken_at timestamptz not null,
  value double precision not null,
  taken_by uuid not null,
  round_instance_id uuid,
  comment text,
  voided_at timestamptz,
  voided_by uuid,
  void_reason text,
  replaces_id uuid,
  primary key (site_id, id),
  ${reference('point_id', 'points')}
);
create index on manual_readings (site_id, point_id, taken_at);
create index on manual_readings (site_id, round_instance_id);

-- Counts a site's writes of readings, which stay out of the change feed.
create table reading_serials (${siteColumn} primary key, serial bigint not null)
  with (fillfactor = 50);

-- The state of one source of a point's readings. It changes with every reading, so it has no
-- index but its key, and room for a whole page to be updated in place at once.
-- Its times are milliseconds since 1970.
create table feeds (
  ${siteColumn},
  point_id uuid not null,
  source_id uuid not null,
  serial bigint not null,
  at bigint,
  value double precision,
  unpacked_from bigint,
  last_seen bigint,
  breach_since bigint,
  breach_heard_at bigint,
  wrong_at bigint,
  wrong_value double precision,
  restamped_at bigint,
  battery_pct smallint,
  rssi smallint,
  last_error text,
  primary key (site_id, point_id, source_id)
) with (fillfactor = 35);

create table history_changes (
  ${siteColumn},
  serial bigint not null,
  point_id uuid not null,
  changed_from bigint not null,
  primary key (site_id, serial, point_id)
);

create table last_outages (
  ${siteColumn} primary key,
  began_at timestamptz not null,
  ended_at timestamptz not null
);

create table alerts (
  ${recordColumns},
  kind text not null,
  asset_id uuid not null,
  point_id uuid not null,
  sensor_id uuid,
  severity text not null,
  value double precision,
  taken_at timestamptz,
  "limit" double precision,
  side text,
  delayed boolean not null,
  message text,
  details jsonb,
  raised_at timestamptz not null,
  cleared_at timestamptz,
  began_at timestamptz not null,
  ended_at timestamptz,
  revision integer not null,
  revised_at timestamptz not null,
  acked_by uuid,
  acked_at timestamptz,
  shelved_until timestamptz,
  shelved_by uuid,
  shelve_reason text,
  watch jsonb,
  covers_from timestamptz,
  ${reference('asset_id', 'assets')},
  ${reference('point_id', 'points')},
  ${reference('sensor_id', 'sensors')}
);
create unique index on alerts (site_id, point_id) where cleared_at is null and kind = 'limit';
create unique index on alerts (site_id, sensor_id) where cleared_at is null and kind = 'stale';
create unique index on alerts (site_id, asset_id)
  where cleared_at is null and kind = 'early_warning';
create index on alerts (site_id, point_id) where cleared_at is null;
create index on alerts (site_id, point_id, ended_at);
create index on alerts (site_id, asset_id);
create index on alerts (site_id, sensor_id) where sensor_id is not null;
create index on alerts (site_id) where acked_at is null;
create index on alerts (site_id, raised_at, id);
create index on alerts (site_id, began_at, id);
create index on alerts (site_id, shelved_until) where shelved_until is not null;

create table alert_events (
  ${siteColumn},
  alert_id uuid not null,
  position integer not null,
  type text not null,
  at timestamptz not null,
  user_id uuid,
  severity text,
  value double precision,
  "limit" double precision,
  taken_at timestamptz,
  until timestamptz,
  note text,
  primary key (site_id, alert_id, position),
  ${reference('alert_id', 'alerts')}
);
`;
