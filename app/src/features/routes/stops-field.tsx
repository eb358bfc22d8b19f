import { assets } from '@icm/domain/assets/asset';
import { formTemplates } from '@icm/domain/forms/form-template';
import type { NewStop } from '@icm/domain/routes/commands';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { asField } from '../../forms/fields';
import { useGo } from '../../navigation/go';
import { useHasRecords, useLookup } from '../../store/hooks';
import { ConditionMark } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FieldError, type InputProps } from '../../ui/inputs/labelled';
import { Inline } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { newFormAddress } from '../forms/forms-screen';
import { ReorderButtons } from '../forms/reorder-buttons';
import { AddStops } from './add-stops';
import { useMissingPoint } from './missing-points';
import { StopDialog } from './stop-dialog';

function NoStops() {
  const go = useGo();
  if (useHasRecords(formTemplates)) {
    return (
      <EmptyState
        title="No stops yet."
        hint="Choose a form, then tick every asset that it suits."
      />
    );
  }
  return (
    <EmptyState title="A stop needs a form." hint="Build one first, then come back.">
      <Button label="New form" onPress={() => go.to(newFormAddress)} />
    </EmptyState>
  );
}

function StopsBox({ label, value, error, onChange }: InputProps<NewStop[]>) {
  const stops = value ?? [];
  const [assetOf, formOf, missingPointAt] = [
    useLookup(assets),
    useLookup(formTemplates),
    useMissingPoint(),
  ];
  const hasForms = useHasRecords(formTemplates);
  const [isAdding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>();
  const open = stops.find(({ id }) => id === openId);
  const nameOf = (stop: NewStop) => assetOf(stop.asset_id)?.name ?? '';

  function renderStop({ item: stop, index }: { item: NewStop; index: number }) {
    const fault = missingPointAt(stop);
    return (
      <Inline gap="none">
        <Row
          title={nameOf(stop)}
          subtitle={fault ?? [assetOf(stop.asset_id)?.tag, formOf(stop.form_template_id)?.name]}
          leading={
            <Text color="muted" tabular>
              {index + 1}
            </Text>
          }
          trailing={fault !== undefined && <ConditionMark condition="warning" />}
          onPress={() => setOpenId(stop.id)}
          style={{ flex: 1 }}
        />
        <ReorderButtons name={nameOf(stop)} items={stops} index={index} onChange={onChange} />
      </Inline>
    );
  }

  return (
    <>
      <Inline wrap justify="space-between">
        <Text variant="label">{`${label} · ${stops.length}`}</Text>
        <Button
          label="Add stops"
          icon={Plus}
          disabled={!hasForms}
          onPress={() => setAdding(true)}
        />
      </Inline>
      {error !== undefined && <FieldError message={error} />}
      <Card pad="none" gap="none" style={{ flexShrink: 1 }}>
        <LongList data={stops} renderItem={renderStop} ListEmptyComponent={NoStops} />
      </Card>
      {isAdding && <AddStops stops={stops} onChange={onChange} onClose={() => setAdding(false)} />}
      {open && (
        <StopDialog
          stop={open}
          stops={stops}
          nameOf={nameOf}
          onChange={onChange}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

export const StopsField = asField(StopsBox);
