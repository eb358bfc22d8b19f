import { roleNames } from '@icm/domain/api/access';
import { resetPassword, updateUser } from '@icm/domain/users/commands';
import type { User } from '@icm/domain/users/user';
import { useState } from 'react';
import { CheckField, ChoiceField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm, useEditForm } from '../../forms/use-command-form';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useStoreValue } from '../../store/hooks';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { DataList, type Column } from '../../ui/data-list';
import { verbatim } from '../../ui/inputs/text-box';
import { optionsFrom } from '../../ui/segmented';
import { selectPeople } from './people';
import { peopleActionSlot } from './slots';

interface DialogProps {
  user: User;
  onClose: () => void;
}

function ResetPasswordDialog({ user, onClose }: DialogProps) {
  const { api, platform } = useSession();
  const form = useCommandForm(resetPassword, { id: user.id, password: '' }, async (input) => {
    await api.call(resetPassword, input);
    platform.toast({ title: `${user.display_name} has a new password` });
  });
  return (
    <FormDialog form={form} title="Reset password" saveLabel="Set password" onClose={onClose}>
      <TextField
        form={form}
        name="password"
        label="New password"
        hint={`${user.display_name} is signed out everywhere. Their unsent work is kept.`}
        autoComplete="off"
        {...verbatim}
      />
    </FormDialog>
  );
}

function PersonDialog({ user, onClose }: DialogProps) {
  const form = useEditForm(updateUser, user, user.display_name);
  const [isResetting, setResetting] = useState(false);
  return (
    <FormDialog form={form} title={user.display_name} onClose={onClose}>
      <TextField form={form} name="display_name" label="Name" />
      <ChoiceField form={form} name="role" label="Role" options={optionsFrom(roleNames)} />
      <CheckField
        form={form}
        name="active"
        label="Active"
        hint="Turn this off for a leaver. They are signed out, and their records stay."
      />
      <Button label="Reset password" onPress={() => setResetting(true)} />
      {isResetting && <ResetPasswordDialog user={user} onClose={() => setResetting(false)} />}
    </FormDialog>
  );
}

const columns: Column<User>[] = [
  { title: 'Name', value: (user) => user.display_name },
  { title: 'User name', value: (user) => user.username },
  { title: 'Role', value: (user) => roleNames[user.role] },
  { title: 'Status', value: (user) => (user.active ? 'Active' : 'Deactivated') },
];

export function PeopleScreen() {
  const [edited, setEdited] = useState<User>();
  return (
    <Screen title="Settings" scroll={false} actions={<peopleActionSlot.Fills />}>
      <DataList
        items={useStoreValue(selectPeople)}
        columns={columns}
        row={(user) => ({
          title: user.display_name,
          subtitle: [user.username, roleNames[user.role], !user.active && 'Deactivated'],
          leading: <Avatar name={user.display_name} />,
        })}
        onPress={setEdited}
        empty={null}
      />
      {edited && <PersonDialog user={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
