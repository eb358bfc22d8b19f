import { day } from '@icm/domain/time/durations';
import { formatSiteDate, formatSiteTime, siteDateOf, siteMoment } from '@icm/domain/time/site-time';
import { scaleUtc } from 'd3-scale';
import { isWithin, type Span } from './series';

const monthsFrom = 300 * day;

/** Round times on the site's clock. d3 knows only UTC, so it is given the clock's face as UTC. */
export function timeTicks(span: Span, timezone: string, count: number) {
  const face = (at: number) =>
    Date.parse(`${siteDateOf(at, timezone)}T${formatSiteTime(at, timezone, 'time')}Z`);
  const dateStyle = span.to - span.from > monthsFrom ? 'month' : 'dayAndMonth';
  return scaleUtc()
    .domain([face(span.from), face(span.to)])
    .ticks(count)
    .map((tick) => {
      const [date, time] = [siteDateOf(+tick, 'UTC'), formatSiteTime(+tick, 'UTC', 'time')];
      const label = time === '00:00' ? formatSiteDate(date, dateStyle) : time;
      return { at: siteMoment(date, time, timezone), label };
    })
    .filter(({ at }) => isWithin(at, span));
}
