import { invalidField } from './general';
import { problem } from './problem';

export const onlyPlannersAssign = () =>
  problem(403, 'only-planners-assign', 'Only a planner can assign work.');

export const notYourWork = () =>
  problem(403, 'not-your-work', 'This work order is assigned to someone else.');

export const noteForStepsLeft = () => invalidField('note', 'Say why some steps were not done.');

export const downtimeNeeded = () =>
  invalidField('downtime_min', 'Say how long the asset was out of service, or choose None.');

export const failureAfterRepair = () =>
  invalidField('failed_at', 'The failure cannot be later than the repair.');

export const deferralNeeded = () =>
  invalidField('defer_until', 'Choose a day after today on which this work comes back.');

export const orderCancelled = () =>
  problem(409, 'order-cancelled', 'This work order was cancelled. A planner can reopen it.');

export const orderDone = () =>
  problem(409, 'order-done', 'This work order is already done. Reopen it first.');

export const orderTiedToAsset = () =>
  problem(409, 'order-tied-to-asset', 'An order from a program or an alert stays on its asset.', {
    field: 'asset_id',
  });

export const assetOfOrderDeleted = () =>
  problem(409, 'asset-deleted', 'The asset of this work order has been deleted.');

export const programHasOrder = () =>
  problem(409, 'program-has-order', 'This program already has a newer unfinished work order.');

export const alertHasOrder = () =>
  problem(409, 'alert-has-order', 'This alert already has a newer unfinished work order.');

export const lastDoneInFuture = () =>
  invalidField('last_done_at', 'The last time it was done cannot be in the future.');

export const meterTaken = () =>
  problem(409, 'meter-taken', 'This asset already has an hour meter.', { field: 'point_id' });

export const heldReadingChanged = () =>
  problem(409, 'held-reading-changed', 'The meter has been read again. Look at it once more.');
