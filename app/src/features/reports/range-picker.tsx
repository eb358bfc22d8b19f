import { firstOfMonth, lastDays, type DateRange } from '@icm/domain/reports/range';
import { minute } from '@icm/domain/time/durations';
import { addDays, siteDateOf } from '@icm/domain/time/site-time';
import { siteDate } from '@icm/domain/api/fields';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DateBox } from '../../forms/date-boxes';
import { useParams } from '../../navigation/go';
import { useNow, useTimezone } from '../../session/hooks';
import { Picker } from '../../ui/inputs/picker';
import { Columns, Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { widths } from '../../ui/tokens';

export const useToday = () => siteDateOf(useNow(minute), useTimezone());

/** The range is part of the address, so a report can be bookmarked and survives a reload. */
export function useRange() {
  const navigation = useNavigation<NavigationProp<Record<string, DateRange>>>();
  const [{ from, to }, usual] = [useParams<'from' | 'to'>(), lastDays(30, useToday())];
  const range = {
    from: siteDate.catch(usual.from).parse(from),
    to: siteDate.catch(usual.to).parse(to),
  };
  return [range, (next: DateRange) => navigation.setParams(next)] as const;
}

function presetsOn(today: string) {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return new Map<string, DateRange>([
    ['Last 7 days', lastDays(7, today)],
    ['Last 30 days', lastDays(30, today)],
    ['Last 90 days', lastDays(90, today)],
    ['Last 365 days', lastDays(365, today)],
    ['This month', { from: firstOfMonth(today), to: today }],
    ['Last month', { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth }],
  ]);
}

const otherDates = 'Other dates';

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
  /** Shares the first line. */
  beside: ReactNode;
}

export function RangePicker({ range, onChange, error, beside }: Props) {
  const presets = presetsOn(useToday());
  const [wantsDates, setWantsDates] = useState(false);
  const matching = [...presets].find(([, { from, to }]) => from === range.from && to === range.to);
  const chosen = matching && !wantsDates ? matching[0] : otherDates;

  const period = (
    <Picker
      label="Period"
      options={[...presets.keys(), otherDates].map((name) => ({ value: name, label: name }))}
      value={chosen}
      onChange={(name) => {
        setWantsDates(name === otherDates);
        onChange(presets.get(name ?? '') ?? range);
      }}
    />
  );
  const dates = [
    <DateBox
      key="from"
      label="From"
      value={range.from}
      onChange={(from) => from && onChange({ ...range, from })}
    />,
    <DateBox
      key="to"
      label="To"
      value={range.to}
      error={error}
      onChange={(to) => to && onChange({ ...range, to })}
    />,
  ];

  return useIsWide() ? (
    <Inline align="flex-end" justify="space-between">
      <Stack grow style={{ maxWidth: widths.form }}>
        <Columns>
          {period}
          {dates}
        </Columns>
      </Stack>
      {beside}
    </Inline>
  ) : (
    <>
      <Inline align="flex-end">
        <Stack grow>{period}</Stack>
        {beside}
      </Inline>
      {chosen === otherDates && <Columns>{dates}</Columns>}
    </>
  );
}
