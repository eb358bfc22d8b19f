import { reading, writing } from '../support/guard-lists';

export const lowestRank = {
  ...reading('/api/notification-channels', 'admin'),
  ...writing('/api/notification-channels', 'admin'),
  ...reading('/api/escalation-steps', 'admin'),
  ...writing('/api/escalation-steps', 'admin'),
  'POST /api/notifications/test': 'admin',
  'GET /api/notifications/deliveries': 'admin',
  'GET /api/notifications/reach': 'admin',
  'PUT /api/me/push-token': 'operator',
  'POST /api/analytics/sync-failed': 'operator',
};

const mailbox = { name: 'On call', kind: 'email', address: 'on-call@example.com' };

export const samples = async ({ admin }) => ({
  '/api/notification-channels': (await admin.post('/api/notification-channels', mailbox)).id,
  '/api/escalation-steps': (await admin.post('/api/escalation-steps', { after_min: 30 })).id,
});
