import type { Collection } from '@icm/domain/api/collection';
import { lastDoneInFuture } from '@icm/domain/problems/work';
import { newProgramSchema, programWithDefaults } from '@icm/domain/programs/commands';
import { programs, programSchema, type Program } from '@icm/domain/programs/program';
import { CellError } from '../../../tables/rows';
import { calendarDate, choice, number, time, yesOrNo } from '../field';
import { mapInTurns } from '../job';
import { newRecords, recordKind } from '../record-kind';
import { checkStaysOnAsset } from '../references';
import { work, workDetails, workNames } from './work-fields';

const daysIn = { days: 1, weeks: 7, months: 30, years: 365 };

/** Other systems give an interval as a count and a unit. */
const withFrequency: Collection<
  Program & { frequency?: number; frequency_unit?: keyof typeof daysIn | 'hours' }
> = programs;

const unit = choice(
  { hours: 'Run hours', days: 'Days', weeks: 'Weeks', months: 'Months', years: 'Years' },
  {
    hours: 'hour, h',
    days: 'day, daily',
    weeks: 'week, weekly, wk',
    months: 'month, monthly, mon',
    years: 'year, yearly, annual, annually, yr',
  },
);

export const programKind = recordKind({
  ...work,
  collection: withFrequency,
  schema: newProgramSchema.safeExtend(programSchema.pick({ deferred_until: true }).partial().shape),
  fields: {
    ...workNames,
    interval_days: { codec: number, label: 'Interval in days', like: 'days, every days' },
    interval_hours: {
      codec: number,
      label: 'Interval in run hours',
      like: 'run hours, every hours',
    },
    frequency: { codec: number, isImportOnly: true, like: 'interval, every, cycle' },
    frequency_unit: {
      codec: unit,
      isImportOnly: true,
      like: 'frequnit, recurrence type, interval unit, unit',
    },
    lead_days: { codec: number, like: 'lead time' },
    last_done_at: {
      codec: time,
      label: 'Last done',
      like: 'last done, last completed, lastcompdate',
    },
    last_done_hours: { codec: number, label: 'Run hours when last done' },
    paused: { codec: yesOrNo },
    ...workDetails,
    deferred_until: { codec: calendarDate, isFromExport: true },
  },
  identities: [
    { field: 'title', of: ({ title, asset_id }) => [title, asset_id], shared: 'freely' },
  ],
  examples: [
    {
      asset: 'P101',
      title: 'Grease bearings',
      interval_days: 90,
      interval_hours: 2000,
      steps: 'Isolate the pump\nGrease both bearings',
      parts: '1 × Grease cartridge',
    },
  ],
  reconcile: (each, { now }) =>
    each((draft) => {
      const { values } = draft;
      const { frequency, frequency_unit, last_done_at = now } = values;
      checkStaysOnAsset(draft);
      if (last_done_at > now) throw new CellError(lastDoneInFuture().message, 'last_done_at');
      if (frequency_unit === 'hours') values.interval_hours ??= frequency;
      else if (frequency_unit) values.interval_days ??= (frequency ?? 1) * daysIn[frequency_unit];
    }),
  async recordsFor(inputs, { now, directory }) {
    const records = await mapInTurns(inputs, (input) =>
      programWithDefaults(input, now, directory.assets.get(input.asset_id)?.run_hours ?? null),
    );
    return [newRecords(programs, records)];
  },
});
