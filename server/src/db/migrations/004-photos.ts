import { reference, siteColumn } from './columns';

export default `
create table photos (
  ${siteColumn},
  id uuid not null,
  created_at timestamptz not null,
  taken_by uuid not null,
  bytes bytea not null,
  primary key (site_id, id),
  ${reference('taken_by', 'users')}
);
-- JPEG is compressed already.
alter table photos alter bytes set storage external;
`;
