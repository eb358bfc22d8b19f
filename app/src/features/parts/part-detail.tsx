import { formatMoney } from '@icm/domain/money/money';
import { formatQuantity, isLow, type Part } from '@icm/domain/parts/part';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CountDialog } from './count-dialog';
import { Movements } from './movements';
import { partDetailSlot } from './slots';

export const LowBadge = ({ part }: { part: Part }) =>
  isLow(part) && <Badge label="Low" tone="warning" icon={ArrowDown} />;

export function PartDetail({ part }: { part: Part }) {
  const go = useGo();
  const [isCounting, setCounting] = useState(false);
  const { id, unit, unit_price_minor: price, currency, deleted_at } = part;
  const amount = (value: number | null) => value !== null && formatQuantity(value, unit);
  const actions = !deleted_at && (
    <>
      <Button label="Adjust stock" onPress={() => setCounting(true)} />
      <Button label="Edit part" icon={Pencil} onPress={() => go.to(`/parts/${id}/edit`)} />
    </>
  );

  return (
    <Detail title={part.name} eyebrow={part.part_number ?? undefined} actions={actions}>
      {deleted_at !== null && <Banner message="This part was deleted. Its history is kept." />}
      <PendingNote recordId={id} />
      <Card>
        <Inline wrap>
          <Text variant="figure">{amount(part.stock)}</Text>
          <Text color="muted">in stock</Text>
          <LowBadge part={part} />
        </Inline>
        <Facts
          facts={[
            ['Minimum', amount(part.min_stock)],
            ['Kept at', part.location],
            ['Supplier', part.supplier],
            ['Unit price', price !== null && currency && formatMoney(price, currency)],
            ['Order at least', amount(part.order_qty)],
          ]}
        />
      </Card>
      <partDetailSlot.Fills part={part} />
      <Movements part={part} />
      {isCounting && <CountDialog part={part} onClose={() => setCounting(false)} />}
    </Detail>
  );
}
