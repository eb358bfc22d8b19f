import { backlog } from '@icm/domain/reports/waiting-work';
import { workStatusNames } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { days, JobsTable } from './jobs-table';
import { reportScreen } from './report-screen';
import { barsByPeriod, figure, hours } from './wording';

export const BacklogReport = reportScreen({
  report: backlog,
  follows: [workOrders],
  figures: ({ totals, rows: [oldest] }) => [
    { label: 'Backlog', value: figure(totals.backlog), hint: `${figure(totals.overdue)} overdue` },
    {
      label: 'Estimated work',
      value: hours(totals.estimated_hours),
      hint: oldest ? `Oldest ${days(oldest.age_days)}` : 'Nothing waits',
    },
    { label: 'Opened', value: figure(totals.opened), hint: 'In this range' },
    { label: 'Finished', value: figure(totals.finished), hint: 'Done or cancelled' },
  ],
  chart: ({ periods }) => ({
    title: 'Backlog over time',
    series: [{ name: 'Unfinished orders', color: 'edge' }],
    bars: barsByPeriod(periods, ['backlog']),
    whenEmpty: 'No work was waiting.',
  }),
  Table: ({ data }) => (
    <JobsTable
      rows={data.rows}
      daysTitle="Age"
      daysOf={(row) => row.age_days}
      stateOf={(row) => workStatusNames[row.status]}
      whenEmpty="No work was waiting at the end of this range."
    />
  ),
});
