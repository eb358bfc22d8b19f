import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/tokens';
import { rangeOptions, type TrendRange } from './ranges';
import { TrendChart, type TrendChartProps } from './trend-chart';

/** The choice of range beside a heading, or under it and full width where there is no room. */
export const ChartHeader = ({ heading, children }: { heading: ReactNode; children: ReactNode }) => (
  <Inline wrap gap="md">
    {heading && <View style={{ flexGrow: 999, flexBasis: 220 }}>{heading}</View>}
    <View style={{ flexGrow: 1, maxWidth: '100%' }}>{children}</View>
  </Inline>
);

interface Props extends Pick<TrendChartProps, 'point' | 'height'> {
  initialRange?: TrendRange;
  heading?: ReactNode;
  /** Under the chart. */
  children?: ReactNode;
}

/** A trend chart in a card, with its four ranges. */
export function TrendCard({ initialRange = '7 d', heading, children, ...chart }: Props) {
  const [range, setRange] = useState(initialRange);
  return (
    <Card gap="sm" style={!children && { paddingBottom: space.xs }}>
      <ChartHeader heading={heading}>
        <Segmented<TrendRange>
          label="Range"
          options={rangeOptions}
          value={range}
          onChange={setRange}
        />
      </ChartHeader>
      <TrendChart {...chart} range={range} />
      {children}
    </Card>
  );
}
