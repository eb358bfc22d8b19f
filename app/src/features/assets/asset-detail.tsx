import { criticalityNames, type Asset } from '@icm/domain/assets/asset';
import { updateAsset } from '@icm/domain/assets/commands';
import { formatNumber } from '@icm/domain/numbers/format-number';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useCan, useSiteTime } from '../../session/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Row } from '../../ui/row';
import { useAssetTree } from './asset-tree';
import { assetDetailSlot, assetRowSlot } from './slots';

const mostChildrenListed = 20;

function Children({ asset }: { asset: Asset }) {
  const go = useGo();
  const children = useAssetTree().childrenOf(asset.id);
  const unlisted = children.length - mostChildrenListed;
  if (children.length === 0) return null;
  return (
    <Section title={`Inside · ${children.length}`}>
      <RowCard>
        {children.slice(0, mostChildrenListed).map((child) => (
          <Row
            key={child.id}
            title={child.name}
            subtitle={[child.tag, child.type]}
            trailing={<assetRowSlot.Fills asset={child} />}
            onPress={() => go.to(addresses.asset(child.id))}
          />
        ))}
        {unlisted > 0 && <Row title={`${unlisted} more are in the asset tree.`} />}
      </RowCard>
    </Section>
  );
}

export function AssetDetail({ asset }: { asset: Asset }) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  const { id, criticality, run_hours, deleted_at } = asset;
  const actions = useCan(updateAsset) && !deleted_at && (
    <>
      <Button
        label="Add inside"
        icon={Plus}
        onPress={() => go.to(`${addresses.newAsset}?parent=${id}`)}
      />
      <Button
        label="Edit asset"
        icon={Pencil}
        onPress={() => go.to(`${addresses.asset(id)}/edit`)}
      />
    </>
  );

  return (
    <Detail title={asset.name} eyebrow={useAssetTree().placeOf(asset)} actions={actions}>
      {deleted_at !== null && (
        <Banner
          message={`This asset was deleted on ${siteTime(deleted_at, 'date')}. Its history is kept.`}
        />
      )}
      <PendingNote recordId={id} />
      <Card>
        <Facts
          facts={[
            ['Tag', asset.tag],
            ['Type', asset.type],
            [
              'Criticality',
              criticality !== null && `${criticality} · ${criticalityNames[criticality - 1]}`,
            ],
            ['Run hours', run_hours !== null && `${formatNumber(run_hours)} h`],
            ...Object.entries(asset.attributes),
          ]}
        />
      </Card>
      <Children asset={asset} />
      <assetDetailSlot.Fills asset={asset} />
    </Detail>
  );
}
