import { counted } from '@icm/domain/text/count';

export const unassigned = 'Whoever is on shift';

export function describeWindow(minutes: number): string {
  const hours = minutes / 60;
  if (!Number.isInteger(hours)) return counted(minutes, 'minute');
  return hours % 24 === 0 ? counted(hours / 24, 'day') : counted(hours, 'hour');
}
