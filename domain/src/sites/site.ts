import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { name, text } from '../api/fields';
import { isTimezone } from '../time/site-time';

export const siteFields = z.object({
  name,
  timezone: text(64).refine(isTimezone, 'Choose a time zone, such as America/New_York.'),
});

export const siteSchema = siteRecord.extend(siteFields.shape);
export type Site = z.infer<typeof siteSchema>;

export const sites = collection({
  name: 'sites',
  noun: 'site',
  schema: siteSchema,
  readers: everyone,
});
