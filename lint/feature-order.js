/** A feature may import only the features above it in this list. */
export const featureOrder = [
  'accounts',
  'users',
  'sites',
  'invites',
  'audit',
  'analytics',
  'notifications',
  'photos',
  'scanning',
  'assets',
  'points',
  'gateway-secrets',
  'sensors',
];
