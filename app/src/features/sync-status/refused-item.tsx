import { id } from '@icm/domain/api/fields';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { useSiteTime } from '../../session/hooks';
import type { OutboxItem } from '../../store/outbox-items';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { Dialog } from '../../ui/dialog';
import { Facts, type Fact } from '../../ui/facts';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';

/** Everything that the person entered, labelled by where it is in the command. */
function entriesOf(value: unknown, path: string[] = []): Fact[] {
  if (typeof value === 'boolean') return entriesOf(value ? 'Yes' : 'No', path);
  if (typeof value === 'string' || typeof value === 'number') {
    return id.safeParse(value).success ? [] : [[path.join(' › ').replaceAll('_', ' '), value]];
  }
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    entriesOf(inner, [...path, Array.isArray(value) ? String(Number(key) + 1) : key]),
  );
}

function reasonFor({ problem, waitsFor }: OutboxItem) {
  if (problem) return problem.detail;
  return waitsFor
    ? 'This depends on earlier work that was not accepted.'
    : 'You set this aside because it could not be sent.';
}

export function RefusedItem({ item }: { item: OutboxItem }) {
  const { sync, platform } = useSession();
  const confirm = useConfirm();
  const [isReading, setReading] = useState(false);
  const { label, actedAt, request, problem } = item;

  function share() {
    const text = JSON.stringify({ label, acted_at: actedAt, request, problem }, null, 2);
    return platform.files.share({
      name: 'not-accepted.json',
      mediaType: 'application/json',
      bytes: new TextEncoder().encode(text),
    });
  }

  async function discard() {
    const message = `"${label}" exists only on this device, and will be gone for good.`;
    if (
      await confirm({
        title: 'Discard this work?',
        message,
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    ) {
      await sync.outbox.discard(item.key);
    }
  }

  return (
    <Card gap="sm">
      <TwoLines title={label} subtitle={useSiteTime()(actedAt)} />
      <Text color="alarm">{reasonFor(item)}</Text>
      <Inline wrap gap="none">
        <Button kind="quiet" label="Read" onPress={() => setReading(true)} />
        <Button
          kind="quiet"
          label="Retry"
          onPress={() => sync.outbox.retry(item.key).then(() => sync.syncNow())}
        />
        <Button kind="quiet" label="Export" onPress={share} />
        <Button kind="quiet" label="Discard" onPress={discard} />
      </Inline>
      {isReading && (
        <Dialog title={label} onClose={() => setReading(false)}>
          <Facts facts={entriesOf(request.body)} />
        </Dialog>
      )}
    </Card>
  );
}
