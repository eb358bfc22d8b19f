import { changePassword, deleteAccount } from '@icm/domain/accounts/commands';
import { removedUserName } from '@icm/domain/users/user';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useDevice, useSession } from '../../session/context';
import { useSite } from '../../session/hooks';
import { selectUnsentCount } from '../../store/outbox-items';
import { Banner } from '../../ui/banner';
import { secret } from '../../ui/inputs/text-box';
import { Text } from '../../ui/text';
import { useActiveUsers } from '../users/people';
import { useDraftsInWords } from './use-drafts';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { api, platform } = useSession();
  const form = useCommandForm(
    changePassword,
    { current_password: '', new_password: '' },
    async (input) => {
      await api.call(changePassword, input);
      platform.toast({ title: 'Password changed' });
    },
  );
  return (
    <FormDialog form={form} title="Change password" onClose={onClose}>
      <TextField
        form={form}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
        {...secret}
      />
      <TextField
        form={form}
        name="new_password"
        label="New password"
        hint="Your other devices will be signed out."
        autoComplete="new-password"
        {...secret}
      />
    </FormDialog>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const [device, session, site] = [useDevice(), useSession(), useSite()];
  const isAlone = useActiveUsers().length === 1;
  const drafts = useDraftsInWords();
  const form = useCommandForm(deleteAccount, { password: '' }, async ({ password }) => {
    if (drafts && !isAlone)
      throw new Error(`You have begun ${drafts}. Finish or discard that work first.`);
    await session.link.onWake.tell();
    if (selectUnsentCount(session.store.getState()) > 0)
      throw new Error('You have work that is not sent yet. Let it sync first.');
    await session.api.call(deleteAccount, { password, delete_site: isAlone });
    await device.forget(session);
    await device.forgetAbsentee(session.account.id);
  });
  return (
    <FormDialog
      form={form}
      isDestructive
      title="Delete your account?"
      saveLabel={isAlone ? 'Delete account and site' : 'Delete account'}
      onClose={onClose}
    >
      {isAlone ? (
        <Banner
          tone="alarm"
          message={`Only you use ${site?.name}, so it is deleted too, with all its assets, readings and work. This cannot be undone.`}
        />
      ) : (
        <Text>
          Your name and sign-in are erased. Your readings and work stay with the site, under “
          {removedUserName}”.
        </Text>
      )}
      <TextField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        {...secret}
      />
    </FormDialog>
  );
}
