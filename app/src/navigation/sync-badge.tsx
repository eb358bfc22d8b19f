import { hour } from '@icm/domain/time/durations';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import { useNow, useSiteTime } from '../session/hooks';
import { useStoreValue } from '../store/hooks';
import { selectRefused, selectUnsentCount } from '../store/outbox-items';
import { Badge, type BadgeProps } from '../ui/badge';
import { useIsCramped } from '../ui/room';
import { radius, space, touch } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { addresses } from './addresses';
import { useGo } from './go';

interface SyncState extends BadgeProps {
  /** What stands beside the icon where the label would squeeze the screen's title. */
  brief?: string;
}

export const useHasSyncTrouble = () =>
  useStoreValue(
    (state) =>
      ['offline', 'outdated'].includes(state.status.link) || selectRefused(state).length > 0,
  );

/** The connection comes first and never gives way: a dead one must not look like a quiet plant. */
function useSyncBadges(): SyncState[] {
  const link = useStoreValue(({ status }) => status.link);
  const lastContact = useStoreValue(({ status }) => link === 'offline' && status.lastContact);
  const unsent = useStoreValue(selectUnsentCount);
  const refused = useStoreValue(selectRefused).length;
  const [now, siteTime] = [useNow(), useSiteTime()];

  const badges: SyncState[] = [];
  if (link === 'offline') {
    const since =
      lastContact && siteTime(lastContact, now - lastContact < 12 * hour ? 'time' : 'dayAndMonth');
    badges.push({
      label: since ? `Offline since ${since}` : 'Offline',
      icon: CloudOff,
      tone: 'warning',
    });
  }
  if (link === 'outdated')
    badges.push({ label: 'Update the app', icon: CircleAlert, tone: 'alarm' });
  if (refused > 0)
    badges.push({ label: `Not accepted · ${refused}`, icon: CircleAlert, tone: 'alarm' });
  if (unsent > 0)
    badges.push({ label: `Pending sync · ${unsent}`, brief: String(unsent), icon: RefreshCw });
  if (badges.length > 0) return badges;
  return [
    link === 'online' ? { label: 'Synced', icon: Check } : { label: 'Connecting', icon: RefreshCw },
  ];
}

const row = {
  minHeight: touch.normal,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignContent: 'center',
  gap: space.xs,
  borderRadius: radius.md,
  flexShrink: 1,
} as const;

export const SyncBadge = memo(function SyncBadge({ isOwnLine }: { isOwnLine?: boolean }) {
  const badges = useSyncBadges();
  const go = useGo();
  const isBrief = useIsCramped() && !isOwnLine;
  return (
    <Touchable
      aria-label={`Sync: ${badges.map(({ label }) => label).join(', ')}`}
      onPress={() => go.to(addresses.sync)}
      style={[row, isOwnLine && { marginTop: -space.xs, marginBottom: -space.sm }]}
    >
      {badges.map(({ label, brief = '', ...look }) => (
        <Badge key={label} label={isBrief ? brief : label} {...look} />
      ))}
    </Touchable>
  );
});
