import { z } from 'zod';
import { planners } from '../api/access';
import type { Collection } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { assetFields, assets } from './asset';

const { name, tag, attributes } = assetFields.shape;

export const createAsset = createCommand(
  assets,
  planners,
  assetFields
    .partial()
    .extend({ id: id.optional(), name, tag, attributes: attributes.default({}) }),
);

export const updateAsset = updateCommand(assets, planners, assetFields.partial().extend({ id }));

export const deleteAsset = deleteCommand(assets, planners);

export const deletionPreviewOf = (equipment: Collection) =>
  endpoint({
    name: `${equipment.name}.preview_deletion`,
    summary: `List what deleting this ${equipment.noun} would do`,
    method: 'GET',
    path: `${equipment.path}/:id/deletion`,
    access: planners,
    input: byId,
    output: z.object({ refusal: z.string().nullable(), effects: z.array(z.string()) }),
  });

export const previewAssetDeletion = deletionPreviewOf(assets);
