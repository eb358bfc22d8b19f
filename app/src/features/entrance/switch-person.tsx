import type { Account } from '@icm/domain/accounts/account';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { useDevice } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import { Avatar } from '../../ui/avatar';
import { RowCard, Section } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { CredentialsForm } from './credentials-form';
import { PinForm } from './pin-form';
import { pinOf } from './pins';

/** The other people who are signed in here. Each takes the device over with their PIN. */
export function OthersOnDevice() {
  const device = useDevice();
  const { accounts, session } = useDeviceState();
  const [chosen, setChosen] = useState<Account & { triesLeft: number }>();
  const others = accounts.filter(({ id }) => id !== session?.account.id);
  const { secrets } = device.platform;

  async function choose(account: Account) {
    const triesLeft = await pinOf(secrets, account.id).triesLeft();
    setChosen({ ...account, triesLeft });
    return triesLeft;
  }

  async function switchTo(account: Account, pin: string) {
    if (await pinOf(secrets, account.id).matches(pin)) return device.switchTo(account.id);
    return `Wrong PIN. ${counted(await choose(account), 'try', 'tries')} left.`;
  }

  if (others.length === 0) return null;
  return (
    <Section title="Switch to">
      <RowCard>
        {others.map((account) => (
          <Row
            key={account.id}
            title={account.display_name}
            leading={<Avatar name={account.display_name} />}
            onPress={() => choose(account)}
          />
        ))}
      </RowCard>
      {chosen && (
        <Dialog title={chosen.display_name} onClose={() => setChosen(undefined)}>
          {chosen.triesLeft > 0 ? (
            <PinForm submitLabel="Switch" onPin={(pin) => switchTo(chosen, pin)} />
          ) : (
            <>
              <Text>This needs your password, and a connection. Your unsent work is kept.</Text>
              <CredentialsForm username={chosen.username} />
            </>
          )}
        </Dialog>
      )}
    </Section>
  );
}
