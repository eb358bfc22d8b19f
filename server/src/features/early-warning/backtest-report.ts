import { detect } from '@icm/domain/early-warning/detector';
import {
  freshState,
  isWatched,
  type Plan,
  type Warning,
} from '@icm/domain/early-warning/detector-state';
import { explainDeviation } from '@icm/domain/early-warning/explanation';
import { findingFrom } from '@icm/domain/early-warning/finding';
import { momentsOf } from '@icm/domain/early-warning/moments';
import { parameters } from '@icm/domain/early-warning/parameters';
import { counted } from '@icm/domain/text/count';
import { formatDuration, toInstant } from '@icm/domain/time/durations';
import { formatSiteTime } from '@icm/domain/time/site-time';
import { displayUnit } from '@icm/domain/units/units';
import type { Recording } from './recording-file';

/** Runs the detector over a recording. Without `learnRows`, it learns as a live asset does. */
export function backtest({ times, series }: Recording, learnRows?: number) {
  const plan: Plan = learnRows
    ? {
        learnUntil: times.toSorted((a, b) => a - b)[learnRows - 1] ?? Infinity,
        learningReadings: Math.min(learnRows, parameters.learningReadings),
      }
    : {};
  const state = freshState();
  return { state, warnings: detect(momentsOf(series), plan, state) };
}
type Outcome = ReturnType<typeof backtest>;

export const reportAsJson = (file: string, { warnings }: Outcome) =>
  JSON.stringify({
    file,
    warnings: warnings.map(({ raisedAt, clearedAt, deviations }) => ({
      raised_at: toInstant(raisedAt),
      cleared_at: clearedAt === null ? null : toInstant(clearedAt),
      points: deviations
        .filter(({ namedAt }) => namedAt === raisedAt)
        .map(({ pointId }) => pointId),
    })),
  });

const wording = {
  unit: displayUnit('', 'as_recorded'),
  timezone: 'UTC',
  timeStyle: 'dateAndTime',
} as const;
const when = (at: number) => formatSiteTime(at, wording.timezone, wording.timeStyle);
const pointsExplained = 3;

function describeWarning(warning: Warning, end: number): string[] {
  const { raisedAt, clearedAt, worsenedAt } = warning;
  const { points } = findingFrom(warning);
  const length = formatDuration((clearedAt ?? end) - raisedAt);
  const lasting = clearedAt === null ? `still on at the end, ${length} later` : `for ${length}`;
  const others = points.slice(pointsExplained).map(({ point_id }) => point_id);
  return [
    `${when(raisedAt)}, ${lasting}`,
    ...points
      .slice(0, pointsExplained)
      .map((one) => `  ${explainDeviation(one, { ...wording, name: one.point_id })}`),
    ...(others.length > 0 ? [`  Also: ${others.join(', ')}.`] : []),
    ...worsenedAt.map((at) => `  Much worse by ${when(at)}, when people would be told again.`),
  ];
}

export function reportInWords(file: string, { state, warnings }: Outcome, recording: Recording) {
  const { times, series, unreadCells } = recording;
  const stepsBack = times.filter((at, row) => at < (times[row - 1] ?? at)).length;
  const learnedUntil = state.points.filter(isWatched).map(({ watch }) => watch.learnedUntil);
  const unlearned = series.size - learnedUntil.length;
  return [
    `${file}: ${counted(times.length, 'row')}, ${counted(series.size, 'point')}. Times are UTC.`,
    unreadCells > 0 && `Left out ${counted(unreadCells, 'cell')} with no number.`,
    stepsBack > 0 &&
      `The clock steps back ${counted(stepsBack, 'time')}, so rows were sorted by time.`,
    unlearned > 0 && `${counted(unlearned, 'point')} had too little history to finish learning.`,
    learnedUntil.length > 0 &&
      `Learned until ${when(Math.min(...learnedUntil))}, then found ${counted(warnings.length, 'early warning')}.`,
    ...warnings.flatMap((warning) => describeWarning(warning, state.at ?? warning.raisedAt)),
  ]
    .filter(Boolean)
    .join('\n  ');
}
