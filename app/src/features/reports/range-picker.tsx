import type { ReactNode } from 'react';
import { DateBox } from '../../forms/date-boxes';
import { Picker } from '../../ui/inputs/picker';
import { Columns, Inline, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { widths } from '../../ui/tokens';
import { otherDates, periodNames, type useRange } from './use-range';

interface Props extends ReturnType<typeof useRange> {
  error?: string;
  /** Shares the first line. */
  beside: ReactNode;
}

const periods = periodNames.map((name) => ({ value: name, label: name }));

export function RangePicker({ range, period, choose, error, beside }: Props) {
  const isWide = useIsWide();
  const dates = [
    <DateBox
      key="from"
      label="From"
      value={range.from}
      onChange={(from) => from && choose(otherDates, { from })}
    />,
    <DateBox
      key="to"
      label="To"
      value={range.to}
      error={error}
      onChange={(to) => to && choose(otherDates, { to })}
    />,
  ];
  return (
    <>
      <Inline align="flex-end" justify="space-between">
        <Stack grow style={{ maxWidth: widths.form }}>
          <Columns>
            <Picker
              label="Period"
              options={periods}
              value={period}
              onChange={(name) => name && choose(name)}
            />
            {isWide && dates}
          </Columns>
        </Stack>
        {beside}
      </Inline>
      {!isWide && period === otherDates && <Columns>{dates}</Columns>}
    </>
  );
}
