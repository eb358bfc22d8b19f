import { recordColumns, reference } from './columns';

export default `
create table purchase_orders (
  ${recordColumns},
  number text not null,
  status text not null,
  supplier text,
  lines jsonb not null,
  work_order_id uuid,
  needed_by date,
  deliver_to text,
  note text,
  currency text not null,
  total_minor bigint not null,
  created_by uuid not null,
  sent_at timestamptz,
  received_at timestamptz,
  cancelled_at timestamptz,
  ${reference('work_order_id', 'work_orders')}
);
-- The length comes first so that PO-10000 follows PO-9999.
create unique index on purchase_orders (site_id, length(number), number);
create index on purchase_orders (site_id, created_at, id);
create index on purchase_orders (site_id, work_order_id) where work_order_id is not null;
`;
