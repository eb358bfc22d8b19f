import { listStockMovements } from '@icm/domain/parts/commands';
import type { StockMovement } from '@icm/domain/parts/movement';
import { formatQuantity, parts, type Part } from '@icm/domain/parts/part';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useUserName } from '../users/people';
import { useServerPages } from '../../session/server-pages';

const reasonNames: Record<StockMovement['reason'], string> = {
  counted: 'Counted',
  adjusted: 'Adjusted',
  used: 'Work order',
  received: 'Delivery',
};

function MovementRow({ movement, unit }: { movement: StockMovement; unit: string | null }) {
  const [go, siteTime, nameOf] = [useGo(), useSiteTime(), useUserName()];
  const { reason, qty, order_id } = movement;
  const addressOf = reason === 'used' ? addresses.workOrder : addresses.purchaseOrder;
  return (
    <Row
      title={reasonNames[reason]}
      subtitle={[siteTime(movement.at, 'dateAndTime'), nameOf(movement.user_id), movement.note]}
      trailing={
        <Text variant="strong" tabular>
          {(qty > 0 ? '+' : '−') + formatQuantity(Math.abs(qty), unit)}
        </Text>
      }
      onPress={order_id ? () => go.to(addressOf(order_id)) : undefined}
    />
  );
}

export function Movements({ part }: { part: Part }) {
  const pages = useServerPages(
    listStockMovements,
    { id: part.id, limit: 20 },
    { follows: [parts] },
  );
  return (
    <Section title="Stock movements">
      <ServerData query={pages}>
        {(movements) => (
          <RowCard>
            {movements.length === 0 && <Row title="None yet." />}
            {movements.map((movement) => (
              <MovementRow key={movement.id} movement={movement} unit={part.unit} />
            ))}
            {pages.loadMore && (
              <Button kind="quiet" label="Show earlier" onPress={pages.loadMore} />
            )}
          </RowCard>
        )}
      </ServerData>
    </Section>
  );
}
