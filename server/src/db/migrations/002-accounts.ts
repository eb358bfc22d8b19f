import { recordColumns, reference, siteColumn } from './columns';

export default `
create table accounts (
  id uuid primary key,
  username text not null constraint accounts_username unique,
  display_name text not null,
  password_hash text not null,
  creation_key text,
  site_id uuid references site_directory on delete cascade,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  created_at timestamptz not null,
  renewed_at timestamptz not null
);
create index on sessions (account_id);

create table wrong_guesses (
  subject text primary key,
  count integer not null,
  last_at timestamptz not null
);
create index on wrong_guesses (last_at);

create table sites (
  ${recordColumns},
  name text not null,
  timezone text not null,
  check (id = site_id)
);

create table users (
  ${recordColumns},
  display_name text not null,
  username text,
  role text not null,
  active boolean not null,
  settings jsonb not null,
  deleted_at timestamptz
);

create table invites (
  ${recordColumns},
  code text not null,
  role text not null,
  expires_at timestamptz not null,
  used_by uuid,
  ${reference('used_by', 'users')}
);

create table invite_codes (code text primary key, ${siteColumn}, invite_id uuid not null);
`;
