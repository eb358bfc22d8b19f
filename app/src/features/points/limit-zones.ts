import { breachOf, limitsOf, type Limits } from '@icm/domain/points/limits';

/** The stretch of values that each limit governs. It is endless where no worse limit follows. */
export const limitZones = (limits: Limits) =>
  limitsOf(limits).map((zone) => {
    const alarm = zone.severity === 'warning' ? limits[`${zone.side}_alarm`] : null;
    return { ...zone, end: alarm ?? (zone.side === 'high' ? Infinity : -Infinity) };
  });

/** The colour of a value: ink, unless it is at or beyond a limit. */
export const colorOfValue = (value: number, limits: Limits) =>
  breachOf(value, limits)?.severity ?? 'ink';
