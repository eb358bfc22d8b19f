import type { OutputOf } from '@icm/domain/api/endpoint';
import { programs } from '@icm/domain/programs/program';
import { overdueMaintenance, type OverdueRow } from '@icm/domain/reports/waiting-work';
import { formatSiteDate } from '@icm/domain/time/site-time';
import { workStatusNames } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { days, JobsTable } from './jobs-table';
import { reportScreen } from './report-screen';
import { figure } from './wording';

const bands = [
  { label: '0–7', upTo: 7 },
  { label: '8–14', upTo: 14 },
  { label: '15–30', upTo: 30 },
  { label: '31–90', upTo: 90 },
  { label: 'Over 90', upTo: Infinity },
];
const bandOf = (row: OverdueRow) => bands.find(({ upTo }) => row.days_overdue <= upTo);

function stateOf({ deferred_until, status }: OverdueRow) {
  if (deferred_until) return `Deferred to ${formatSiteDate(deferred_until, 'dayAndMonth')}`;
  return status ? workStatusNames[status] : 'No order yet';
}

export const overdueFigure = ({ totals, rows: [oldest] }: OutputOf<typeof overdueMaintenance>) => ({
  value: figure(totals.overdue),
  hint: oldest ? `Oldest ${days(oldest.days_overdue)}` : 'All up to date',
});

export const OverdueReport = reportScreen({
  report: overdueMaintenance,
  follows: [workOrders, programs],
  figures: (data) => [
    { label: 'Overdue', ...overdueFigure(data) },
    {
      label: 'High or urgent',
      value: figure(
        data.rows.filter(({ priority }) => ['high', 'urgent'].includes(priority)).length,
      ),
      hint: 'By priority',
    },
    { label: 'Deferred', value: figure(data.totals.deferred), hint: 'Put off, still owed' },
    {
      label: 'Assets affected',
      value: figure(new Set(data.rows.map(({ asset_id }) => asset_id)).size),
      hint: 'With overdue work',
    },
  ],
  chart: ({ rows }) => ({
    title: 'Preventive jobs by days overdue',
    series: [{ name: 'Jobs', color: 'warning' }],
    bars: bands.map((band) => ({
      label: band.label,
      name: `${band.label} days overdue`,
      values: [rows.filter((row) => bandOf(row) === band).length],
    })),
    whenEmpty: 'Nothing was overdue.',
  }),
  Table: ({ data }) => (
    <JobsTable
      rows={data.rows}
      daysTitle="Overdue"
      daysOf={(row) => row.days_overdue}
      stateOf={stateOf}
      whenEmpty="No preventive work was overdue at the end of this range."
    />
  ),
});
