import { workOrderCode, workStatusNames } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useRecords } from '../../store/hooks';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { useBoxStyles } from '../../ui/inputs/labelled';
import { OptionList } from '../../ui/inputs/picker';
import { Inline } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAssetTree } from '../assets/asset-tree';

const title = 'Search assets, tags and work';
/** Narrow, so that the header keeps to one line when the sync badge has trouble to tell. */
const narrow = { minWidth: 150, justifyContent: 'center' } as const;

function SearchDialog({ onClose }: { onClose: () => void }) {
  const [go, tree, orders] = [useGo(), useAssetTree(), useRecords(workOrders)];
  const options = useMemo(
    () => [
      ...tree.search('').map((asset) => ({
        value: addresses.asset(asset.id),
        label: asset.name,
        hint: [asset.tag, asset.type].filter(Boolean).join(' · '),
      })),
      ...orders.map((order) => ({
        value: addresses.workOrder(order.id),
        label: order.title,
        hint: `${workOrderCode(order)} · ${workStatusNames[order.status]}`,
      })),
    ],
    [tree, orders],
  );

  function open(address: string) {
    onClose();
    go.to(address);
  }

  return (
    <Dialog title={title} scroll={false} onClose={onClose}>
      <OptionList options={options} onPick={open} />
    </Dialog>
  );
}

export function PlantSearch() {
  const [isOpen, setOpen] = useState(false);
  const [{ box }, { line }] = [useBoxStyles(), useColors()];
  if (!useIsWide()) return null;
  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => setOpen(true)}
        style={[box, narrow, { borderColor: line }]}
      >
        <Inline>
          <Icon shape={Search} size={18} />
          <Text color="muted">Search</Text>
        </Inline>
      </Touchable>
      {isOpen && <SearchDialog onClose={() => setOpen(false)} />}
    </>
  );
}
