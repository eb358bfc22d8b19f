import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name, optionalText, text } from '../api/fields';

const maxAttributes = 200;

export const assetFields = z.object({
  name,
  tag: text(100).min(1),
  parent_id: id.nullable(),
  type: optionalText(100),
  /** 5 is the most critical. */
  criticality: z.int().min(1).max(5).nullable(),
  run_hours: z.number().min(0).max(10_000_000).nullable(),
  /** The asset's id in the system it came from. */
  external_id: optionalText(200),
  attributes: z
    .record(name, text(2000))
    .refine((all) => Object.keys(all).length <= maxAttributes, `Use at most ${maxAttributes}.`),
});

export const assetSchema = siteRecord.extend({
  ...assetFields.shape,
  deleted_at: instant.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export const assets = collection({
  name: 'assets',
  noun: 'asset',
  schema: assetSchema,
  readers: everyone,
  filters: ['parent_id'],
});

/** The form in which tags are compared. */
export const tagKey = (tag: string) => tag.trim().toLowerCase();

export const criticalityNames = ['Minor', 'Low', 'Medium', 'High', 'Critical'];
