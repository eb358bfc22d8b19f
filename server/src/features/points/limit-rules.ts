import type { Role } from '@icm/domain/api/access';
import { limitSetters } from '@icm/domain/points/commands';
import { limitOrderError } from '@icm/domain/points/limits';
import { alertSettings, type Point } from '@icm/domain/points/point';
import { limitsAreForAdmins } from '@icm/domain/problems/equipment';
import { invalidField } from '@icm/domain/problems/general';

/** Planners may add and rename points, so long as they leave the limits as they are. */
export function checkMaySetLimits(role: Role, edit: Partial<Point>, current?: Point) {
  const changesLimits = alertSettings
    .keyof()
    .options.some((name) => edit[name] !== undefined && edit[name] !== (current?.[name] ?? null));
  if (changesLimits && !limitSetters.includes(role)) throw limitsAreForAdmins();
}

export function checkLimitOrder(point: Point) {
  const error = limitOrderError(point);
  if (error) throw invalidField(error.field, error.message);
}
