import { recordColumns, reference, siteColumn } from './columns';

export default `
create table form_templates (
  ${recordColumns},
  name text not null,
  version integer not null,
  fields jsonb not null,
  deleted_at timestamptz
);

create table form_versions (
  ${recordColumns},
  form_template_id uuid not null,
  name text not null,
  version integer not null,
  fields jsonb not null,
  created_by uuid not null,
  unique (site_id, form_template_id, version),
  ${reference('form_template_id', 'form_templates')}
);

create table routes (
  ${recordColumns},
  name text not null,
  stops jsonb not null,
  deleted_at timestamptz
);

-- Stops that have left a route, for which work may still arrive.
create table former_stops (
  ${siteColumn},
  route_id uuid not null,
  id uuid not null,
  asset_id uuid not null,
  form_template_id uuid not null,
  primary key (site_id, route_id, id),
  ${reference('route_id', 'routes')}
);

create table round_schedules (
  ${recordColumns},
  route_id uuid not null,
  rrule text not null,
  starts_on date not null,
  due_window_min integer not null,
  assignee_id uuid,
  paused_from timestamptz,
  paused_until timestamptz,
  pause_reason text,
  deleted_at timestamptz,
  ${reference('route_id', 'routes')},
  ${reference('assignee_id', 'users')}
);

-- How far ahead a schedule's rounds have been made. It moves too often to be synced.
create table schedule_horizons (
  ${siteColumn},
  schedule_id uuid not null,
  planned_until timestamptz not null,
  needs_replanning boolean not null default false,
  primary key (site_id, schedule_id),
  ${reference('schedule_id', 'round_schedules')}
);

create table rounds (
  ${recordColumns},
  route_id uuid not null,
  schedule_id uuid,
  occurs_at timestamptz,
  due_at timestamptz not null,
  due_window_min integer,
  assignee_id uuid,
  adjusted boolean not null,
  status text not null,
  started_at timestamptz,
  plan jsonb,
  cancelled_at timestamptz,
  cancel_reason text,
  submission_id uuid,
  submitted_by uuid,
  submitted_at timestamptz,
  received_at timestamptz,
  late boolean not null,
  early boolean not null,
  skipped_count integer not null,
  carried_count integer not null,
  answers jsonb,
  reviewed_by uuid,
  deleted_at timestamptz,
  unique (site_id, schedule_id, occurs_at),
  ${reference('route_id', 'routes')},
  ${reference('schedule_id', 'round_schedules')},
  ${reference('assignee_id', 'users')}
);
create index on rounds (site_id, due_at, id);
create index on rounds (site_id, due_at)
  where status in ('planned', 'in_progress') and deleted_at is null;

create table submissions (
  ${recordColumns},
  round_id uuid not null,
  route_id uuid not null,
  route_name text not null,
  submitted_by uuid not null,
  submitted_at timestamptz not null,
  received_at timestamptz not null,
  is_primary boolean not null,
  exceptions jsonb not null,
  stops jsonb not null,
  reviewed_by uuid,
  reviewed_at timestamptz,
  review_note text,
  ${reference('round_id', 'rounds')},
  ${reference('submitted_by', 'users')}
);
create unique index on submissions (site_id, round_id) where is_primary;
create index on submissions (site_id, round_id);
create index on submissions (site_id, submitted_at, id);
create index on submissions (site_id, route_id, submitted_at);
create index on submissions (site_id, submitted_at) where reviewed_at is null;

-- The forms that some submission used, so that deleting one need not search years of answers.
create table submitted_forms (
  ${siteColumn},
  form_template_id uuid not null,
  primary key (site_id, form_template_id),
  ${reference('form_template_id', 'form_templates')}
);
`;
