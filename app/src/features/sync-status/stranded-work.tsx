import { findLostCommands } from '@icm/domain/sync/lost-commands';
import { useQuery } from '@tanstack/react-query';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useDevice, useSession } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import type { Absentee } from '../../session/roster';
import { useStoreValue } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';

function Stranded({ id, name, hasUnsent }: Absentee) {
  const [device, confirm, go] = [useDevice(), useConfirm(), useGo()];
  const what = hasUnsent ? 'that was never sent' : 'that the server lost in a restore from backup';

  async function dismiss() {
    const message = `The work stays on this device, and nobody sees it unless ${name} signs in here.`;
    if (await confirm({ title: 'Stop showing this?', message, confirmLabel: 'Dismiss' }))
      await device.forgetAbsentee(id);
  }

  return (
    <Banner
      tone="warning"
      message={`This device holds work by ${name} ${what}. It is sent when they sign in here.`}
    >
      <Button label="Let them sign in" onPress={() => go.to(addresses.account)} />
      <Button kind="quiet" label="Dismiss" onPress={dismiss} />
    </Banner>
  );
}

/** Only its author's token can send work, so whoever holds the device is told whom to fetch. */
export function StrandedWork() {
  const { api, account } = useSession();
  const colleagues = useDeviceState().absentees.filter(({ siteId }) => siteId === account.site_id);
  const commands = colleagues.flatMap(({ id, lastKey }) =>
    lastKey ? { user_id: id, key: lastKey } : [],
  );
  const epoch = useStoreValue(({ cache }) => cache.position?.epoch);
  const { data } = useQuery({
    queryKey: [findLostCommands.name, commands, epoch],
    queryFn: () => api.call(findLostCommands, { commands }),
    enabled: commands.length > 0,
  });
  return colleagues
    .filter(({ id, hasUnsent }) => hasUnsent || data?.lost.some(({ user_id }) => user_id === id))
    .map((absentee) => <Stranded key={absentee.id} {...absentee} />);
}
