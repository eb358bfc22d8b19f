import type { DateRange } from '@icm/domain/reports/range';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { ServerData } from '../../session/server-data';
import { DataList, type Column } from '../../ui/data-list';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import type { RowContent } from '../../ui/row';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { figure } from './wording';

export const nameColumn = <Row,>(
  title: string,
  linesOf: (row: Row) => [name: string, below: string | null],
): Column<Row> => ({
  title,
  flex: 2.2,
  value: (row) => linesOf(row)[0],
  cell: (row) => <TwoLines title={linesOf(row)[0]} subtitle={linesOf(row)[1]} />,
});

export const figureColumn = <Row,>(
  title: string,
  valueOf: (row: Row) => number | null,
  format: (value: number | null) => string = figure,
): Column<Row> => ({
  title,
  alignRight: true,
  value: (row) => valueOf(row) ?? Number.MAX_VALUE,
  cell: (row) => format(valueOf(row)),
});

/** A row's main figure, at its end on a phone. */
export const Headline = ({ children }: { children: string }) => (
  <Text variant="strong" tabular>
    {children}
  </Text>
);

interface TableProps<Row> {
  rows: Row[];
  row: (row: Row) => RowContent;
  columns?: Column<Row>[];
  onPress?: (row: Row) => unknown;
  whenEmpty: string;
}

export function ReportTable<Row>({ rows, whenEmpty, ...list }: TableProps<Row>) {
  const items = useMemo(() => rows.map((row, index) => ({ id: String(index), ...row })), [rows]);
  return (
    <DataList<Row & { id: string }>
      {...list}
      items={items}
      empty={<EmptyState title={whenEmpty} hint="Choose another period to see more." />}
    />
  );
}

interface RecordsProps<Item> {
  title: string;
  pages: ComponentProps<typeof ServerData<Item[]>>['query'] & { loadMore?: () => void };
  row: (item: Item) => RowContent;
  addressOf: (item: Item) => string;
  onClose: () => void;
  children?: ReactNode;
}

/** The records that one row of a report counts. Each leads to its own screen. */
export function RecordsDialog<Item extends { id: string }>(props: RecordsProps<Item>) {
  const { title, pages, row, addressOf, onClose, children } = props;
  const go = useGo();
  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      {children}
      <ServerData query={pages}>
        {(items) => (
          <DataList
            items={items}
            row={row}
            onEndReached={pages.loadMore}
            onPress={(item) => {
              onClose();
              go.to(addressOf(item));
            }}
            empty={<EmptyState title="None in this range." />}
          />
        )}
      </ServerData>
    </Dialog>
  );
}

export interface BehindRow<Row> {
  row: Row;
  range: DateRange;
  onClose: () => void;
}
