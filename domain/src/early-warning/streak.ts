import { parameters } from './parameters';

/** How many scores in a row have been over their threshold, which is 1, or well under it. */
export interface Streak {
  over: number;
  calm: number;
  /** When the score last stopped being calm. */
  since: number;
}

export const calmStreak = (at: number): Streak => ({
  over: 0,
  calm: parameters.readingsToClear,
  since: at,
});

export const isRaised = (streak: Streak) => streak.over >= parameters.readingsToRaise;
export const isCalm = (streak: Streak) => streak.calm >= parameters.readingsToClear;

export function extend(streak: Streak, score: number, at: number) {
  if (isCalm(streak)) streak.since = at;
  streak.over = score > 1 ? streak.over + 1 : 0;
  streak.calm = score < parameters.calm ? streak.calm + 1 : 0;
}
