import { isWaivedWhileStopped, visibleFields } from '@icm/domain/forms/rules';
import type { Step } from '@icm/domain/round-run/draft';
import { isOwn } from '@icm/domain/round-run/entry';
import { counted } from '@icm/domain/text/count';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { space, touch } from '../../ui/tokens';

export function PassedOverNote({ step: { stop, entry } }: { step: Step }) {
  if (entry.skip_reason) return <Banner message={`Skipped: ${entry.skip_reason}`} />;
  if (!entry.not_running) return null;
  const hasReadings = stop.fields.some(
    (field) => isWaivedWhileStopped(field, entry) && isOwn(entry.answers[field.key]),
  );
  const kept = hasReadings ? ' What you had entered is still sent, unless you clear it.' : '';
  return <Banner message={`Not running, so it needs no running readings.${kept}`} />;
}

export function QuickNote({
  step: { stop, entry },
  onShowAll,
}: {
  step: Step;
  onShowAll: () => void;
}) {
  const hidden = visibleFields(stop.fields, entry).filter(({ key }) =>
    entry.tucked_away?.includes(key),
  );
  if (hidden.length === 0) return null;
  const prefilled = hidden.filter(({ key }) => entry.answers[key]?.carried_from);
  return (
    <Inline justify="space-between" style={{ paddingLeft: space.xs }}>
      <Hint>{`Quick: ${counted(hidden.length, 'field')} hidden, ${prefilled.length} prefilled`}</Hint>
      <Button
        kind="quiet"
        label="Show all"
        style={{ minHeight: touch.round }}
        onPress={onShowAll}
      />
    </Inline>
  );
}
