import { isQuiet, type Summary } from '@icm/domain/handover/summary';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentType } from 'react';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FirstRows } from '../rounds/first-rows';
import { AlertItem, FindingItem, RequestItem, RoundItem, SkipItem } from './summary-rows';

interface PartProps<Item> {
  title: string;
  part: { items: Item[]; left_out: number };
  row: ComponentType<{ item: Item; at: number }>;
  at: number;
}

function Part<Item>({ title, part: { items, left_out }, row: ItemRow, at }: PartProps<Item>) {
  const count = left_out ? `first ${items.length} of ${items.length + left_out}` : items.length;
  return (
    <FirstRows title={`${title} · ${count}`} items={items}>
      {(item, index) => <ItemRow key={index} item={item} at={at} />}
    </FirstRows>
  );
}

export function SummarySections({ summary, at }: { summary: Summary; at: number }) {
  if (isQuiet(summary)) {
    return (
      <Card>
        <EmptyState
          icon={CircleCheck}
          title="Nothing to report."
          hint="No alerts, abnormal answers, missed rounds, skipped stops or new requests."
        />
      </Card>
    );
  }
  return (
    <>
      <Part title="Active and unseen alerts" part={summary.alerts} row={AlertItem} at={at} />
      <Part title="Abnormal answers" part={summary.findings} row={FindingItem} at={at} />
      <Part title="Rounds not done" part={summary.rounds} row={RoundItem} at={at} />
      <Part title="Skipped stops" part={summary.skips} row={SkipItem} at={at} />
      <Part title="New requests" part={summary.requests} row={RequestItem} at={at} />
    </>
  );
}
