import { roleNames, type Role } from '@icm/domain/api/access';
import { createInvite, revokeInvite } from '@icm/domain/invites/commands';
import { invites, isUsable, type Invite } from '@icm/domain/invites/invite';
import { useState } from 'react';
import { Copyable } from '../../forms/copyable';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useNow, useSiteTime } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { ChoiceBox } from '../../ui/inputs/picker';
import { Stack } from '../../ui/layout';
import { QrCode } from '../../ui/qr-code';
import { Row } from '../../ui/row';
import { optionsFrom } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { inviteLink } from './invite-link';

const roleHints: Record<Role, string> = {
  operator: 'Walks rounds, acknowledges alerts and does work.',
  planner: 'Also builds assets, forms, routes and schedules, and plans work.',
  admin: 'Also manages people, sensors and limits.',
};

function InviteDialog({
  invite: { id, code, role },
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}) {
  const { api, sync } = useSession();
  const link = inviteLink({ server: api.server, code });
  // Not queued: an administrator has to know that the code has stopped working.
  const revoke = () =>
    api
      .call(revokeInvite, { id })
      .then(() => sync.pull())
      .then(onClose);
  return (
    <Dialog title={`${roleNames[role]} invite`} onClose={onClose}>
      <Stack align="center">
        <QrCode label="The invite as a QR code" text={link} />
        <Text selectable variant="figure" testID="invite-code">
          {code}
        </Text>
        <Text color="muted" align="center">
          One person can scan this, open the link, or make an account and enter the code.
        </Text>
      </Stack>
      <Copyable label="Invite link" text={link} />
      <Button kind="danger" label="Revoke invite" onPress={revoke} />
    </Dialog>
  );
}

export function InvitesScreen() {
  const { api } = useSession();
  const [now, siteTime] = [useNow(), useSiteTime()];
  const [role, setRole] = useState<Role>('operator');
  const [shown, setShown] = useState<Invite>();
  const unused = useRecords(invites)
    .filter((invite) => isUsable(invite, now))
    .sort((a, b) => b.created_at.localeCompare(a.created_at));

  return (
    <Screen narrow>
      <Card>
        <ChoiceBox
          label="Role"
          hint={roleHints[role]}
          options={optionsFrom(roleNames)}
          value={role}
          onChange={setRole}
        />
        <Button
          kind="primary"
          label="Create invite"
          onPress={() => api.call(createInvite, { role }).then(setShown)}
        />
      </Card>
      {unused.length > 0 && (
        <Section title="Not used yet">
          <RowCard>
            {unused.map((invite) => (
              <Row
                key={invite.id}
                title={invite.code}
                subtitle={[roleNames[invite.role], `until ${siteTime(invite.expires_at)}`]}
                onPress={() => setShown(invite)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {shown && <InviteDialog invite={shown} onClose={() => setShown(undefined)} />}
    </Screen>
  );
}
