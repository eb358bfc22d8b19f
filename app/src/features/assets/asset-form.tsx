import { assets, type Asset } from '@icm/domain/assets/asset';
import {
  createAsset,
  deleteAsset,
  previewAssetDeletion,
  updateAsset,
} from '@icm/domain/assets/commands';
import { useMemo } from 'react';
import { editorFor } from '../../forms/editor';
import { ChoiceField, NumberField, PickerField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { useStoreValue } from '../../store/hooks';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { selectAssetOptions } from './asset-picker';
import { useAssetTree } from './asset-tree';
import { AttributesField } from './attributes-field';
import { DeleteEquipment } from './delete-equipment';

const criticalities = [1, 2, 3, 4, 5].map((level) => ({ value: level, label: String(level) }));

/** Every asset but this one and what is inside it. */
function useParentOptions(id: string) {
  const [tree, options] = [useAssetTree(), useStoreValue(selectAssetOptions)];
  return useMemo(() => {
    const inside = new Set(tree.rows(() => true, id).map(({ asset }) => asset.id));
    return options.filter(({ value }) => value !== id && !inside.has(value));
  }, [tree, options, id]);
}

function AssetForm({ record }: { record?: Asset }) {
  const go = useGo();
  const { parent = null } = useParams<'parent'>();
  const form = useRecordForm({
    create: createAsset,
    update: updateAsset,
    record,
    blank: {
      name: '',
      tag: '',
      parent_id: parent,
      type: '',
      criticality: null,
      run_hours: null,
      attributes: {},
    },
    nameOf: ({ name }) => name,
  });

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit asset' : 'New asset'}
      onSaved={() => (record ? go.back : go.replace)(addresses.asset(form.id))}
    >
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" placeholder="Pump P-101" />
        <TextField
          form={form}
          name="tag"
          label="Tag"
          hint="The code on its label, which operators scan."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <PickerField
          form={form}
          name="parent_id"
          label="Inside"
          noneLabel="Top level"
          options={useParentOptions(form.id)}
        />
        <Columns>
          <TextField form={form} name="type" label="Type" placeholder="Pump" />
          <NumberField form={form} name="run_hours" label="Run hours" />
        </Columns>
        <ChoiceField
          form={form}
          name="criticality"
          label="Criticality"
          hint="5 matters most."
          options={criticalities}
        />
        <AttributesField form={form} name="attributes" label="Attribute" />
      </Card>
      {record && (
        <DeleteEquipment
          record={record}
          command={deleteAsset}
          preview={previewAssetDeletion}
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const AssetEditor = editorFor(assets, AssetForm);
