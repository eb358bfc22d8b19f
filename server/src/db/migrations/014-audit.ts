import { siteColumn } from './columns';

export default `
-- What a run of consecutive audit entries mentions, so that a search can pass over most runs.
-- Its related ids are of people and assets. Every search reads the words, so they are not compressed.
create table audit_digests (
  ${siteColumn},
  first_at timestamptz not null,
  last_at timestamptz not null,
  last_id uuid not null,
  entry_count integer not null,
  related_ids uuid[] not null,
  words text,
  primary key (site_id, last_at, last_id)
) with (toast_tuple_target = 8160);
`;
