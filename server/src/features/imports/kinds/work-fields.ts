import { assets } from '@icm/domain/assets/asset';
import { parts } from '@icm/domain/parts/part';
import { users } from '@icm/domain/users/user';
import { priorityNames } from '@icm/domain/work-orders/wording';
import type { Directory } from '../directory';
import { choice, lines, number, text, type Field } from '../field';
import { assetField, assigneeField, partLines, tagOf } from '../references';

/** What programs and work orders have in common. Their own fields go between these two groups. */
export const workNames: Record<string, Field> = {
  asset: assetField,
  title: {
    codec: text,
    isRequired: true,
    orElse: 'description',
    like: 'short text, original short text, summary, work order description, task, job, subject, name',
  },
};

export const workDetails: Record<string, Field> = {
  description: {
    codec: text,
    like: 'long description, description longdescription, details, instructions',
  },
  priority: {
    codec: choice(priorityNames, {
      medium: 'normal, routine, med',
      urgent: 'emergency, critical, very high',
    }),
    like: 'wopriority',
  },
  assignee: assigneeField,
  estimated_min: { codec: number, label: 'Estimate in minutes', like: 'estimated minutes' },
  steps: { codec: lines, like: 'checklist, tasks' },
  parts: { codec: partLines },
};

export const work = {
  refersTo: [assets, parts, users],
  nameOf: (
    { asset_id = '', title }: { asset_id?: string; title?: string },
    directory: Directory,
  ) => [tagOf(asset_id, directory), title],
};
