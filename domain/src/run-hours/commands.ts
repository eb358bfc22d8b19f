import { z } from 'zod';
import { everyone, planners } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { deleteCommand } from '../api/standard-commands';
import { assetFields, assets } from '../assets/asset';
import { points } from '../points/point';
import { hourMeters, hourMeterSchema, runHoursEntrySchema } from './run-hours';

export const hoursSchema = assetFields.shape.run_hours.unwrap();

export const getRunHoursLog = endpoint({
  name: 'run_hours.list',
  summary: "List an asset's run hours, newest first",
  method: 'GET',
  path: `${assets.path}/:id/run-hours`,
  access: everyone,
  input: paging.extend({ id }),
  output: pageOf(runHoursEntrySchema),
});

export const createHourMeter = endpoint({
  name: 'hour_meters.create',
  summary: "Take an asset's run hours from one of its points",
  method: 'POST',
  path: hourMeters.path,
  status: 201,
  access: planners,
  input: z.object({ id: id.optional(), point_id: id }),
  output: hourMeterSchema,
  effects(meter, context) {
    const asset_id = context.find(points, meter.point_id)?.asset_id;
    return [created(hourMeters, { ...meter, asset_id, offset_hours: 0 }, context)];
  },
});

export const deleteHourMeter = deleteCommand(hourMeters, planners);

export const reviewHeldReading = endpoint({
  name: 'hour_meters.review',
  summary: 'Accept or discard the meter reading that is held',
  method: 'POST',
  path: `${hourMeters.path}/:id/review`,
  access: planners,
  input: byId.extend({ value: z.number(), accept: z.boolean() }),
  output: hourMeterSchema,
  effects: (review) => [changed(hourMeters, review.id, { held: null })],
});

export const swapHourMeter = endpoint({
  name: 'hour_meters.swap',
  summary: 'Record that an hour meter was replaced',
  method: 'POST',
  path: `${hourMeters.path}/:id/swap`,
  access: planners,
  input: byId.extend({ new_reading: hoursSchema, run_hours: hoursSchema }),
  output: hourMeterSchema,
  effects: (swap) => [changed(hourMeters, swap.id, { held: null })],
});
