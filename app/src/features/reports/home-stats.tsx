import type { Collection } from '@icm/domain/api/collection';
import { programs } from '@icm/domain/programs/program';
import { lastDays } from '@icm/domain/reports/range';
import { noFigure, type Report } from '@icm/domain/reports/report';
import { roundCompliance } from '@icm/domain/reports/round-compliance';
import { overdueMaintenance } from '@icm/domain/reports/waiting-work';
import { rounds } from '@icm/domain/rounds/round';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { View, type ViewStyle } from 'react-native';
import type { z } from 'zod';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useServerData } from '../../session/server-data';
import { Stat } from '../../ui/facts';
import { complianceFigure } from './compliance-report';
import { overdueFigure } from './overdue-report';
import { useToday } from './use-range';

/** Makes a tile with a report's main figure for the last 7 days, which opens that report. */
function weekStat<Output extends z.ZodType>(
  label: string,
  report: Report<Output>,
  follows: Collection[],
  figureOf: (data: z.output<Output>) => { value: string; hint: string },
) {
  return function WeekStat({ style }: { style: ViewStyle }) {
    const [go, mayRead] = [useGo(), useCan(report)];
    const { from, to } = lastDays(7, useToday());
    const { data, error } = useServerData(report, { from, to }, { follows, enabled: mayRead });
    if (!mayRead) return null;
    const unknown = { value: noFigure, hint: error ? 'Needs a connection' : 'Loading' };
    return (
      <View style={style}>
        <Stat
          label={label}
          {...(data === undefined ? unknown : figureOf(data))}
          onPress={() => go.to(`/reports/${report.slug}?from=${from}&to=${to}`)}
        />
      </View>
    );
  };
}

export const ComplianceStat = weekStat(
  'Round compliance, 7 days',
  roundCompliance,
  [rounds],
  complianceFigure,
);

export const OverdueStat = weekStat(
  'Overdue preventive work',
  overdueMaintenance,
  [workOrders, programs],
  overdueFigure,
);
