import { expect, test } from 'vitest';
import { actsIn } from '../src/audit/acts';

const entry = (changes, more = {}) => ({
  at: '2027-01-08T12:00:00.000Z',
  action: 'purchase_orders.update',
  record_id: 'order',
  changes,
  overruled: null,
  ...more,
});

test('a change inside a list or a setting is shown alone', () => {
  const [seal, belt] = [
    { part: 'Seal', qty: 1 },
    { part: 'Belt', qty: 2 },
  ];
  const [{ changes }] = actsIn([
    entry({
      lines: { from: [seal, belt], to: [seal, { ...belt, qty: 3 }] },
      settings: { from: { units: 'metric', muted: [] }, to: { units: 'metric', muted: ['alarm'] } },
      parts: { from: [seal], to: [seal, belt] },
      photo_ids: { from: null, to: [] },
    }),
  ]);
  expect(changes).toEqual([
    { label: 'Lines 2 › Qty', from: 2, to: 3 },
    { label: 'Settings › Muted', from: [], to: ['alarm'] },
    { label: 'Parts', from: [seal], to: [seal, belt] },
  ]);
});

test('what one write did to one record is one act', () => {
  const acts = actsIn([
    entry({}, { overruled: { supplier: 'Acme' } }),
    entry({ stock: { from: 1, to: 2 } }, { record_id: 'part' }),
    entry({ note: { from: null, to: 'Urgent' } }, { record_name: 'PO-0001' }),
  ]);
  expect(acts).toMatchObject([
    {
      record_name: 'PO-0001',
      changes: [{ label: 'Note', to: 'Urgent' }],
      overruled: [{ label: 'Supplier', to: 'Acme' }],
    },
    { record_id: 'part' },
  ]);
});
