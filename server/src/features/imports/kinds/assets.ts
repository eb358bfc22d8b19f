import { assets, type Asset } from '@icm/domain/assets/asset';
import { createAsset } from '@icm/domain/assets/commands';
import { nameKey } from '../directory';
import { criticality, number, text } from '../field';
import { recordKind } from '../record-kind';
import { tagOf } from '../references';
import { linkParents } from './asset-parents';

/** Headings ignore case, so "MAKER" sets the "Maker" that an asset has. */
function merged(stored: Asset['attributes'] = {}, given: Asset['attributes'] = {}) {
  const spellings = new Map(Object.keys(stored).map((name) => [nameKey(name), name]));
  const respelled = Object.entries(given).map(
    ([name, value]) =>
      [name in stored ? name : (spellings.get(nameKey(name)) ?? name), value] as const,
  );
  return { ...stored, ...Object.fromEntries(respelled) };
}

export const assetKind = recordKind({
  collection: assets,
  schema: createAsset.input,
  refersTo: [],
  fields: {
    tag: {
      codec: text,
      isRequired: true,
      orElse: 'external_id',
      like: 'asset tag, tag number, tag no, equipment tag, assetnum, asset number, asset no, asset code, equipment number, equipment no, barcode, code, asset id, equipment id, functional location, equipment, asset',
    },
    name: {
      codec: text,
      like: 'asset name, equipment name, description, asset description, equipment description, title, asset, equipment',
    },
    parent: {
      codec: { ...text, write: tagOf },
      key: 'parent_id',
      also: 'parent_id, parent_tag',
      like: 'parent external id, parent asset, parent name, parent code, parent equipment, superior equipment, superior functional location, part of',
    },
    type: { codec: text, like: 'asset type, equipment type, category, class, object type' },
    criticality: { codec: criticality },
    run_hours: { codec: number, like: 'running hours, operating hours, hours run, hours' },
    external_id: {
      codec: text,
      label: 'ID in the old system',
      also: 'id',
      like: 'asset id, equipment id, key',
    },
  },
  spareColumnsGoTo: 'attributes',
  identities: [
    { field: 'external_id', of: ({ external_id }) => [external_id], shared: 'with ids' },
    { field: 'tag', of: ({ tag }) => [tag], shared: 'never' },
  ],
  examples: [
    { tag: 'INTAKE', name: 'Intake', type: 'Area' },
    {
      tag: 'P101',
      name: 'Raw water pump 1',
      parent: 'INTAKE',
      type: 'Pump',
      criticality: 4,
      run_hours: 12500,
    },
  ],
  nameOf: ({ tag, name }) => [tag, name],
  async reconcile(each, pass, all) {
    await each(({ values, existing }) => {
      values.attributes = merged(existing?.attributes, values.attributes);
    });
    await linkParents(each, pass, all);
  },
});
