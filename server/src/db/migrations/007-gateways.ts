import { recordColumns, siteColumn } from './columns';

export default `
create table brokers (
  ${recordColumns},
  name text not null,
  url text not null,
  topic text not null,
  format text not null,
  username text,
  ca_certificate text,
  device_path text,
  time_path text,
  battery_path text,
  signal_path text,
  enabled boolean not null,
  has_password boolean not null,
  client_id text not null,
  state text not null,
  state_since timestamptz not null,
  error text
);

-- What only the server may know of a broker.
create table broker_sessions (
  ${siteColumn},
  id uuid not null,
  password text,
  revision integer not null,
  subscribed_topic text,
  primary key (site_id, id),
  foreign key (site_id, id) references brokers (site_id, id) on delete cascade
);

-- The times given to recent messages that had none, for when a broker sends them again.
create table broker_deliveries (
  ${siteColumn},
  broker_id uuid not null,
  packet_id integer not null,
  digest text not null,
  at bigint not null,
  primary key (site_id, broker_id, packet_id),
  foreign key (site_id, broker_id) references brokers (site_id, id) on delete cascade
);
create index on broker_deliveries (site_id, broker_id, at);

create table heard_devices (
  ${siteColumn},
  device_key text not null,
  device_id text not null,
  name text,
  source_id uuid not null,
  heard_at timestamptz not null,
  battery_pct smallint,
  rssi smallint,
  error text,
  payload jsonb not null,
  had_sensor boolean not null,
  primary key (site_id, device_key)
);

create table source_activity (
  ${siteColumn},
  source_id uuid not null,
  heard_at timestamptz not null,
  unusable_at timestamptz,
  unusable_reason text,
  primary key (site_id, source_id)
);
`;
