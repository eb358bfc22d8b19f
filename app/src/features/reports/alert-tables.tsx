import { severityNames, severitySchema } from '@icm/domain/alerts/alert';
import type { OutputOf } from '@icm/domain/api/endpoint';
import {
  listCountedAlerts,
  type alertCounts,
  type AlertCountRow,
  type Flood,
} from '@icm/domain/reports/alert-counts';
import type { DateRange } from '@icm/domain/reports/range';
import { counted } from '@icm/domain/text/count';
import { formatDuration, hour } from '@icm/domain/time/durations';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { ConditionBadge, ConditionMark } from '../../ui/badge';
import { Picker } from '../../ui/inputs/picker';
import { Inline } from '../../ui/layout';
import { useIsWide } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { useServerPages } from '../../session/server-pages';
import type { TableProps } from './report-screen';
import {
  figureColumn,
  Headline,
  nameColumn,
  RecordsDialog,
  ReportTable,
  type BehindRow,
} from './report-table';
import { figure, percent } from './wording';

type Props = TableProps<OutputOf<typeof alertCounts>>;

const lasted = (from: string, to: string) => formatDuration(Date.parse(to) - Date.parse(from));

function AlertsOfPoint({ row, range, onClose }: BehindRow<AlertCountRow>) {
  const siteTime = useSiteTime();
  return (
    <RecordsDialog
      title={`${row.asset} · ${row.point}`}
      pages={useServerPages(listCountedAlerts, { ...range, point_id: row.point_id })}
      row={({ raised_at, cleared_at, severity }) => ({
        title: siteTime(raised_at, 'dateAndTime'),
        subtitle: cleared_at ? `Cleared after ${lasted(raised_at, cleared_at)}` : 'Active',
        trailing: <ConditionBadge condition={severity} />,
      })}
      addressOf={({ id }) => addresses.alert(id)}
      onClose={onClose}
    />
  );
}

function Points({
  range,
  ...table
}: {
  rows: AlertCountRow[];
  range: DateRange;
  whenEmpty: string;
}) {
  const [open, setOpen] = useState<AlertCountRow>();
  return (
    <>
      <ReportTable<AlertCountRow>
        {...table}
        row={(row) => ({
          title: row.asset,
          subtitle: [
            row.point,
            row.alarm > 0 && counted(row.alarm, 'alarm'),
            row.chattering > 0 && 'Chattering',
          ],
          trailing: <Headline>{figure(row.total)}</Headline>,
        })}
        columns={[
          nameColumn('Point', (row) => [row.asset, row.point]),
          figureColumn('Alerts', (row) => row.total),
          figureColumn('Share', (row) => row.share_pct, percent),
          ...severitySchema.options.map((severity) =>
            figureColumn<AlertCountRow>(severityNames[severity], (row) => row[severity]),
          ),
          figureColumn('Chattered', (row) => row.chattering),
        ]}
        onPress={setOpen}
      />
      {open && <AlertsOfPoint row={open} range={range} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function AlertsOfFlood({ row: { began_at, ended_at }, range, onClose }: BehindRow<Flood>) {
  const siteTime = useSiteTime();
  return (
    <RecordsDialog
      title={`Flood of ${siteTime(began_at, 'dateAndTime')}`}
      pages={useServerPages(listCountedAlerts, { ...range, began_at, ended_at })}
      row={({ asset, point, raised_at, severity }) => ({
        title: asset,
        subtitle: [point, siteTime(raised_at, 'time')],
        trailing: <ConditionBadge condition={severity} />,
      })}
      addressOf={({ id }) => addresses.alert(id)}
      onClose={onClose}
    />
  );
}

function Floods({ data, range }: Props) {
  const siteTime = useSiteTime();
  const [open, setOpen] = useState<Flood>();
  return (
    <>
      <ReportTable<Flood>
        rows={data.floods}
        row={({ began_at, ended_at, count }) => ({
          title: siteTime(began_at, 'dateAndTime'),
          subtitle: `Lasted ${lasted(began_at, ended_at)}`,
          trailing: <Headline>{counted(count, 'alert')}</Headline>,
        })}
        onPress={setOpen}
        whenEmpty="There were never more than 10 alerts in 10 minutes."
      />
      {open && <AlertsOfFlood row={open} range={range} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function Standing({ data }: Props) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  return (
    <ReportTable
      rows={data.standing}
      row={(alert) => ({
        leading: <ConditionMark condition={alert.severity} />,
        title: `${alert.asset} · ${alert.point}`,
        subtitle: [
          `${severityNames[alert.severity]} from ${siteTime(alert.raised_at, 'dateAndTime')}`,
          alert.cleared_at ? 'Cleared' : 'Still active',
        ],
        trailing: <Headline>{formatDuration(alert.hours * hour)}</Headline>,
      })}
      onPress={({ id }) => go.to(addresses.alert(id))}
      whenEmpty="No alert stood for more than 24 hours."
    />
  );
}

const views = optionsFrom({
  worst: 'Ten worst',
  all: 'All points',
  floods: 'Floods',
  chattering: 'Chattering',
  standing: 'Standing',
});

export function AlertTables(props: Props) {
  const { data, range } = props;
  const isWide = useIsWide();
  const [view, setView] = useState('worst');
  return (
    <>
      {isWide ? (
        <Inline>
          <Segmented label="List" options={views} value={view} onChange={setView} />
        </Inline>
      ) : (
        <Picker
          label="List"
          options={views}
          value={view}
          onChange={(name) => name && setView(name)}
        />
      )}
      {(view === 'worst' || view === 'all') && (
        <Points
          rows={view === 'all' ? data.rows : data.worst_points}
          range={range}
          whenEmpty="No alerts were raised in this range."
        />
      )}
      {view === 'chattering' && (
        <Points
          rows={data.rows.filter(({ chattering }) => chattering > 0)}
          range={range}
          whenEmpty="No point raised 3 alerts in 60 seconds."
        />
      )}
      {view === 'floods' && <Floods {...props} />}
      {view === 'standing' && <Standing {...props} />}
    </>
  );
}
