import { day, hour } from '@icm/domain/time/durations';
import type { DemoPoint } from './equipment';
import { scatter, trait } from './plant';

/** How far above normal a point has crept by the present, and how long it takes to grow e-fold. */
const faults: Record<string, { rise: number; growthMs: number }> = {
  'P101 Drive-end vibration': { rise: 1.6, growthMs: 8 * day },
  'P101 Bearing temperature': { rise: 7, growthMs: 6 * day },
  'B202 Outlet temperature': { rise: 32, growthMs: 5 * hour },
  'S102 Differential level': { rise: 215, growthMs: 20 * hour },
  'F304 Turbidity': { rise: 0.24, growthMs: 14 * hour },
  'M202 Motor current': { rise: 3.5, growthMs: 12 * day },
  'P103 Discharge pressure': { rise: -1, growthMs: 16 * day },
};

/** What a point reads at a time, for its sensor and for an operator alike. */
export function valueAt(
  { tag, plan }: Pick<DemoPoint, 'tag' | 'plan'>,
  time: number,
  present: number,
  raisedBy = 0,
): number {
  const key = `${tag} ${plan.name}`;
  const ownLevel = (trait(key) - 0.5) * 3;
  const dailyCycle = 0.5 * Math.sin((2 * Math.PI * time) / day);
  const fault = faults[key];
  // A demo that is left running levels off.
  const creep = fault ? fault.rise * Math.min(Math.exp((time - present) / fault.growthMs), 3.5) : 0;
  return Number(
    (
      plan.normal +
      plan.noise * (ownLevel + dailyCycle + scatter(key, present - time)) +
      creep +
      raisedBy
    ).toFixed(plan.decimals),
  );
}
