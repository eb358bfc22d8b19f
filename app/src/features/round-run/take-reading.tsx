import { formFieldSchema } from '@icm/domain/forms/field';
import { breachOf, limitsSchema } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import { hasOwnAnswers } from '@icm/domain/round-run/entry';
import { takeReading } from '@icm/domain/submissions/take-reading';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useGo, useParams } from '../../navigation/go';
import { discardQuestion } from '../../navigation/leave-guard';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useUnits } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { idsMentionedBy, selectQueued } from '../../store/outbox-items';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { useAction } from '../../ui/use-action';
import { FieldInputs } from '../forms/field-input/field-input';
import { findingLooks } from '../forms/field-input/finding-note';
import { Keypad } from '../forms/field-input/keypad';
import { useEntryValue } from '../forms/field-input/live-entry';
import { RevealingScroll } from '../forms/field-input/revealing-scroll';
import { useFilling } from '../forms/field-input/use-filling';
import { PointPicker, usePointLookup } from '../points/point-picker';
import { takeReadingAddress } from '../rounds/rounds-screen';
import { removeReadingDraft, useReadingDraft } from './reading-drafts';
import { WithKeypad } from './with-keypad';

export const readingAddress = (pointId: string) => `${takeReadingAddress}?point=${pointId}`;

const key = 'reading';

const fieldFor = (point: Point) => ({
  ...formFieldSchema.parse({ key, label: point.name, kind: 'number', required: true }),
  point,
});

interface SavedReading {
  id: string;
  label: string;
  isAlarm: boolean;
}

function SavedNote({ id, label, isAlarm }: SavedReading) {
  const isUnsent = useStoreValue((state) =>
    selectQueued(state).some((item) => idsMentionedBy(item).includes(id)),
  );
  if (!isAlarm || !isUnsent) return <Banner message={`Saved ${label}.`} />;
  return <Banner tone="alarm" message={`Saved ${label}. ${findingLooks.alarm.advice}`} />;
}

/** One reading outside any round, by the same rules as on one. */
export function TakeReadingScreen() {
  const [session, unitOf, confirm] = [useSession(), useUnits(), useConfirm()];
  const [pointId, setPointId] = useState(useParams<'point'>().point ?? null);
  const { point, asset } = usePointLookup()(pointId);
  const fields = useMemo(() => (point ? [fieldFor(point)] : []), [point]);
  const entry = useReadingDraft(pointId ?? '');
  const isBegun = useEntryValue(entry, hasOwnAnswers);
  const [saved, setSaved] = useState<SavedReading>();

  async function save() {
    const { value, comment, entered_at } = entry.get().answers[key] ?? {};
    if (!point || typeof value !== 'number') return;
    const label = `${asset?.name}, ${point.name}: ${unitOf(point.unit).format(value)}`;
    const seen = { point_id: point.id, limits: limitsSchema.parse(point) };
    const id = session.platform.randomId();
    const reading = { id, value, comment, entered_at, ...seen };
    await removeReadingDraft(session, point.id, (changes) =>
      session.commands.queue(takeReading, reading, label, changes),
    );
    setSaved({ id, label, isAlarm: breachOf(value, point)?.severity === 'alarm' });
  }

  const discard = async () =>
    (await confirm(discardQuestion)) && removeReadingDraft(session, pointId ?? '');
  const onDone = useAction(save).run;
  const filling = useFilling({ id: pointId ?? '', fields, entry, onDone });
  return (
    <Screen scroll={false}>
      <WithKeypad keypad={point && <Keypad filling={filling} nextLabel="Save" />}>
        <RevealingScroll pageId={saved?.id}>
          <PointPicker label="Point" value={pointId} onChange={setPointId} />
          {saved && <SavedNote {...saved} />}
          <FieldInputs filling={filling} />
          {isBegun && <Button kind="quiet" label="Discard reading" onPress={discard} />}
        </RevealingScroll>
      </WithKeypad>
    </Screen>
  );
}

export function TakeReadingButton({ point, style }: { point: Point; style: ViewStyle }) {
  const go = useGo();
  return (
    <Button
      label="Take a reading"
      aria-label={`Take a reading of ${point.name}`}
      icon={Gauge}
      style={style}
      onPress={() => go.to(readingAddress(point.id))}
    />
  );
}
