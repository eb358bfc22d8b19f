import type { QueueItem } from '@icm/domain/review/commands';
import { listExceptions } from '@icm/domain/review/exceptions';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns, Inline, Stack } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { RowFrame } from '../../ui/row';
import { useColors } from '../../ui/theme';
import { TwoLines } from '../../ui/two-lines';
import { SignOffDialog } from './dialogs';
import { ExceptionBadges } from './exception-badges';
import { useWording } from './use-wording';

export const queueAddress = '/review/submissions';

interface RowProps {
  item: QueueItem;
  isTicked: boolean;
  onTick?: () => void;
}

function QueueRow({ item, isTicked, onTick }: RowProps) {
  const [go, siteTime, { nameOf }, colors] = [useGo(), useSiteTime(), useWording(), useColors()];
  const isSelected = useParams().id === item.id;
  const byline = `${nameOf(item.submitted_by)} · ${siteTime(item.submitted_at)}`;
  return (
    <Inline gap="none" style={isSelected && { backgroundColor: colors.actionWash }}>
      {onTick && (
        <IconButton
          role="checkbox"
          aria-checked={isTicked}
          label={`${item.route_name}, ${byline}`}
          icon={isTicked ? SquareCheck : Square}
          color={isTicked ? 'action' : 'muted'}
          onPress={onTick}
        />
      )}
      <RowFrame
        isSelected={isSelected}
        onPress={() => go.to(`${queueAddress}/${item.id}`)}
        style={[{ flex: 1 }, onTick && { paddingLeft: 0 }]}
      >
        <Stack grow gap="xs">
          <TwoLines title={item.route_name} subtitle={byline} />
          <ExceptionBadges exceptions={item.exceptions} />
        </Stack>
      </RowFrame>
    </Inline>
  );
}

export function QueueList({ items, canSign }: { items: QueueItem[]; canSign: boolean }) {
  const [everTicked, setTicked] = useState<string[]>([]);
  const [signing, setSigning] = useState<string[]>();
  const ticked = items.map(({ id }) => id).filter((id) => everTicked.includes(id));
  const routine = items.filter((item) => listExceptions(item).length === 0).map(({ id }) => id);
  const toggle = (id: string) =>
    setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);

  return (
    <>
      <Card pad="none" gap="none" style={{ flexShrink: 1 }}>
        <LongList
          data={items}
          renderItem={({ item }) => (
            <QueueRow
              item={item}
              isTicked={ticked.includes(item.id)}
              onTick={canSign ? () => toggle(item.id) : undefined}
            />
          )}
        />
      </Card>
      {canSign && (
        <Columns gap="sm">
          <Button
            label={`Tick ${routine.length} routine`}
            disabled={routine.length === 0}
            onPress={() => setTicked([...ticked, ...routine])}
          />
          <Button
            kind="primary"
            label={`Sign off ${ticked.length} ticked`}
            disabled={ticked.length === 0}
            onPress={() => setSigning(ticked)}
          />
        </Columns>
      )}
      {signing && <SignOffDialog ids={signing} onClose={() => setSigning(undefined)} />}
    </>
  );
}
