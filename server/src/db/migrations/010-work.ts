import { recordColumns, reference, siteColumn } from './columns';

const unfinished = `status in ('open', 'assigned', 'in_progress')`;

export default `
create table programs (
  ${recordColumns},
  asset_id uuid not null,
  title text not null,
  description text,
  priority text not null,
  assignee_id uuid,
  estimated_min integer,
  interval_days integer,
  interval_hours integer,
  lead_days integer,
  steps jsonb not null,
  parts jsonb not null,
  paused boolean not null,
  last_done_at timestamptz not null,
  last_done_hours double precision,
  deferred_until date,
  deleted_at timestamptz,
  ${reference('asset_id', 'assets')},
  ${reference('assignee_id', 'users')}
);
create index on programs (site_id, asset_id);
create index on programs (site_id, created_at, id);

create table work_orders (
  ${recordColumns},
  number integer not null,
  asset_id uuid not null,
  title text not null,
  description text,
  kind text not null,
  priority text not null,
  assignee_id uuid,
  due_at timestamptz,
  estimated_min integer,
  status text not null,
  program_id uuid,
  alert_id uuid,
  steps jsonb not null,
  parts jsonb not null,
  photo_ids uuid[] not null,
  created_by uuid,
  is_request boolean not null,
  accepted_at timestamptz,
  former_assignee_ids uuid[] not null,
  merged_ids uuid[] not null,
  started_at timestamptz,
  closed_at timestamptz,
  closed_by uuid,
  close_note text,
  downtime_min integer,
  failed_at timestamptz,
  failure_mode text,
  cancelled_at timestamptz,
  cancel_reason text,
  deferred_until date,
  reopened_at timestamptz,
  cost numeric,
  external_id text,
  ${reference('asset_id', 'assets')},
  ${reference('assignee_id', 'users')},
  ${reference('program_id', 'programs')},
  ${reference('alert_id', 'alerts')}
);
create unique index on work_orders (site_id, number);
create unique index work_orders_one_per_program on work_orders (site_id, program_id)
  where ${unfinished};
create unique index work_orders_one_per_alert on work_orders (site_id, alert_id)
  where ${unfinished};
create index on work_orders (site_id, created_at, id);
create index on work_orders (site_id, status, created_at, id);
create index on work_orders (site_id, asset_id);
create index on work_orders (site_id, program_id, closed_at) where program_id is not null;
create index on work_orders (site_id, alert_id) where alert_id is not null;
create index on work_orders (site_id, external_id) where external_id is not null;
-- These two hold all that the search of finished work and the failure report read.
create index on work_orders (site_id, coalesce(closed_at, cancelled_at), id, lower(title))
  include (number, title, asset_id, assignee_id, kind, priority, closed_at, cancelled_at);
create index on work_orders
  (site_id, (case when kind = 'corrective' then coalesce(failed_at, created_at) else closed_at end))
  include (asset_id, kind, downtime_min, failed_at, created_at, closed_at)
  where downtime_min > 0 and status <> 'cancelled';

create table work_notes (
  ${recordColumns},
  work_order_id uuid not null,
  author_id uuid,
  author_name text,
  text text,
  photo_ids uuid[] not null,
  ${reference('work_order_id', 'work_orders')}
);
create index on work_notes (site_id, work_order_id);
create index on work_notes (site_id, created_at, id);

create table hour_meters (
  ${recordColumns},
  asset_id uuid not null,
  point_id uuid not null,
  offset_hours double precision not null,
  read_until timestamptz,
  held jsonb,
  ${reference('asset_id', 'assets')},
  ${reference('point_id', 'points')}
);
create unique index hour_meters_one_per_asset on hour_meters (site_id, asset_id);

create table run_hours_log (
  ${siteColumn},
  id uuid not null,
  asset_id uuid not null,
  at timestamptz not null,
  hours double precision not null,
  source text not null,
  user_id uuid,
  voided_by uuid,
  primary key (site_id, asset_id, at, id),
  ${reference('asset_id', 'assets')}
);
create index on run_hours_log (site_id, asset_id, at, hours) where voided_by is null;
`;
