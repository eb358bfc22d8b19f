import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { OptionList } from '../../ui/inputs/picker';
import { useRouteOptions } from '../routes/route-options';
import { useWalking } from './hooks';

export function StartRouteButton() {
  const { startRoute } = useWalking();
  const [isPicking, setPicking] = useState(false);
  const options = useRouteOptions();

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
