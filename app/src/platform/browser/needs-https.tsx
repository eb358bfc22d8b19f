import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { EmptyState } from '../../ui/empty-state';
import { PlainPage } from '../../ui/plain-page';

export function NeedsHttps() {
  return (
    <PlainPage>
      <EmptyState
        icon={ShieldAlert}
        title="This app needs HTTPS."
        hint="Over plain HTTP a browser allows neither the camera nor working offline. Open the https:// address, or ask whoever hosts the server to set one up."
      />
    </PlainPage>
  );
}
