import type { Alert } from '@icm/domain/alerts/alert';
import { acknowledgeAlert } from '@icm/domain/alerts/commands';
import { assets } from '@icm/domain/assets/asset';
import { useSession } from '../../session/context';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { alertActionSlot } from './slots';

export function AlertActions({ alert }: { alert: Alert }) {
  const [{ commands }, isWide] = [useSession(), useIsWide()];
  const label = `${acknowledgeAlert.summary}: ${useRecord(assets, alert.asset_id)?.name ?? ''}`;
  const { id, revision } = alert;
  return (
    <Inline wrap style={{ flexShrink: 1 }}>
      <alertActionSlot.Fills alert={alert} style={{ flexGrow: isWide ? 0 : 1 }} />
      {alert.acked_at === null && (
        <Button
          kind="primary"
          label="Acknowledge"
          onPress={() => commands.queue(acknowledgeAlert, { id, revision }, label)}
          style={!isWide && { width: '100%' }}
        />
      )}
    </Inline>
  );
}
