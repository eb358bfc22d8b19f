export const lowestRank = { 'GET /api/audit-log': 'admin' };
