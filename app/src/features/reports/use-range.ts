import { siteDate } from '@icm/domain/api/fields';
import { firstOfMonth, lastDays, type DateRange } from '@icm/domain/reports/range';
import { minute } from '@icm/domain/time/durations';
import { addDays, siteDateOf } from '@icm/domain/time/site-time';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useParams } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useNow, useTimezone } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { shelf } from '../../store/shelves';

export const useToday = () => siteDateOf(useNow(minute), useTimezone());

const monthUpTo = (date: string) => ({ from: firstOfMonth(date), to: date });

const presets = new Map<string, (today: string) => DateRange>([
  ['Last 7 days', (today) => lastDays(7, today)],
  ['Last 30 days', (today) => lastDays(30, today)],
  ['Last 90 days', (today) => lastDays(90, today)],
  ['Last 365 days', (today) => lastDays(365, today)],
  ['This month', monthUpTo],
  ['Last month', (today) => monthUpTo(addDays(firstOfMonth(today), -1))],
]);

export const otherDates = 'Other dates';
export const periodNames = [...presets.keys(), otherDates];

export const rangeShelf = shelf<DateRange & { period: string }>('report-range');

/**
 * The dates in the address, so that a link shows what its sender saw. Without any, the period that
 * this person chose last, so that it holds from one report to the next.
 */
export function useRange() {
  const { shelves } = useSession();
  const navigation = useNavigation<NavigationProp<Record<string, DateRange>>>();
  const [linked, today] = [useParams<'from' | 'to'>(), useToday()];
  const { last = { ...lastDays(30, today), period: 'Last 30 days' } } = useStoreValue(
    rangeShelf.select,
  );
  const datesOf = (period: string) => presets.get(period)?.(today);

  const usual = datesOf(last.period) ?? last;
  const from = siteDate.catch(usual.from).parse(linked.from);
  const to = siteDate.catch(usual.to).parse(linked.to);
  const fits = (period: string) =>
    period === otherDates || (datesOf(period)?.from === from && datesOf(period)?.to === to);

  return {
    range: { from, to },
    period: [last.period, ...periodNames].find(fits),
    choose: (period: string, dates: Partial<DateRange> = {}) => {
      const range = datesOf(period) ?? { from, to, ...dates };
      navigation.setParams(range);
      return shelves.save(rangeShelf, { last: { ...range, period } });
    },
  };
}
