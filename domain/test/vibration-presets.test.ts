import { expect, test } from 'vitest';
import {
  isVibrationVelocity,
  presetLimits,
  vibrationPresets,
} from '../src/points/vibration-presets';

test('a preset warns at the B/C boundary and alarms at C/D', () => {
  const limits = vibrationPresets.map((preset) => Object.values(presetLimits(preset, 'mm/s')));
  expect(limits).toEqual([
    [2.8, 4.5],
    [4.5, 7.1],
    [4.5, 7.1],
    [7.1, 11],
  ]);
});

test("presets are converted to the point's unit, and offered only for velocities", () => {
  expect(presetLimits(vibrationPresets[0], 'in/s').high_alarm).toBeCloseTo(0.17717, 5);
  expect(['mm/s RMS', 'ips', 'g', 'µm', 'm/s'].filter(isVibrationVelocity)).toEqual([
    'mm/s RMS',
    'ips',
  ]);
});
