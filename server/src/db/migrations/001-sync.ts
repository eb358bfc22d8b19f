import { siteColumn, uncheckedSiteColumn } from './columns';

export default `
create table site_directory (site_id uuid primary key);

create table sweep_runs (lane text primary key, finished_at timestamptz not null);

create table site_versions (
  ${siteColumn} primary key,
  version bigint not null
) with (fillfactor = 50);

create table collection_versions (
  ${siteColumn},
  collection text not null,
  version bigint not null,
  primary key (site_id, collection)
) with (fillfactor = 50);

-- One row per record, at the version that last changed or removed it.
create table changes (
  ${uncheckedSiteColumn},
  collection text collate "C" not null,
  record_id uuid not null,
  version bigint not null,
  primary key (site_id, collection, record_id)
);
create index on changes (site_id, version, collection, record_id);

create table epochs (
  ${siteColumn},
  id uuid not null,
  last_version bigint,
  primary key (site_id, id)
);
create unique index on epochs (site_id) where last_version is null;

create table receipts (
  ${siteColumn},
  user_id uuid not null,
  key text not null,
  call text not null,
  answer json not null,
  version bigint not null,
  overruled text[] not null,
  created_at timestamptz not null,
  primary key (site_id, user_id, key)
);
-- The few that name a person, and go when that person's account is deleted.
create index on receipts (site_id) where answer::text like '%"display_name"%';

create table audit_log (
  ${uncheckedSiteColumn},
  id uuid not null,
  at timestamptz not null,
  acted_at timestamptz not null,
  user_id uuid not null,
  action text not null,
  collection text,
  record_id uuid,
  record_name text,
  changes jsonb not null,
  overruled jsonb,
  primary key (site_id, at, id)
);
create index on audit_log (site_id, record_id, acted_at);
`;
