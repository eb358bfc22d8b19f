import { compareText } from '@icm/domain/text/search';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from './card';
import { Icon } from './icon';
import { Inline } from './layout';
import { LongList } from './long-list';
import { useIsWide } from './room';
import { Row, RowFrame, type RowContent } from './row';
import { Text } from './text';
import { space, touch } from './tokens';
import { Touchable } from './touchable';

type SortValue = string | number | null | undefined;

export interface Column<Item> {
  title: string;
  /** What the column sorts by, and what it shows unless it has a `cell`. */
  value: (item: Item) => SortValue;
  cell?: (item: Item) => ReactNode;
  /** Its share of the width. */
  flex?: number;
  alignRight?: boolean;
}

interface Props<Item> {
  /** In the order to show until a column is chosen. */
  items: readonly Item[];
  /** How an item looks on a phone. */
  row: (item: Item) => RowContent;
  /** With these, a wide screen gets a sortable table. */
  columns?: Column<Item>[];
  onPress?: (item: Item) => unknown;
  selectedId?: string;
  empty: ReactNode;
  footer?: ReactElement;
  onEndReached?: () => void;
}

interface Sort {
  title: string;
  direction: 1 | -1;
}

const compare = (a: SortValue, b: SortValue) =>
  typeof a === 'number' && typeof b === 'number'
    ? a - b
    : compareText(String(a ?? ''), String(b ?? ''));

const cellStyle = ({ flex = 1, alignRight }: Pick<Column<never>, 'flex' | 'alignRight'>) => [
  styles.cell,
  { flex, justifyContent: alignRight ? 'flex-end' : 'flex-start' } as const,
];

function Header<Item>({
  columns,
  sort,
  onSort,
}: {
  columns: Column<Item>[];
  sort?: Sort;
  onSort: (sort: Sort) => void;
}) {
  return (
    <Inline gap="md" style={styles.header}>
      {columns.map(({ title, ...column }) => {
        const direction = sort?.title === title ? sort.direction : undefined;
        return (
          <Touchable
            key={title}
            aria-label={`Sort by ${title}`}
            style={[cellStyle(column), { minHeight: touch.normal }]}
            onPress={() => onSort({ title, direction: direction === 1 ? -1 : 1 })}
          >
            <Text variant="label" color="muted">
              {title}
            </Text>
            {direction && <Icon shape={direction === 1 ? ArrowUp : ArrowDown} size={14} />}
          </Touchable>
        );
      })}
    </Inline>
  );
}

function Cell<Item>({ column, item }: { column: Column<Item>; item: Item }) {
  const content = (column.cell ?? column.value)(item) ?? '—';
  return (
    <View style={cellStyle(column)}>
      {typeof content === 'object' ? content : <Text tabular={column.alignRight}>{content}</Text>}
    </View>
  );
}

/** A virtualised list that scrolls by itself, so put it in a `Screen` with `scroll={false}`. */
export function DataList<Item extends { id: string }>(props: Props<Item>) {
  const { items, row, onPress, selectedId, empty, footer, onEndReached } = props;
  const columns = useIsWide() ? props.columns : undefined;
  const [sort, setSort] = useState<Sort>();
  const sortValue = columns?.find(({ title }) => title === sort?.title)?.value;
  const sorted = useMemo(() => {
    if (!sort || !sortValue) return items;
    return items
      .map((item) => ({ item, value: sortValue(item) }))
      .sort((a, b) => sort.direction * compare(a.value, b.value))
      .map(({ item }) => item);
  }, [items, sort, sortValue]);

  function renderItem({ item }: { item: Item }) {
    const frame = { onPress: onPress && (() => onPress(item)), isSelected: item.id === selectedId };
    if (!columns) return <Row {...row(item)} {...frame} />;
    return (
      <RowFrame {...frame}>
        {columns.map((column) => (
          <Cell key={column.title} column={column} item={item} />
        ))}
      </RowFrame>
    );
  }

  if (items.length === 0) return <Card>{empty}</Card>;
  return (
    <Card pad="none" gap="none" style={styles.list}>
      {columns && <Header columns={columns} sort={sort} onSort={setSort} />}
      {columns && <Divider />}
      <LongList
        data={sorted}
        renderItem={renderItem}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  header: { paddingHorizontal: space.lg },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
