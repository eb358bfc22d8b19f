import { recordColumns, reference, siteColumn } from './columns';

export default `
create table parts (
  ${recordColumns},
  name text not null,
  part_number text,
  unit text,
  location text,
  stock numeric not null,
  min_stock numeric,
  order_qty numeric,
  supplier text,
  unit_price_minor bigint,
  currency text,
  deleted_at timestamptz,
  constraint parts_price_has_currency check (unit_price_minor is null or currency is not null)
);
create unique index parts_live_number on parts (site_id, lower(part_number))
  where deleted_at is null;
create index on parts (site_id, created_at, id);

create table stock_movements (
  ${siteColumn},
  id uuid not null,
  part_id uuid not null,
  at timestamptz not null,
  qty numeric not null,
  reason text not null,
  order_id uuid,
  user_id uuid,
  note text,
  primary key (site_id, id),
  ${reference('part_id', 'parts')}
);
create index on stock_movements (site_id, part_id, at, id);
create index on stock_movements (site_id, order_id) where order_id is not null;
`;
