import { expect, test } from 'vitest';
import { AssetTree } from '../src/assets/tree';
import { describeRollup, hasRecentData, plantCondition } from '../src/overview/condition';
import { day, hour } from '../src/time/durations';

const asset = (id, parent_id = null, criticality = null) => ({
  id,
  name: id,
  tag: id,
  parent_id,
  criticality,
});
const tree = new AssetTree([
  asset('intake'),
  asset('pumps', 'intake'),
  asset('P1', 'pumps', 2),
  asset('P2', 'pumps', 5),
  asset('screen', 'intake', 3),
  asset('fence', 'intake'),
]);
const points = ['P1', 'P2', 'screen'].map((asset_id) => ({ id: `${asset_id} heat`, asset_id }));
const alert = (asset_id, severity, raised_at = '2027-01-08T12:00Z') => ({
  asset_id,
  severity,
  raised_at,
});

const conditionWith = (activeAlerts, silent = []) =>
  plantCondition({
    tree,
    points,
    activeAlerts,
    isRecent: ({ asset_id }) => !silent.includes(asset_id),
  });

test('the worst condition rolls up every level, and an asset counts once', () => {
  const { rollups } = conditionWith([alert('P1', 'alarm'), alert('P1', 'early_warning')]);
  expect(rollups.get('intake')).toMatchObject({
    condition: 'alarm',
    counts: { alarm: 1, normal: 2 },
  });
  expect(describeRollup(rollups.get('pumps'))).toBe('1 of 2 needs attention');
});

test('concerns are worst first, then most critical, then newest', () => {
  const { concerns } = conditionWith(
    [alert('P1', 'alarm'), alert('P1', 'warning', '2027-01-08T13:00Z'), alert('P2', 'warning')],
    ['screen'],
  );
  expect(concerns.map(({ asset, condition }) => `${asset.id} ${condition}`)).toEqual([
    'P1 alarm',
    'P2 warning',
    'P1 warning',
    'screen no_data',
  ]);
});

test('an asset with no recent data is not normal, and one with no points is not counted', () => {
  const { rollups } = conditionWith([], ['P2']);
  expect(describeRollup(rollups.get('intake'))).toBe('1 of 3 has no data');
  expect(describeRollup(conditionWith([]).rollups.get('intake'))).toBe('All 3 normal');
  expect(rollups.has('fence')).toBe(false);
});

test("a silent sensor's last value is not recent data, but last week's round is", () => {
  const now = 100 * day;
  const latest = (age, manualAge) => ({
    at: now - age,
    manual: manualAge && { at: now - manualAge },
  });
  expect(hasRecentData(latest(hour), 'silent', now)).toBe(false);
  expect(hasRecentData(latest(hour, 7 * day), 'silent', now)).toBe(true);
  expect(hasRecentData(latest(9 * day, 9 * day), 'none', now)).toBe(false);
  expect(hasRecentData(latest(20 * day), 'reporting', now)).toBe(true);
  expect(hasRecentData(undefined, 'none', now)).toBe(false);
});
