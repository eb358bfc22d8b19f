import { assets } from '@icm/domain/assets/asset';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useSiteTime } from '../../session/hooks';
import { useRecord, useStoreValue } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { useRoom, useTextScale } from '../../ui/room';
import { Heading } from '../../ui/text';
import { widths } from '../../ui/tokens';
import { useAssetTree } from '../assets/asset-tree';
import { statSlot } from '../home/slots';
import { useCheckedAt } from '../sensors/health';
import { ConcernList } from './concern-list';
import { addressOfConcern, ConcernTrend } from './concern-trend';
import { PlaceTiles } from './place-tiles';
import { usePlantCondition } from './plant-condition';

/** The narrowest window in which the table and a trend fit side by side. */
const sideBySideFrom = 1260;

function OutOfDate() {
  const [checkedAt, siteTime] = [useCheckedAt(), useSiteTime()];
  const isCutOff = useStoreValue(({ status }) => !['online', 'connecting'].includes(status.link));
  if (!isCutOff || checkedAt === undefined) return null;
  return (
    <Banner tone="warning" message={`Not live. This is the plant as of ${siteTime(checkedAt)}.`} />
  );
}

export function PlantOverview({ today }: { today?: ReactNode }) {
  const [go, tree, plant] = [useGo(), useAssetTree(), usePlantCondition()];
  const [room, scale] = [useRoom(), useTextScale()];
  const [placeId, setPlaceId] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();
  const place = useRecord(assets, placeId);
  const concerns = useMemo(
    () =>
      plant.concerns.filter(
        ({ asset }) => !place || asset === place || tree.ancestorsOf(asset).includes(place),
      ),
    [plant, place, tree],
  );
  const selected =
    room >= sideBySideFrom
      ? (concerns.find(({ id }) => id === selectedId) ?? concerns[0])
      : undefined;
  // Held from now on, or a new alarm could take its place under a press on Acknowledge.
  if (selected?.alert && selected.id !== selectedId) setSelectedId(selected.id);

  return (
    <>
      <OutOfDate />
      <Inline wrap gap="md" align="stretch">
        <statSlot.Fills style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale }} />
      </Inline>
      {place && (
        <Inline wrap>
          <Button label="Whole plant" icon={ChevronLeft} onPress={() => setPlaceId(undefined)} />
          <Heading>{[tree.placeOf(place), place.name].filter(Boolean).join(' › ')}</Heading>
        </Inline>
      )}
      <PlaceTiles place={place} onEnter={setPlaceId} />
      <Inline gap="md" align="flex-start">
        <Stack grow gap="lg" style={selected && { minWidth: 530 }}>
          <ConcernList
            concerns={concerns}
            isTable={room >= widths.wideFrom}
            selectedId={selected?.id}
            onPress={(concern) =>
              selected ? setSelectedId(concern.id) : go.to(addressOfConcern(concern))
            }
          />
          {today}
        </Stack>
        {selected && (
          <Stack grow>
            <ConcernTrend key={selected.id} concern={selected} />
          </Stack>
        )}
      </Inline>
    </>
  );
}

export const OverviewScreen = () => (
  <Screen>
    <PlantOverview />
  </Screen>
);
