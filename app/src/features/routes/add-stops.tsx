import { formTemplates } from '@icm/domain/forms/form-template';
import type { NewStop } from '@icm/domain/routes/commands';
import { counted } from '@icm/domain/text/count';
import Ban from 'lucide-react-native/icons/ban';
import { useMemo, useState } from 'react';
import { usePlatform } from '../../session/context';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { CheckBox } from '../../ui/inputs/check-box';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';
import { useAssetTree } from '../assets/asset-tree';
import { FormPicker } from '../forms/form-picker';
import { useMissingPoint } from './missing-points';

/** The assets that a search finds, with those that lack one of the form's points last. */
function useCandidates(search: string, form_template_id: string) {
  const [tree, missingPointAt] = [useAssetTree(), useMissingPoint()];
  return useMemo(() => {
    const found = tree.search(search).map((asset) => ({
      ...asset,
      place: tree.parentOf(asset)?.name,
      fault: missingPointAt({ asset_id: asset.id, form_template_id }),
    }));
    const suitable = found.filter(({ fault }) => !fault);
    return { suitable, listed: [...suitable, ...found.filter(({ fault }) => fault)] };
  }, [tree, missingPointAt, search, form_template_id]);
}

interface Props {
  stops: NewStop[];
  onChange: (stops: NewStop[]) => void;
  onClose: () => void;
}

/** Adds many assets with one form, in the order in which they are ticked. */
export function AddStops({ stops, onChange, onClose }: Props) {
  const { randomId } = usePlatform();
  const [anyForm] = useRecords(formTemplates);
  const [formId, setFormId] = useState(stops.at(-1)?.form_template_id ?? anyForm?.id ?? '');
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<string[]>([]);
  const { suitable, listed } = useCandidates(search, formId);
  const onRoute = new Set(stops.map((stop) => stop.asset_id));
  const newcomers = suitable.map(({ id }) => id).filter((id) => !onRoute.has(id));
  const tick = (ids: string[]) => setTicked([...new Set([...ticked, ...ids])]);

  function add() {
    onChange([
      ...stops,
      ...ticked.map((asset_id) => ({ id: randomId(), asset_id, form_template_id: formId })),
    ]);
    onClose();
  }

  function renderCandidate({ item }: { item: (typeof listed)[number] }) {
    const { id, name, tag, place, fault } = item;
    const isTicked = ticked.includes(id);
    if (fault && !isTicked)
      return (
        <Row
          title={name}
          subtitle={fault}
          leading={<Icon shape={Ban} size={26} />}
          style={{ paddingHorizontal: 0 }}
        />
      );
    return (
      <CheckBox
        label={name}
        hint={[tag, place, onRoute.has(id) && 'On the route'].filter(Boolean).join(' · ')}
        error={fault}
        value={isTicked}
        onChange={(isOn) => (isOn ? tick([id]) : setTicked(ticked.filter((other) => other !== id)))}
      />
    );
  }

  const footer = (
    <Columns>
      <Button
        label={`Tick all ${newcomers.length}`}
        disabled={newcomers.length === 0}
        onPress={() => tick(newcomers)}
      />
      <Button
        kind="primary"
        label={`Add ${counted(ticked.length, 'stop')}`}
        disabled={ticked.length === 0}
        onPress={add}
      />
    </Columns>
  );
  return (
    <Dialog title="Add stops" scroll={false} onClose={onClose} footer={footer}>
      <FormPicker label="Form" value={formId} onChange={setFormId} />
      <SearchBox label="Search by name, tag or type" value={search} onChange={setSearch} />
      <LongList
        data={listed}
        ListEmptyComponent={<EmptyState title="No asset matches." />}
        renderItem={renderCandidate}
      />
    </Dialog>
  );
}
