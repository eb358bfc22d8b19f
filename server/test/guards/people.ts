import { reading } from '../support/guard-lists';

export const lowestRank = {
  'GET /health': 'nobody',
  'GET /metrics': 'host',
  'GET /api/openapi.json': 'nobody',
  'POST /api/accounts': 'nobody',
  'POST /api/sign-in': 'nobody',
  'POST /api/sign-out': 'account',
  'GET /api/me': 'account',
  'POST /api/me/password': 'account',
  'POST /api/me/delete': 'account',
  'PATCH /api/me/settings': 'operator',
  'GET /api/sync': 'operator',
  'POST /api/sync/lost': 'operator',
  ...reading('/api/sites', 'operator'),
  'POST /api/sites': 'account',
  'PATCH /api/sites/:id': 'admin',
  ...reading('/api/users', 'operator'),
  'PATCH /api/users/:id': 'admin',
  'POST /api/users/:id/password': 'admin',
  ...reading('/api/invites', 'admin'),
  'POST /api/invites': 'admin',
  'DELETE /api/invites/:id': 'admin',
  'POST /api/invites/redeem': 'account',
};

export const validInput = { 'POST /api/users/:id/password': { password: 'another password' } };

export const samples = async ({ site, admin, operator }) => ({
  '/api/sites': site.id,
  '/api/users': operator.id,
  '/api/invites': (await admin.post('/api/invites', { role: 'admin' })).id,
});
