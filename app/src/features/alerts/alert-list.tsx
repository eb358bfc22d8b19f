import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { getAlertHistory } from '@icm/domain/alerts/history';
import { counted } from '@icm/domain/text/count';
import { matcherFor } from '@icm/domain/text/search';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState } from 'react';
import { useParams } from '../../navigation/go';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { useStoreValue } from '../../store/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns, Inline } from '../../ui/layout';
import { useIsCramped, useIsWide } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { usePointLookup } from '../points/point-picker';
import { AcknowledgeDialog } from './acknowledge-dialog';
import { AlertTable } from './alert-table';
import { useAlertViews, viewNames, type AlertView } from './views';

const mostWithoutSearch = 8;
const viewOptions = optionsFrom(viewNames);

const emptyTitles: Record<AlertView, string> = {
  open: 'No open alerts.',
  active: 'No active alerts.',
  unseen: 'No alert cleared without being seen.',
  all: 'No recent alerts.',
};

function useSearch(listed: Alert[], search: string) {
  const lookUp = usePointLookup();
  return useMemo(() => {
    const matches = matcherFor(search);
    return listed.filter(({ point_id }) => {
      const { point, asset } = lookUp(point_id);
      return matches([asset?.name, asset?.tag, point?.name].join(' ').toLowerCase());
    });
  }, [listed, lookUp, search]);
}

function NoAlerts({
  view,
  onShow,
}: {
  view: AlertView;
  onShow: (view: AlertView | 'history') => void;
}) {
  const { active, unseen } = useAlertViews();
  const hint = useStoreValue(({ status }) => status.link === 'online')
    ? 'Alerts appear when a reading passes a limit or a sensor falls silent.'
    : 'This device is not connected, so there may be newer ones.';
  return (
    <EmptyState icon={Bell} title={emptyTitles[view]} hint={hint}>
      {active.length > 0 && (
        <Button label={`${active.length} still active`} onPress={() => onShow('active')} />
      )}
      {unseen.length > 0 && (
        <Button label={`${unseen.length} cleared, not seen`} onPress={() => onShow('unseen')} />
      )}
      {view === 'all' && (
        <Button label="Show the whole history" onPress={() => onShow('history')} />
      )}
    </EmptyState>
  );
}

/** Also has the old alerts that devices no longer keep. */
function History({ selectedId }: { selectedId?: string }) {
  const pages = useServerPages(getAlertHistory, {}, { follows: [alerts] });
  return (
    <ServerData query={pages}>
      {(items) => (
        <AlertTable
          items={items}
          selectedId={selectedId}
          onEndReached={pages.loadMore}
          empty={<EmptyState icon={Bell} title="This site has never had an alert." />}
        />
      )}
    </ServerData>
  );
}

export function AlertList({ selectedId }: { selectedId?: string }) {
  const { show } = useParams<'show'>();
  const [chosen, choose] = useState<AlertView | 'history'>(
    viewOptions.find(({ value }) => value === show)?.value ?? 'open',
  );
  const [search, setSearch] = useState('');
  const [isAcknowledging, setAcknowledging] = useState(false);
  const view = chosen === 'history' ? 'all' : chosen;
  const inView = useAlertViews()[view];
  const found = useSearch(inView, search);
  const unacknowledged = found.filter(({ acked_at }) => acked_at === null);
  const isCramped = useIsCramped();
  const hasSearch = useIsWide() || inView.length > mostWithoutSearch || search !== '';
  const views = <Segmented label="Show" options={viewOptions} value={view} onChange={choose} />;

  if (chosen === 'history') {
    return (
      <>
        {views}
        <Text variant="label" color="muted">
          Every alert, newest first
        </Text>
        <History selectedId={selectedId} />
      </>
    );
  }
  return (
    <>
      <Columns minWidth={340}>
        {views}
        {hasSearch && (
          <SearchBox label="Search assets and points" value={search} onChange={setSearch} />
        )}
      </Columns>
      {unacknowledged.length > 1 && (
        <Inline
          wrap
          justify="space-between"
          style={{ marginVertical: -space.sm, paddingLeft: space.xs }}
        >
          <Text variant="label" color="muted">
            {counted(found.length, 'alert')}
          </Text>
          <Button
            kind="quiet"
            label="Acknowledge several"
            icon={isCramped ? undefined : CheckCheck}
            onPress={() => setAcknowledging(true)}
          />
        </Inline>
      )}
      <AlertTable
        items={found}
        selectedId={selectedId}
        empty={
          inView.length > 0 ? (
            <EmptyState title="No alert matches." hint="Try part of an asset's name or tag." />
          ) : (
            <NoAlerts view={view} onShow={choose} />
          )
        }
        footer={
          view === 'all' ? (
            <Button kind="quiet" label="Show the whole history" onPress={() => choose('history')} />
          ) : undefined
        }
      />
      {isAcknowledging && (
        <AcknowledgeDialog listed={unacknowledged} onClose={() => setAcknowledging(false)} />
      )}
    </>
  );
}
