import type { OutputOf } from '@icm/domain/api/endpoint';
import { hoursBasisNames, listFailures, mtbf, type MtbfRow } from '@icm/domain/reports/mtbf';
import { counted } from '@icm/domain/text/count';
import { failureModeNames } from '@icm/domain/work-orders/failure-modes';
import { formatMinutes, workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { Stack } from '../../ui/layout';
import { useIsCramped } from '../../ui/room';
import { Hint } from '../../ui/text';
import { useServerPages } from '../../session/server-pages';
import { reportScreen, type TableProps } from './report-screen';
import {
  figureColumn,
  Headline,
  nameColumn,
  RecordsDialog,
  ReportTable,
  type BehindRow,
} from './report-table';
import { figure, hours } from './wording';

const assetsInChart = 5;

function FailuresOfAsset({ row, range, onClose }: BehindRow<MtbfRow>) {
  const siteTime = useSiteTime();
  return (
    <RecordsDialog
      title={`Failures of ${row.asset}`}
      pages={useServerPages(listFailures, { ...range, asset_id: row.asset_id })}
      row={(failure) => ({
        title: failure.title,
        subtitle: [
          workOrderCode(failure),
          siteTime(failure.failed_at, 'date'),
          failure.failure_mode && failureModeNames[failure.failure_mode],
        ],
        trailing: <Headline>{formatMinutes(failure.downtime_min)}</Headline>,
      })}
      addressOf={({ id }) => addresses.workOrder(id)}
      onClose={onClose}
    />
  );
}

function Table({ data, range }: TableProps<OutputOf<typeof mtbf>>) {
  const [go, isCramped] = [useGo(), useIsCramped()];
  const [open, setOpen] = useState<MtbfRow>();
  return (
    <>
      <ReportTable<MtbfRow>
        rows={data.rows}
        row={(row) => ({
          title: row.asset,
          subtitle: `${counted(row.failures, 'failure')} in ${figure(row.operating_hours)} ${hoursBasisNames[row.hours_basis].toLowerCase()}`,
          trailing: (
            <Stack gap="none" align={isCramped ? 'flex-start' : 'flex-end'}>
              <Headline>{hours(row.mtbf_hours)}</Headline>
              {row.failures > 0 && <Hint>MTTR {hours(row.mttr_hours)}</Hint>}
            </Stack>
          ),
        })}
        columns={[
          nameColumn('Asset', (row) => [row.asset, row.tag]),
          figureColumn('MTBF', (row) => row.mtbf_hours, hours),
          figureColumn('MTTR', (row) => row.mttr_hours, hours),
          figureColumn('Failures', (row) => row.failures),
          figureColumn('Downtime', (row) => row.downtime_hours, hours),
          figureColumn('Operating time', (row) => row.operating_hours, hours),
          {
            title: 'Based on',
            alignRight: true,
            value: (row) => row.hours_basis,
            cell: (row) => <Hint>{hoursBasisNames[row.hours_basis]}</Hint>,
          },
        ]}
        onPress={(row) => (row.failures > 0 ? setOpen(row) : go.to(addresses.asset(row.asset_id)))}
        whenEmpty="There are no assets to report on."
      />
      {open && <FailuresOfAsset row={open} range={range} onClose={() => setOpen(undefined)} />}
    </>
  );
}

export const MtbfReport = reportScreen({
  report: mtbf,
  follows: [workOrders],
  figures: ({ totals, rows: [worst] }) => [
    {
      label: 'Shortest MTBF',
      value: hours(worst?.mtbf_hours ?? null),
      hint: worst?.failures ? worst.asset : 'No failures',
    },
    { label: 'Mean time to repair', value: hours(totals.mttr_hours), hint: 'Over all failures' },
    {
      label: 'Failures',
      value: figure(totals.failures),
      hint: `On ${counted(totals.failed_assets, 'asset')}`,
    },
    { label: 'Downtime', value: hours(totals.downtime_hours), hint: 'From failures' },
  ],
  chart: ({ rows }) => ({
    title: 'Shortest time between failures',
    series: [{ name: 'MTBF in hours', color: 'edge' }],
    bars: rows
      .slice(0, assetsInChart)
      .flatMap(({ tag, asset, mtbf_hours }) =>
        mtbf_hours === null ? [] : [{ label: tag, name: asset, values: [mtbf_hours] }],
      ),
    whenEmpty: 'No corrective work had downtime.',
  }),
  Table,
});
