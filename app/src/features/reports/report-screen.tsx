import type { Collection } from '@icm/domain/api/collection';
import { dateRangeSchema, type DateRange } from '@icm/domain/reports/range';
import type { Report } from '@icm/domain/reports/report';
import Share from 'lucide-react-native/icons/share';
import { useState, type ComponentProps, type ComponentType } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { z } from 'zod';
import { Screen } from '../../navigation/screen';
import { ServerData, useServerData, useShareFile } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Stat } from '../../ui/facts';
import { Columns, Inline, Stack } from '../../ui/layout';
import { MostTextScale, useIsWide } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { textScales } from '../../ui/tokens';
import { BarChart, type Chart } from './bar-chart';
import { RangePicker } from './range-picker';
import { useRange } from './use-range';

export interface TableProps<Data> {
  data: Data;
  range: DateRange;
}

interface ReportView<Output extends z.ZodType> {
  report: Report<Output>;
  /** The collections whose changes refresh it. */
  follows: Collection[];
  figures: (data: z.output<Output>) => ComponentProps<typeof Stat>[];
  chart: (data: z.output<Output>) => Chart;
  Table: ComponentType<TableProps<z.output<Output>>>;
}

const halves = optionsFrom({ summary: 'Summary', table: 'Table' });
const heightForBothHalves = 760;

/** A card must be wide enough that a figure such as "112,480 h" is never broken. */
const widthFor = ({ value }: { value: string }) => Math.max(140, 34 + 17 * value.length);

/** Makes a report's screen: its range, its figures and chart, and its table. */
export function reportScreen<Output extends z.ZodType>(view: ReportView<Output>) {
  const { report, follows, Table } = view;

  function Summary({ data }: { data: z.output<Output> }) {
    const isWide = useIsWide();
    const figures = view.figures(data);
    const Frame = isWide ? Inline : Stack;
    return (
      <Frame gap="md" align="stretch">
        <View style={isWide && { flex: 2, maxWidth: 440 }}>
          <Columns minWidth={Math.max(...figures.map(widthFor))}>
            {figures.map((figure) => (
              <Stat key={figure.label} {...figure} />
            ))}
          </Columns>
        </View>
        <View style={isWide && { flex: 2 }}>
          <MostTextScale value={textScales.bar}>
            <BarChart {...view.chart(data)} />
          </MostTextScale>
        </View>
      </Frame>
    );
  }

  return function ReportScreen() {
    const [isWide, share] = [useIsWide(), useShareFile()];
    const showsBoth = useWindowDimensions().height >= heightForBothHalves && isWide;
    const [half, setHalf] = useState('summary');
    const { range, ...choice } = useRange();
    const error = dateRangeSchema.safeParse(range).error?.issues[0]?.message;
    const query = useServerData(report, range, { follows, enabled: !error });

    const body = (data: z.output<Output>) =>
      showsBoth || half === 'table' ? (
        <>
          {showsBoth && <Summary data={data} />}
          <Table data={data} range={range} />
        </>
      ) : (
        <ScrollView tabIndex={0}>
          <Summary data={data} />
        </ScrollView>
      );

    return (
      <Screen
        scroll={false}
        {...(isWide ? { title: report.summary } : { eyebrow: 'Reports' })}
        actions={
          <Button
            label="Export CSV"
            icon={Share}
            disabled={Boolean(error)}
            onPress={() => share(report, { ...range, format: 'csv' })}
          />
        }
      >
        <RangePicker
          range={range}
          {...choice}
          error={error}
          beside={
            !showsBoth && (
              <Segmented label="Show" options={halves} value={half} onChange={setHalf} />
            )
          }
        />
        {!error && <ServerData query={query}>{body}</ServerData>}
      </Screen>
    );
  };
}
