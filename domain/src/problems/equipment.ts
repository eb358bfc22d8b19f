import { problem } from './problem';

export const tagTaken = () =>
  problem(409, 'tag-taken', 'Another asset already has this tag.', { field: 'tag' });

export const assetCycle = () =>
  problem(409, 'asset-cycle', 'An asset cannot be placed inside itself or one of its own parts.', {
    field: 'parent_id',
  });

export const assetHasChildren = () =>
  problem(409, 'asset-has-children', 'This asset contains others. Move or delete them first.');

export const limitsAreForAdmins = () =>
  problem(403, 'limits-are-for-administrators', 'Only an administrator can set or change limits.');

export const sensorTaken = () =>
  problem(409, 'sensor-taken', 'This device and channel are already registered.', {
    field: 'device_id',
  });

export const wrongGatewaySecret = () =>
  problem(401, 'wrong-gateway-secret', 'Send a current gateway secret as the bearer token.');
