import type { Asset } from '@icm/domain/assets/asset';
import { assetConditions, type Rollup } from '@icm/domain/overview/condition';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { Badge, conditions, toneColors } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { useAssetTree } from '../assets/asset-tree';
import { usePlantCondition } from './plant-condition';

export const conditionLooks = {
  ...conditions,
  no_data: { label: 'No data', tone: 'neutral', icon: CircleSlash, filled: false },
} as const;

/** One shape for each abnormal condition inside a place, worst first. */
export function ConditionMarks({ rollup: { counts } }: { rollup: Rollup }) {
  const present = assetConditions.flatMap((condition) =>
    condition !== 'normal' && counts[condition]
      ? [{ ...conditionLooks[condition], count: counts[condition] }]
      : [],
  );
  if (present.length === 0) return null;
  const words = present.map(({ label, count }) => `${label}: ${count}`).join(', ');
  return (
    <Inline accessible role="img" aria-label={words} gap="xs">
      {present.map(({ label, icon, tone, filled }) => (
        <Icon key={label} shape={icon} color={toneColors(tone).color} filled={filled} size={15} />
      ))}
    </Inline>
  );
}

/** In the asset tree: a machine's condition in a word, and the shapes of what is inside a place. */
export function AssetConditionMark({ asset }: { asset: Asset }) {
  const [rollup, tree] = [usePlantCondition().rollups.get(asset.id), useAssetTree()];
  if (!rollup || rollup.condition === 'normal') return null;
  const isPlace = tree.childrenOf(asset.id).length > 0;
  return isPlace ? (
    <ConditionMarks rollup={rollup} />
  ) : (
    <Badge {...conditionLooks[rollup.condition]} />
  );
}
