import { displayUnit } from '../units/units';

export const vibrationStandard = 'ISO 10816-3:2009';
export const vibrationUnit = 'mm/s';

export interface VibrationPreset {
  machines: string;
  /** The boundaries between zones A and B, B and C, and C and D, in mm/s RMS. */
  boundaries: [good: number, warning: number, alarm: number];
}

export const vibrationPresets: VibrationPreset[] = [
  { machines: '15–300 kW, rigid support', boundaries: [1.4, 2.8, 4.5] },
  { machines: '15–300 kW, flexible support', boundaries: [2.3, 4.5, 7.1] },
  { machines: 'Over 300 kW, rigid support', boundaries: [2.3, 4.5, 7.1] },
  { machines: 'Over 300 kW, flexible support', boundaries: [3.5, 7.1, 11] },
];

const asMetric = (unit: string) => displayUnit(unit.replace(/\s*rms$/i, ''), 'metric');

/** The presets are velocities, so they say nothing about a point in g or µm. */
export const isVibrationVelocity = (unit: string) => asMetric(unit).symbol === vibrationUnit;

/** A preset's limits in a point's own unit. */
export function presetLimits({ boundaries: [, warning, alarm] }: VibrationPreset, unit: string) {
  const metric = asMetric(unit);
  return { high_warn: metric.toStored(warning), high_alarm: metric.toStored(alarm) };
}
