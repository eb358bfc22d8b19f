import { alerts } from '@icm/domain/alerts/alert';
import { oneOf } from '@icm/domain/api/collection';
import { useParams } from '../../navigation/go';
import { Detail, SplitScreen } from '../../navigation/split-screen';
import { ServerData, useServerData } from '../../session/server-data';
import { PermissionBanner } from '../notifications/permission-banner';
import { AlertDetail } from './alert-detail';
import { AlertList } from './alert-list';
import { useAlertViews } from './views';

const getAlert = oneOf(alerts);

/** An old alert is no longer on the device, and a notification can outrun a new one. */
function SelectedAlert({ id }: { id: string }) {
  const onDevice = useAlertViews().all.find((alert) => alert.id === id);
  const query = useServerData(getAlert, { id }, { enabled: !onDevice });
  const alert = onDevice ?? query.data;
  if (alert) return <AlertDetail alert={alert} />;
  return (
    <Detail title="Alert">
      <ServerData query={query}>{() => null}</ServerData>
    </Detail>
  );
}

export function AlertsScreen() {
  const { id } = useParams();
  return (
    <SplitScreen
      list={
        <>
          <PermissionBanner />
          <AlertList selectedId={id} />
        </>
      }
      detail={id && <SelectedAlert key={id} id={id} />}
    />
  );
}
