import type { StopField } from '@icm/domain/forms/resolve';
import { isWaivedWhileStopped, visibleFields } from '@icm/domain/forms/rules';
import { isOwn, type DraftEntry } from '@icm/domain/round-run/entry';
import { counted } from '@icm/domain/text/count';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { space, touch } from '../../ui/tokens';
import { useEntryValue, type LiveEntry } from '../forms/field-input/live-entry';

interface Props {
  fields: StopField[];
  entry: LiveEntry;
}

function describePassingOver(fields: StopField[], entry: DraftEntry) {
  if (entry.skip_reason) return `Skipped: ${entry.skip_reason}`;
  if (!entry.not_running) return null;
  const hasReadings = fields.some(
    (field) => isWaivedWhileStopped(field, entry) && isOwn(entry.answers[field.key]),
  );
  return hasReadings
    ? 'Not running. What you had entered is still sent, unless you clear it.'
    : 'Not running, so it needs no running readings.';
}

export function PassedOverNote({ fields, entry }: Props) {
  const message = useEntryValue(entry, (current) => describePassingOver(fields, current));
  return (
    message !== null && (
      <View style={{ marginBottom: space.sm }}>
        <Banner message={message} />
      </View>
    )
  );
}

function describeTuckedAway(fields: StopField[], entry: DraftEntry) {
  const hidden = visibleFields(fields, entry).filter(({ key }) => entry.tucked_away?.includes(key));
  if (hidden.length === 0) return null;
  const prefilled = hidden.filter(({ key }) => entry.answers[key]?.carried_from);
  return `Quick: ${counted(hidden.length, 'field')} hidden, ${prefilled.length} prefilled`;
}

export function QuickNote({ fields, entry }: Props) {
  const words = useEntryValue(entry, (current) => describeTuckedAway(fields, current));
  if (words === null) return null;
  return (
    <Inline wrap justify="space-between" style={{ paddingLeft: space.xs }}>
      <Hint>{words}</Hint>
      <Button
        kind="quiet"
        label="Show all"
        style={{ minHeight: touch.round }}
        onPress={() => entry.change((before) => ({ ...before, tucked_away: [] }))}
      />
    </Inline>
  );
}
