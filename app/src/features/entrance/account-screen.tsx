import { roleNames } from '@icm/domain/api/access';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { Screen } from '../../navigation/screen';
import { useDevice, useSession } from '../../session/context';
import { useMe } from '../../session/hooks';
import { selectRefused, selectUnsentCount } from '../../store/outbox-items';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/row';
import { ChangePasswordDialog, DeleteAccountDialog } from './account-dialogs';
import { SharedDevice } from './shared-device';
import { OthersOnDevice } from './switch-person';
import { useDraftsInWords } from './use-drafts';

function useSignOut() {
  const [device, session, confirm] = [useDevice(), useSession(), useConfirm()];
  const drafts = useDraftsInWords();
  return async () => {
    await session.link.onWake.tell();
    const state = session.store.getState();
    const [unsent, refused] = [selectUnsentCount(state), selectRefused(state).length];
    const message = [
      drafts !== '' &&
        `You have begun ${drafts}. Nobody sees that work until you sign in on this device again and finish it.`,
      unsent > 0 &&
        `${counted(unsent, 'item')} could not be sent yet. Unsent work stays on this device and goes out under your name when the connection returns.`,
      refused > 0 &&
        `The server did not accept ${counted(refused, 'item')}. You will find that work here when you next sign in.`,
    ].filter((sentence) => sentence !== false);
    if (
      message.length === 0 ||
      (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))
    ) {
      await device.signOut(session);
    }
  };
}

export function AccountScreen() {
  const me = useMe();
  const signOut = useSignOut();
  const [dialog, setDialog] = useState<'password' | 'delete'>();
  const close = () => setDialog(undefined);
  return (
    <Screen narrow title="Settings">
      <RowCard>
        <Row
          title={me.display_name}
          subtitle={[me.username, roleNames[me.role]]}
          leading={<Avatar name={me.display_name} />}
        />
        <Row title="Change password" onPress={() => setDialog('password')} />
        <Row title="Delete account" onPress={() => setDialog('delete')} />
      </RowCard>
      <OthersOnDevice />
      <SharedDevice />
      <Button label="Sign out" onPress={signOut} />
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  );
}
