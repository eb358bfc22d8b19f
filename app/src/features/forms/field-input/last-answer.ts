import type { StopField } from '@icm/domain/forms/resolve';
import type { Sample } from '@icm/domain/readings/reading';
import { newerOf, type History } from '@icm/domain/round-run/quick';
import { toInstant } from '@icm/domain/time/durations';
import type { Session } from '../../../session/session';
import { readLatest } from '../../readings/latest-rows';

export const asLastAnswer = (sample: Sample | null | undefined) =>
  sample ? { value: sample.value, at: toInstant(sample.at) } : undefined;

/** A point's newest reading of any source, or else what an earlier round answered. */
export const lastAnswerTo = (session: Session, { key, point }: StopField, history: History = {}) =>
  newerOf(asLastAnswer(point && readLatest(session, point.id)), history[key]);
