import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { byName } from '@icm/domain/text/search';
import { useCallback, useMemo, useState } from 'react';
import { asField } from '../../forms/fields';
import { useLookup, useRecord, useRecordsWhere } from '../../store/hooks';
import type { InputProps } from '../../ui/inputs/labelled';
import { Picker } from '../../ui/inputs/picker';
import { Columns } from '../../ui/layout';
import { AssetPicker } from '../assets/asset-picker';

export function usePointsOf(assetId: string | null | undefined) {
  const unsorted = useRecordsWhere(points, 'asset_id', assetId ?? undefined);
  return useMemo(() => [...unsorted].sort(byName), [unsorted]);
}

/** Gives a function from a point's id to that point and its asset. */
export function usePointLookup() {
  const [pointOf, assetOf] = [useLookup(points), useLookup(assets)];
  return useCallback(
    (pointId: string | null | undefined) => {
      const point = pointOf(pointId);
      return { point, asset: assetOf(point?.asset_id) };
    },
    [pointOf, assetOf],
  );
}

/** Picks an asset, and then one of its points. */
export function PointPicker(props: InputProps<string | null>) {
  const [pickedAssetId, setAssetId] = useState<string | null>(null);
  const assetId = useRecord(points, props.value)?.asset_id ?? pickedAssetId;
  const options = usePointsOf(assetId).map(({ id, name, unit }) => ({
    value: id,
    label: name,
    hint: unit,
  }));
  const hint =
    assetId && options.length === 0
      ? 'This asset has no points yet. Add one on its page.'
      : props.hint;

  function pickAsset(id: string | null) {
    setAssetId(id);
    props.onChange(null);
  }

  return (
    <Columns minWidth={220} gap="lg">
      <AssetPicker label="Asset" value={assetId} onChange={pickAsset} />
      <Picker {...props} hint={hint} options={options} />
    </Columns>
  );
}

export const PointField = asField(PointPicker);
