import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { space, touch } from '../../ui/tokens';

interface Props {
  roundId: string;
  onReport: () => void;
  onPrevious?: () => void;
}

// Without an outline, so that they cannot be taken for keys of the keypad below.
const look = {
  kind: 'quiet',
  style: { minHeight: touch.round, paddingHorizontal: space.sm },
} as const;

/** The ways out of a stop other than Next. */
export const StopLinks = memo(function StopLinks({ roundId, onReport, onPrevious }: Props) {
  const go = useGo();
  const showAll = () => go.replace(addresses.round(roundId));
  return (
    <Columns gap="sm" minWidth={160}>
      <Button label="Report a problem" icon={Camera} {...look} onPress={onReport} />
      <Button label="All stops" icon={ListChecks} {...look} onPress={showAll} />
      {onPrevious && <Button label="Previous stop" icon={Undo2} {...look} onPress={onPrevious} />}
      <Button label="Pause round" icon={Pause} {...look} onPress={() => go.back('/')} />
    </Columns>
  );
});
