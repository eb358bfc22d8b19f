import { oneOf } from '@icm/domain/api/collection';
import { handovers, type Handover } from '@icm/domain/handover/handover';
import { mayAccept, stillCurrent } from '@icm/domain/handover/rules';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote, useIsPending } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useSession } from '../../session/context';
import { useMe, useNow, useSiteTime } from '../../session/hooks';
import { ServerData, useServerData } from '../../session/server-data';
import { useStoreValue } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { useAlertRow } from '../alerts/alert-row';
import { useAlertViews } from '../alerts/views';
import { useWording } from '../review/use-wording';
import { FirstRows } from '../rounds/first-rows';
import { accept, selectHandovers, selectIsOnlyCopied } from './passing';
import { SummarySections } from './summary-sections';

function NoteCard({ handover }: { handover: Handover }) {
  const { since, created_at, note, acceptances } = handover;
  const [{ nameOf }, siteTime] = [useWording(), useSiteTime()];
  return (
    <Card>
      <Hint>{`${siteTime(since)} to ${siteTime(created_at)}`}</Hint>
      <Text selectable color={note ? 'ink' : 'muted'}>
        {note ?? 'No note was left.'}
      </Text>
      <Divider />
      {acceptances.map(({ user_id, at }) => (
        <Inline key={user_id}>
          <Icon shape={Check} size={16} />
          <Hint>{`Accepted by ${nameOf(user_id)}, ${siteTime(at)}`}</Hint>
        </Inline>
      ))}
      {acceptances.length === 0 && (
        <Inline>
          <Icon shape={Clock} size={16} />
          <Hint>Not accepted yet</Hint>
        </Inline>
      )}
    </Card>
  );
}

/** Says who else can see a handover that the server may not have, and what it may lack. */
function ConnectionNotes({ handover }: { handover: Handover }) {
  const { id, author_id, offline_since } = handover;
  const [siteTime, isPending, me] = [useSiteTime(), useIsPending(id), useMe()];
  const isCopy = useStoreValue((state) => selectIsOnlyCopied(state, id));
  const sentences = [
    isPending &&
      author_id === me.id &&
      'Not sent yet. People signed in on this device can read and accept it now. Tell anyone else in person.',
    isCopy &&
      (mayAccept(handover, me.id)
        ? 'Left for you on this device. Some rows may not open until you sync.'
        : 'Your acceptance is saved, and is sent when the signal returns.'),
    offline_since &&
      `Written offline: alerts and others' work after ${siteTime(offline_since)} are missing.`,
  ].filter(Boolean);
  return (
    <>
      <PendingNote recordId={id} />
      {sentences.length > 0 && <Banner message={sentences.join(' ')} />}
    </>
  );
}

/** Whoever takes over must not mistake the handover for the plant's present state. */
function AlertsSince({ handover }: { handover: Handover }) {
  const [go, rowOf, { active, unseen }] = [useGo(), useAlertRow(), useAlertViews()];
  const told = new Map(handover.summary.alerts.items.map(({ id, revision }) => [id, revision]));
  const news = [...active, ...unseen].filter(
    ({ id, revision, revised_at }) =>
      revision > (told.get(id) ?? 0) && revised_at >= handover.since,
  );
  return (
    <FirstRows title={`Alerts not in this handover · ${news.length}`} items={news}>
      {(alert) => (
        <Row key={alert.id} {...rowOf(alert)} onPress={() => go.to(addresses.alert(alert.id))} />
      )}
    </FirstRows>
  );
}

function HandoverPage({ handover }: { handover: Handover }) {
  const [session, { nameOf }] = [useSession(), useWording()];
  const isCurrent = stillCurrent(useStoreValue(selectHandovers), useNow()).includes(handover);
  const { author_id, created_at, summary } = handover;
  const isTaken = handover.acceptances.length > 0;
  const canAccept = isCurrent && mayAccept(handover, session.account.id);
  return (
    <Detail
      eyebrow="Handover from"
      title={nameOf(author_id)}
      actions={
        canAccept && (
          <Button
            kind={isTaken ? 'secondary' : 'primary'}
            label={isTaken ? 'Accept as well' : 'Accept handover'}
            onPress={() => accept(session, handover)}
          />
        )
      }
    >
      <ConnectionNotes handover={handover} />
      <NoteCard handover={handover} />
      {canAccept && <AlertsSince handover={handover} />}
      <SummarySections summary={summary} at={Date.parse(created_at)} />
    </Detail>
  );
}

const getHandover = oneOf(handovers);

export function HandoverDetail({ id }: { id: string }) {
  const kept = useStoreValue(selectHandovers).find((handover) => handover.id === id);
  const query = useServerData(getHandover, { id }, { enabled: !kept });
  const handover = kept ?? query.data;
  if (handover) return <HandoverPage handover={handover} />;
  return (
    <Detail title="Handover">
      <ServerData query={query}>{() => null}</ServerData>
    </Detail>
  );
}
