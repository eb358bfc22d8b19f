import type { Alert } from '@icm/domain/alerts/alert';
import { acknowledgeAlerts, mostAcknowledgedAtOnce } from '@icm/domain/alerts/commands';
import { chunksOf } from '@icm/domain/lists/chunks';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { CheckBox } from '../../ui/inputs/check-box';
import { Inline, Stack } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { space } from '../../ui/tokens';
import { useAlertRow } from './alert-row';

export function AcknowledgeDialog({ listed, onClose }: { listed: Alert[]; onClose: () => void }) {
  const [{ commands }, rowOf] = [useSession(), useAlertRow()];
  // The list holds still, so that nothing is acknowledged that arrived or worsened after a glance.
  const [seen] = useState(listed);
  const [chosen, setChosen] = useState<ReadonlySet<Alert>>(new Set());

  function tick(alert: Alert, isOn: boolean) {
    setChosen(new Set(seen.filter((other) => (other === alert ? isOn : chosen.has(other)))));
  }

  async function acknowledge() {
    for (const some of chunksOf(chosen, mostAcknowledgedAtOnce)) {
      const alerts = some.map(({ id, revision }) => ({ id, revision }));
      await commands.queue(
        acknowledgeAlerts,
        { alerts },
        `Acknowledge ${counted(some.length, 'alert')}`,
      );
    }
    onClose();
  }

  function renderAlert({ item }: { item: Alert }) {
    const { title, subtitle, leading } = rowOf(item);
    const hint = [subtitle].flat().filter(Boolean).join(' · ');
    return (
      <Inline style={{ paddingVertical: space.xs }}>
        <Stack grow>
          <CheckBox
            label={title}
            hint={hint}
            value={chosen.has(item)}
            onChange={(isOn) => tick(item, isOn)}
          />
        </Stack>
        {leading}
      </Inline>
    );
  }

  const label = chosen.size > 0 ? `Acknowledge ${counted(chosen.size, 'alert')}` : 'Acknowledge';
  return (
    <Dialog
      title="Acknowledge several"
      scroll={false}
      onClose={onClose}
      footer={
        <Button kind="primary" label={label} disabled={chosen.size === 0} onPress={acknowledge} />
      }
    >
      <CheckBox
        label={`Select all ${seen.length}`}
        value={chosen.size === seen.length}
        onChange={(isOn) => setChosen(new Set(isOn ? seen : []))}
      />
      <LongList data={seen} renderItem={renderAlert} />
    </Dialog>
  );
}
