import { minute, toInstant } from '@icm/domain/time/durations';
import { DateTimeBox } from '../../forms/date-boxes';
import { useSession } from '../../session/context';
import { Columns } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { rangeOptions, spanOf, type RangeName, type TrendRange } from './ranges';
import type { Span } from './series';

const options = [...rangeOptions, { value: 'custom', label: 'Custom' } as const];

/** The step of the time picker. */
const step = 15 * minute;

interface Props<Range> {
  range: Range;
  onChange: (range: Range) => void;
}

export function RangeChoice({ range, onChange }: Props<TrendRange>) {
  const { link } = useSession();

  function presentSpan() {
    const { from, to } = spanOf(range, link.now());
    return { from: Math.floor(from / step) * step, to: Math.ceil(to / step) * step };
  }

  return (
    <Segmented<RangeName | 'custom'>
      label="Range"
      options={options}
      value={typeof range === 'string' ? range : 'custom'}
      onChange={(choice) => onChange(choice === 'custom' ? presentSpan() : choice)}
    />
  );
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function SpanBoxes({ range: { from, to }, onChange }: Props<Span>) {
  const length = to - from;
  const setFrom = (at: number) => onChange({ from: at, to: at < to ? to : at + length });
  const setTo = (at: number) => onChange({ from: at > from ? from : at - length, to: at });
  return (
    <Columns minWidth={300}>
      <DateTimeBox
        label="From"
        value={toInstant(from)}
        onChange={(at) => at && setFrom(Date.parse(at))}
      />
      <DateTimeBox
        label="To"
        value={toInstant(to)}
        onChange={(at) => at && setTo(Date.parse(at))}
      />
    </Columns>
  );
}
