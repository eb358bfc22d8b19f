import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';

const rowsAtATime = 30;

interface Props<Item> {
  title: string;
  action?: ReactNode;
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** A list inside a page that scrolls. A route can have hundreds of stops, so it grows on request. */
export function FirstRows<Item>({ title, action, items, children }: Props<Item>) {
  const [count, setCount] = useState(rowsAtATime);
  if (items.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <RowCard>
        {items.slice(0, count).map(children)}
        {items.length > count && (
          <Button
            kind="quiet"
            label={`Show more (${items.length - count} left)`}
            onPress={() => setCount(count * 2)}
          />
        )}
      </RowCard>
    </Section>
  );
}
