import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { IconButton } from '../../ui/button';

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

interface Props<Item> {
  name: string;
  items: readonly Item[];
  index: number;
  onChange: (items: Item[]) => void;
}

export function ReorderButtons<Item>({ name, items, index, onChange }: Props<Item>) {
  return (
    <>
      <IconButton
        label={`Move ${name} up`}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => onChange(moved(items, index, index - 1))}
      />
      <IconButton
        label={`Move ${name} down`}
        icon={ArrowDown}
        disabled={index === items.length - 1}
        onPress={() => onChange(moved(items, index, index + 1))}
      />
    </>
  );
}
