import { useEffect, useState } from 'react';
import { useDevice, useSession } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import { RowCard, Section } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { PinForm } from './pin-form';
import { pinOf } from './pins';

function SetPinDialog({ onSet, onClose }: { onSet: () => unknown; onClose: () => void }) {
  const { platform, account } = useSession();
  async function save(pin: string) {
    await pinOf(platform.secrets, account.id).set(pin);
    await onSet();
  }
  return (
    <Dialog title="Choose a PIN" onClose={onClose}>
      <Text>With these 4 to 8 digits you can take this device back, even with no signal.</Text>
      <PinForm submitLabel="Set PIN" onPin={save} />
    </Dialog>
  );
}

export function SharedDevice() {
  const [device, { account }] = [useDevice(), useSession()];
  const [purpose, setPurpose] = useState<'change' | 'hand-over'>();
  const close = () => setPurpose(undefined);
  const stepAway = () => device.switchTo(null);

  async function handOver() {
    const hasPin = (await pinOf(device.platform.secrets, account.id).triesLeft()) > 0;
    return hasPin ? stepAway() : setPurpose('hand-over');
  }

  return (
    <Section title="Shared device">
      <RowCard>
        <Row
          title="Let someone else sign in"
          subtitle="You stay signed in, and your work keeps sending."
          onPress={handOver}
        />
        <Row title="Set my PIN" onPress={() => setPurpose('change')} />
      </RowCard>
      {purpose && (
        <SetPinDialog onSet={purpose === 'hand-over' ? stepAway : close} onClose={close} />
      )}
    </Section>
  );
}

/** Someone who signs in beside others needs a PIN before the device is next out of range. */
export function OfferPin() {
  const { platform, account } = useSession();
  const isShared = useDeviceState().accounts.length > 1;
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    if (isShared)
      void pinOf(platform.secrets, account.id)
        .triesLeft()
        .then((tries) => setOpen(tries === 0));
  }, [isShared, platform, account.id]);
  const close = () => setOpen(false);
  return isOpen && <SetPinDialog onSet={close} onClose={close} />;
}
