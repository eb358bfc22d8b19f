import { recordColumns } from './columns';

export default `
create table handovers (
  ${recordColumns},
  author_id uuid not null,
  since timestamptz not null,
  note text,
  summary jsonb not null,
  offline_since timestamptz,
  acceptances jsonb not null
);
create index on handovers (site_id, created_at, id);
`;
