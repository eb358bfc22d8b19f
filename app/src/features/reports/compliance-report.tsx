import type { OutputOf } from '@icm/domain/api/endpoint';
import {
  listJudgedRounds,
  outcomeNames,
  outcomeSchema,
  roundCompliance,
  type ComplianceRow,
  type Outcome,
} from '@icm/domain/reports/round-compliance';
import { rounds } from '@icm/domain/rounds/round';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useSiteTime } from '../../session/hooks';
import { Badge, type Tone } from '../../ui/badge';
import { Segmented } from '../../ui/segmented';
import { useServerPages } from '../../session/server-pages';
import { useUserName } from '../users/people';
import { reportScreen, type TableProps } from './report-screen';
import {
  figureColumn,
  Headline,
  nameColumn,
  RecordsDialog,
  ReportTable,
  type BehindRow,
} from './report-table';
import { barsByPeriod, figure, percent } from './wording';

type Compliance = OutputOf<typeof roundCompliance>;

const tones: Partial<Record<Outcome, Tone>> = { late: 'warning', missed: 'alarm' };

function RoundsOfRoute({ row, range, onClose }: BehindRow<ComplianceRow>) {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const [outcome, setOutcome] = useState<Outcome>();
  const outcomes = outcomeSchema.options
    .filter((value) => row[value] > 0)
    .map((value) => ({ value, label: outcomeNames[value] }));
  return (
    <RecordsDialog
      title={row.route}
      pages={useServerPages(listJudgedRounds, { ...range, route_id: row.route_id, outcome })}
      row={(round) => ({
        title: siteTime(round.due_at, 'dateAndTime'),
        subtitle: nameOf(round.submitted_by ?? round.assignee_id) ?? 'Unassigned',
        trailing: <Badge label={outcomeNames[round.outcome]} tone={tones[round.outcome]} />,
      })}
      addressOf={({ id, submission_id }) =>
        submission_id ? addresses.submission(submission_id) : addresses.round(id)
      }
      onClose={onClose}
    >
      <Segmented<Outcome | undefined>
        label="Outcome"
        options={[{ value: undefined, label: 'All' }, ...outcomes]}
        value={outcome}
        onChange={setOutcome}
      />
    </RecordsDialog>
  );
}

function Table({ data, range }: TableProps<Compliance>) {
  const [open, setOpen] = useState<ComplianceRow>();
  return (
    <>
      <ReportTable<ComplianceRow>
        rows={data.rows}
        row={(row) => ({
          title: row.route,
          subtitle: [
            `${row.on_time} of ${row.due} on time`,
            `${row.late} late`,
            `${row.missed} missed`,
          ],
          trailing: <Headline>{percent(row.compliance_pct)}</Headline>,
        })}
        columns={[
          nameColumn('Route', (row) => [row.route, null]),
          figureColumn('Compliance', (row) => row.compliance_pct, percent),
          figureColumn('Due', (row) => row.due),
          figureColumn('On time', (row) => row.on_time),
          figureColumn('Late', (row) => row.late),
          figureColumn('Missed', (row) => row.missed),
          figureColumn('Done early', (row) => row.early),
          figureColumn('Skipped stops', (row) => row.skipped_stops),
          figureColumn('Carried values', (row) => row.carried_values),
        ]}
        onPress={setOpen}
        whenEmpty="No rounds were due in this range."
      />
      {open && <RoundsOfRoute row={open} range={range} onClose={() => setOpen(undefined)} />}
    </>
  );
}

export const complianceFigure = ({ totals }: Compliance) => ({
  value: percent(totals.compliance_pct),
  hint: `${figure(totals.on_time)} of ${figure(totals.due)} on time`,
});

export const ComplianceReport = reportScreen({
  report: roundCompliance,
  follows: [rounds],
  figures: (data) => [
    { label: 'Compliance', ...complianceFigure(data) },
    {
      label: 'Missed',
      value: figure(data.totals.missed),
      hint: `${figure(data.totals.open)} still open`,
    },
    {
      label: 'Late',
      value: figure(data.totals.late),
      hint: `${figure(data.totals.early)} done early`,
    },
    {
      label: 'Skipped stops',
      value: figure(data.totals.skipped_stops),
      hint: counted(data.totals.carried_values, 'carried value'),
    },
  ],
  chart: ({ periods }) => ({
    title: 'Rounds due',
    series: [
      { name: outcomeNames.on_time, color: 'edge' },
      { name: outcomeNames.late, color: 'warning' },
      { name: outcomeNames.missed, color: 'alarm' },
    ],
    bars: barsByPeriod(periods, ['on_time', 'late', 'missed']),
    whenEmpty: 'No rounds were due.',
  }),
  Table,
});
