const kinds = ['assets', 'points', 'sensors', 'parts', 'programs', 'work-orders', 'readings'];

export const lowestRank = {
  ...Object.fromEntries(kinds.map((kind) => [`POST /api/imports/${kind}`, 'planner'])),
  ...Object.fromEntries(kinds.map((kind) => [`GET /api/exports/${kind}`, 'planner'])),
  'POST /api/imports/sensors': 'admin',
  'GET /api/exports/site': 'admin',
  'POST /api/labels': 'planner',
};
