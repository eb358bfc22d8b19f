import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateBox } from '../../forms/date-boxes';
import { Picker } from '../../ui/inputs/picker';
import { Columns, Inline } from '../../ui/layout';
import { useIsWide, useTextScale } from '../../ui/room';
import { widths } from '../../ui/tokens';
import { otherDates, periodNames, type useRange } from './use-range';

interface Props extends ReturnType<typeof useRange> {
  error?: string;
  /** Shares the first line, if there is room. */
  beside: ReactNode;
}

const leastPeriodWidth = 150;
const periods = periodNames.map((name) => ({ value: name, label: name }));

export function RangePicker({ range, period, choose, error, beside }: Props) {
  const [isWide, scale] = [useIsWide(), useTextScale()];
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
  const picker = (
    <Picker
      label="Period"
      options={periods}
      value={period}
      onChange={(name) => name && choose(name)}
    />
  );
  return (
    <>
      <Inline wrap align="flex-end" justify="space-between">
        <View
          style={{
            flexGrow: 1,
            flexShrink: 1,
            flexBasis: leastPeriodWidth * scale,
            maxWidth: widths.form,
          }}
        >
          <Columns>
            {picker}
            {isWide && dates}
          </Columns>
        </View>
        {beside}
      </Inline>
      {!isWide && period === otherDates && <Columns>{dates}</Columns>}
    </>
  );
}
