import { recordColumns, reference, siteColumn } from './columns';

export default `
create table tasks (
  ${siteColumn},
  id text not null,
  kind text not null,
  lane text not null,
  payload jsonb not null,
  status text not null,
  failures integer not null,
  error text,
  created_at timestamptz not null,
  due_at timestamptz not null,
  primary key (site_id, id)
);
create index on tasks (due_at) where status = 'waiting';
create index on tasks (site_id, created_at);

create table notices (
  ${siteColumn},
  id uuid not null,
  position bigint not null,
  category text not null,
  title text not null,
  body text not null,
  data jsonb not null,
  audience jsonb,
  created_at timestamptz not null,
  primary key (site_id, id),
  unique (site_id, position)
);
create index on notices (site_id, created_at);

create table devices (
  ${siteColumn},
  session_id uuid not null references sessions on delete cascade,
  push_token text,
  confirmed_position bigint,
  primary key (site_id, session_id),
  unique (site_id, push_token)
);
create index on devices (session_id);

create table notification_channels (
  ${recordColumns},
  name text not null,
  kind text not null,
  address text not null,
  categories jsonb not null,
  enabled boolean not null
);

create table webhook_secrets (
  ${siteColumn},
  channel_id uuid not null,
  url text not null,
  secret text not null,
  primary key (site_id, channel_id),
  ${reference('channel_id', 'notification_channels')}
);

create table escalation_steps (
  ${recordColumns},
  after_min integer not null,
  user_ids jsonb not null,
  channel_ids jsonb not null
);

-- One row for each alert of which people may still have to be told, or told again.
create table alert_notices (
  ${siteColumn},
  alert_id uuid not null,
  is_held boolean not null,
  reminded_after_min integer not null,
  primary key (site_id, alert_id),
  ${reference('alert_id', 'alerts')}
);
`;
