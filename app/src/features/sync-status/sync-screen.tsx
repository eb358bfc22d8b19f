import { counted } from '@icm/domain/text/count';
import { minute } from '@icm/domain/time/durations';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useNow, useSiteTime } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import {
  heldShelf,
  selectQueued,
  selectRefused,
  selectUnsentCount,
} from '../../store/outbox-items';
import type { Status } from '../../store/store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { RefusedItem } from './refused-item';
import { StrandedWork } from './stranded-work';

const explanations: Record<Status['link'], string> = {
  connecting: 'Connecting to the server.',
  online: 'Connected to the server.',
  offline:
    'The server cannot be reached, so new alerts will not show. Your work is saved on this device and is sent when the connection returns.',
  outdated:
    'This version of the app does not match the server. Update or reload the app. Your unsent work is kept.',
  signed_out: 'Sign in again to send your work.',
};

const triesBeforeSettingAside = 3;

export function SyncScreen() {
  const { link, api, sync } = useSession();
  const siteTime = useSiteTime();
  const status = useStoreValue((state) => state.status);
  const [queued, refused] = [useStoreValue(selectQueued), useStoreValue(selectRefused)];
  const [held, unsent] = [useStoreValue(heldShelf.select), useStoreValue(selectUnsentCount)];
  const isInContact = useNow() - (status.lastContact ?? 0) < 2 * minute;
  const stuck = isInContact && queued.find(({ tries }) => tries >= triesBeforeSettingAside);

  return (
    <Screen narrow actions={<Button label="Sync now" onPress={() => link.onWake.tell()} />}>
      <Card>
        <Text>{explanations[status.link]}</Text>
        <Facts
          facts={[
            ['Last contact', status.lastContact === null ? 'Never' : siteTime(status.lastContact)],
            ['Server', api.server],
          ]}
        />
      </Card>
      <StrandedWork />
      {refused.length > 0 && (
        <Section title="Not accepted">
          {refused.map((item) => (
            <RefusedItem key={item.key} item={item} />
          ))}
        </Section>
      )}
      <Section title="Waiting to be sent">
        {stuck && (
          <Banner
            tone="warning"
            message={`"${stuck.label}" keeps failing, and later work waits behind it.`}
          >
            <Button
              label="Set aside"
              onPress={() => sync.outbox.setAside(stuck.key).then(() => sync.syncNow())}
            />
          </Banner>
        )}
        <RowCard>
          {queued.map(({ key, label, actedAt, tries }) => (
            <Row
              key={key}
              title={label}
              subtitle={[siteTime(actedAt), tries > 0 && counted(tries, 'try', 'tries')]}
            />
          ))}
          {Object.entries(held).map(([id, actedAt]) => (
            <Row
              key={id}
              title="Accept handover"
              subtitle={[siteTime(actedAt), 'waits for the handover to be sent']}
            />
          ))}
          {status.unsentFiles > 0 && <Row title={counted(status.unsentFiles, 'photo')} />}
          {unsent === 0 && <Row title="Nothing is waiting." />}
        </RowCard>
      </Section>
    </Screen>
  );
}
