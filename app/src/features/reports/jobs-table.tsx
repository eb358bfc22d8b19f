import type { OverdueRow } from '@icm/domain/reports/waiting-work';
import { counted } from '@icm/domain/text/count';
import { priorityNames, workOrderCode } from '@icm/domain/work-orders/wording';
import { prioritySchema } from '@icm/domain/work-orders/work-order';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { figureColumn, Headline, nameColumn, ReportTable } from './report-table';

type Job = Pick<
  OverdueRow,
  'work_order_id' | 'number' | 'title' | 'asset' | 'tag' | 'priority' | 'assignee'
> & { program_id?: string | null; due_at: string | null };

interface Props<Row> {
  rows: Row[];
  /** The title of the column that says how long each job has waited. */
  daysTitle: string;
  daysOf: (row: Row) => number;
  stateOf: (row: Row) => string;
  whenEmpty: string;
}

const codeOf = (job: Job) => (job.number === null ? null : workOrderCode(job));
export const days = (count: number | null) => counted(count ?? 0, 'day');

/** The table of the two reports whose rows are jobs that wait. */
export function JobsTable<Row extends Job>({ daysTitle, daysOf, stateOf, ...table }: Props<Row>) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  return (
    <ReportTable<Row>
      {...table}
      row={(job) => ({
        title: job.title,
        subtitle: [codeOf(job), job.asset, stateOf(job)],
        trailing: <Headline>{days(daysOf(job))}</Headline>,
      })}
      columns={[
        nameColumn('Work', (job) => [job.title, codeOf(job)]),
        { title: 'Asset', flex: 1.6, value: (job) => job.asset },
        {
          title: 'Priority',
          flex: 0.7,
          value: (job) => prioritySchema.options.indexOf(job.priority),
          cell: (job) => priorityNames[job.priority],
        },
        { title: 'Assignee', value: (job) => job.assignee },
        { title: 'Status today', flex: 1.3, value: stateOf },
        {
          title: 'Due',
          value: (job) => job.due_at,
          cell: (job) => job.due_at && siteTime(job.due_at, 'date'),
        },
        { ...figureColumn(daysTitle, daysOf, days), flex: 0.7 },
      ]}
      onPress={({ work_order_id, program_id }) =>
        go.to(
          work_order_id ? addresses.workOrder(work_order_id) : addresses.program(program_id ?? ''),
        )
      }
    />
  );
}
