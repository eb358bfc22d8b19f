import { routes } from '@icm/domain/routes/route';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { OptionList } from '../../ui/inputs/picker';
import { useWalking } from './hooks';

export function StartRouteButton() {
  const { startRoute } = useWalking();
  const [isPicking, setPicking] = useState(false);
  const options = [...useRecords(routes)].sort(byName).map(({ id, name, stops }) => ({
    value: id,
    label: name,
    hint: counted(stops.length, 'stop'),
  }));

  function start(routeId: string) {
    setPicking(false);
    return startRoute(routeId);
  }

  return (
    <>
      <Button label="Start a route" icon={Play} onPress={() => setPicking(true)} />
      {isPicking && (
        <Dialog title="Start a route now" scroll={false} onClose={() => setPicking(false)}>
          <OptionList options={options} onPick={start} />
        </Dialog>
      )}
    </>
  );
}
