import { severitySchema } from '@icm/domain/alerts/alert';
import { formatNumber } from '@icm/domain/numbers/format-number';
import { alertCounts } from '@icm/domain/reports/alert-counts';
import { noFigure } from '@icm/domain/reports/report';
import { counted } from '@icm/domain/text/count';
import { conditions } from '../../ui/badge';
import { AlertTables } from './alert-tables';
import { reportScreen } from './report-screen';
import { barsByPeriod, figure } from './wording';

const severities = severitySchema.options;

export const AlertReport = reportScreen({
  report: alertCounts,
  // In a flood, the server has better things to do than recount it after every alert.
  follows: [],
  figures: ({ totals }) => [
    { label: 'Alerts', value: figure(totals.total), hint: counted(totals.alarm, 'alarm') },
    {
      label: 'Per 10 minutes',
      value: totals.rate_per_10_min === null ? noFigure : formatNumber(totals.rate_per_10_min),
      hint: counted(totals.floods, 'flood'),
    },
    {
      label: 'Chattering points',
      value: figure(totals.chattering_points),
      hint: '3 alerts in 60 s',
    },
    { label: 'Standing', value: figure(totals.standing), hint: 'Active over 24 h' },
  ],
  chart: ({ periods }) => ({
    title: 'Alerts raised, by peak severity',
    series: severities.map((each) => ({
      name: conditions[each].label,
      color: conditions[each].tone,
    })),
    bars: barsByPeriod(periods, severities),
    whenEmpty: 'No alerts were raised.',
  }),
  Table: AlertTables,
});
