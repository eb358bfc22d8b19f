import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { useIsShort } from '../../ui/room';

const [usualRows, fewRows] = [30, 4];

interface Props<Item> {
  title: string;
  action?: ReactNode;
  /** In a short window the page's buttons follow the list, which then starts with few rows. */
  givesWay?: boolean;
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** A list inside a page that scrolls. A route can have hundreds of stops, so it grows on request. */
export function FirstRows<Item>({ title, action, givesWay, items, children }: Props<Item>) {
  const [count, setCount] = useState(useIsShort() && givesWay ? fewRows : usualRows);
  if (items.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <RowCard>
        {items.slice(0, count).map(children)}
        {items.length > count && (
          <Button
            kind="quiet"
            label={`Show more (${items.length - count} left)`}
            onPress={() => setCount(Math.max(usualRows, count * 2))}
          />
        )}
      </RowCard>
    </Section>
  );
}
