import { decimalOf, lineTotal } from '@icm/domain/money/money';
import type { PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { csvFile, type CsvCell } from '../../files/csv';

const columns = [
  'number',
  'status',
  'supplier',
  'part',
  'part_number',
  'qty',
  'unit_price_minor',
  'unit_price',
  'total_minor',
  'total',
  'currency',
] as const;

type Cells = Partial<Record<(typeof columns)[number], CsvCell>>;

/** A row for each line, then one for the total. Amounts come in minor units and as money. */
export function orderCsv({
  number,
  status,
  supplier,
  currency,
  lines,
  total_minor,
}: PurchaseOrder) {
  const money = (minor: number) => ({ decimal: decimalOf(minor, currency) });
  const amount = (minor: number) => ({ total_minor: minor, total: money(minor), currency });
  const rows: Cells[] = [
    ...lines.map((line) => ({
      number,
      status,
      supplier,
      ...line,
      unit_price: money(line.unit_price_minor),
      ...amount(lineTotal(line)),
    })),
    { number: 'Total', ...amount(total_minor) },
  ];
  return csvFile(
    `${number}.csv`,
    columns,
    rows.map((row) => columns.map((column) => row[column])),
  );
}
