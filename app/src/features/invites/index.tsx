import { createInvite } from '@icm/domain/invites/commands';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { AppFeature } from '../../feature';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { Button } from '../../ui/button';
import { SetupStep } from '../home/setup-checklist';
import { setupSlot } from '../home/slots';
import { useActiveUsers } from '../users/people';
import { peopleActionSlot } from '../users/slots';
import { InvitesScreen } from './invites-screen';

const path = '/settings/people/invites';

function InviteButton() {
  const go = useGo();
  return (
    <Button kind="primary" label="Invite people" icon={UserPlus} onPress={() => go.to(path)} />
  );
}

function InviteStep() {
  const isDone = useActiveUsers().length > 1;
  if (!useCan(createInvite)) return null;
  return (
    <SetupStep
      isOptional
      title="Invite your crew"
      hint="Each person joins with a code."
      address={path}
      isDone={isDone}
    />
  );
}

export const invitesFeature: AppFeature = {
  screens: [
    {
      path,
      title: 'Invite people',
      section: 'settings',
      access: createInvite.access,
      component: InvitesScreen,
    },
  ],
  fills: [peopleActionSlot.fill(InviteButton), setupSlot.fill(InviteStep, 90)],
};
