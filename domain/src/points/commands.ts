import type { z } from 'zod';
import { admins, planners } from '../api/access';
import { id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { deletionPreviewOf } from '../assets/commands';
import { limitOrderError, type Limits } from './limits';
import { pointFields, points } from './point';

export const limitSetters = admins;

function limitsInOrder(limits: Partial<Limits>, context: z.RefinementCtx) {
  const error = limitOrderError(limits);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
}

const { name, unit } = pointFields.shape;

export const createPoint = createCommand(
  points,
  planners,
  pointFields
    .partial()
    .extend({ id: id.optional(), asset_id: id, name, unit })
    .superRefine(limitsInOrder),
);

export const updatePoint = updateCommand(
  points,
  planners,
  pointFields.partial().extend({ id }).superRefine(limitsInOrder),
);

export const deletePoint = deleteCommand(points, planners);

export const previewPointDeletion = deletionPreviewOf(points);
