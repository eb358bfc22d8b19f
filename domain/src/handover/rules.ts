import { day, hour, toInstant } from '../time/durations';
import type { Handover } from './handover';

/** Devices keep handovers for this long, and no shift is taken to have begun earlier. */
export const recentMs = 7 * day;
const usualShiftMs = 12 * hour;
const changeOfShiftMs = hour;

export const latestFirst = (a: Handover, b: Handover) =>
  Date.parse(b.created_at) - Date.parse(a.created_at);

const ageOf = ({ created_at }: Handover, now: number) => now - Date.parse(created_at);

export const isRecent = (handover: Handover, now: number) => ageOf(handover, now) < recentMs;

const hasAccepted = ({ acceptances }: Handover, userId: string) =>
  acceptances.some(({ user_id }) => user_id === userId);

export const mayAccept = (handover: Handover, userId: string) =>
  handover.author_id !== userId && !hasAccepted(handover, userId);

/** Accepting again changes nothing. */
export function accepting(handover: Handover, userId: string, time: string) {
  const at = time < handover.created_at ? handover.created_at : time;
  const added = mayAccept(handover, userId) ? [{ user_id: userId, at }] : [];
  const acceptances = [...handover.acceptances, ...added];
  return { acceptances: acceptances.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)) };
}

/** Those from which someone may be taking over: the last day's, and the latest, as after a weekend. */
export const stillCurrent = (all: readonly Handover[], now: number) =>
  [...all].sort(latestFirst).filter((handover, index) => index === 0 || ageOf(handover, now) < day);

export const waitingFor = (all: readonly Handover[], userId: string, now: number) =>
  stillCurrent(all, now).filter(
    (handover) => handover.acceptances.length === 0 && mayAccept(handover, userId),
  );

export interface Shift {
  since: string;
  until: string;
  /** The handover with which it began. */
  previous: Handover | undefined;
}

/**
 * The shift that this person would hand over now. A colleague's handover from the last hour
 * closes the same shift, so it begins a new one only for those who accept it.
 */
export function shiftOf(all: readonly Handover[], userId: string, now: number): Shift {
  const previous = all
    .filter((handover) => ageOf(handover, now) >= 0 && isRecent(handover, now))
    .sort(latestFirst)
    .find((handover) => ageOf(handover, now) > changeOfShiftMs || !mayAccept(handover, userId));
  const since = previous?.created_at ?? toInstant(now - usualShiftMs);
  return { since, until: toInstant(now), previous };
}
