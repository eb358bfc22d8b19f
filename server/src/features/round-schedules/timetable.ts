import { ruleNeverOccurs, ruleTooFrequent, ruleUnusable } from '@icm/domain/problems/rounds';
import {
  daysPlannedAhead,
  shortestGapMin,
  type RoundSchedule,
} from '@icm/domain/round-schedules/round-schedule';
import { day, hour, minute, toInstant } from '@icm/domain/time/durations';
import { formatSiteTime, siteDateOf, siteMoment } from '@icm/domain/time/site-time';
import { RRuleTemporal } from 'rrule-temporal';
import { readRule, type Stamp } from './rule-text';

export type Rule = Pick<RoundSchedule, 'rrule' | 'starts_on'>;

/** The library throws past these, within milliseconds, where it would search for ever. */
const searchLimits = { maxIterations: 30_000, maxCandidateEvaluations: 30_000 };

/** More than any clock change moves a time by. */
const clockChangeMargin = 3 * hour;

/**
 * The times of a rule at one site. The library drops a time that the spring change skips, and
 * lets hourly rules drift. So it is given the site's wall clock as if that were UTC, which never
 * changes, and each time that it finds is then placed in the real zone.
 */
export class Timetable {
  private readonly wallClockRule: RRuleTemporal;
  private readonly end: number;

  constructor(
    { rrule, starts_on }: Rule,
    private readonly timezone: string,
  ) {
    const { pattern, start, until } = readRule(rrule, timezone);
    this.end = until ? this.momentOf(until) : Infinity;
    const first = start?.timezone
      ? this.wallClockAt(this.momentOf(start))
      : new Date(`${start?.date ?? starts_on}T${start?.time ?? '00:00'}Z`);
    const dtstart = first.toISOString().replace(/[-:]|\.\d+/g, '');
    try {
      const rruleString = `DTSTART:${dtstart}\nRRULE:${pattern}`;
      this.wallClockRule = new RRuleTemporal({ rruleString, strict: true, ...searchLimits });
    } catch (error) {
      throw ruleUnusable(`This rule is not valid: ${(error as Error).message}.`);
    }
  }

  /** The times from `from` to `to`, both included. */
  between(from: number, to: number): number[] {
    const moments = this.wallClockRule
      .between(this.wallClockAt(from - clockChangeMargin), this.wallClockAt(to + clockChangeMargin))
      .map(({ epochMilliseconds }) => this.placed(epochMilliseconds))
      .filter((moment) => moment >= from && moment <= Math.min(to, this.end));
    return [...new Set(moments)].sort((a, b) => a - b);
  }

  /** Up to `count` times from `from` on, however far off they are. */
  upcoming(from: number, count: number): number[] {
    const moments = new Set<number>();
    let wallClock = this.wallClockAfter(this.wallClockAt(from).getTime() - 1);
    for (; wallClock !== null && moments.size < count; wallClock = this.wallClockAfter(wallClock)) {
      const moment = this.placed(wallClock);
      if (moment > this.end) break;
      if (moment >= from) moments.add(moment);
    }
    return [...moments].sort((a, b) => a - b);
  }

  /** Refuses a rule that would make no round from `from` on, or too many. */
  check(from: number) {
    const opening = this.upcoming(from, 5);
    const [first] = opening;
    if (first === undefined) throw ruleNeverOccurs();
    if (isCrowded(opening) || this.isCrowdedAfter(first)) throw ruleTooFrequent();
  }

  private isCrowdedAfter(first: number) {
    try {
      return isCrowded(this.between(first, first + (daysPlannedAhead + 1) * day));
    } catch {
      return true;
    }
  }

  private wallClockAfter(wallClock: number): number | null {
    try {
      const next = this.wallClockRule.next(new Date(wallClock));
      return next && next.year <= 9999 ? next.epochMilliseconds : null;
    } catch {
      // The search reached its limit, as it does for 30 February.
      return null;
    }
  }

  private momentOf({ date, time, timezone = this.timezone }: Stamp) {
    return siteMoment(date, time, timezone);
  }

  private placed(wallClock: number) {
    const text = toInstant(wallClock);
    return this.momentOf({ date: text.slice(0, 10), time: text.slice(11, 19) });
  }

  private wallClockAt(moment: number) {
    const time = formatSiteTime(moment, this.timezone, 'time');
    const toTheMinute = Date.parse(`${siteDateOf(moment, this.timezone)}T${time}Z`);
    return new Date(toTheMinute + (moment % minute));
  }
}

const isCrowded = (times: number[]) =>
  times.some((time, index) => time - (times[index - 1] ?? -Infinity) < shortestGapMin * minute);
