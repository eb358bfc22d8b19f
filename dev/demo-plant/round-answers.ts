import type { Answer, StopEntry } from '@icm/domain/forms/answer';
import { pickableAnswers, type FormField } from '@icm/domain/forms/field';
import { isWaivedWhileStopped } from '@icm/domain/forms/rules';
import { breachOf } from '@icm/domain/points/limits';
import { toInstant } from '@icm/domain/time/durations';
import type { Machine } from './equipment';
import { chance } from './plant';
import { valueAt } from './signals';

const standbyTags = ['P104', 'P505'];

const remarks: Record<string, string> = {
  leak: 'Slow drip. Tightened it and wiped down.',
  oil: 'Topped up with half a litre.',
  rake: 'Weed after the rain. Cleared by hand.',
  bed: 'Crack along the east wall. Asked for a backwash.',
  gearbox: 'A rumble at the output shaft. The oil level is fine.',
  belts: 'Squeals on starting. Tightened by a turn.',
  selector: 'Left in manual after the service. Put back to auto.',
};

export interface Visit {
  machine: Machine;
  time: number;
  present: number;
  /** Makes its checks come out abnormal, whatever the odds. */
  findsFault?: boolean;
  /** Makes the first of its numbers too high by this much. */
  misreadBy?: number;
  leakPhotoId: string;
}

const isAbnormal = (key: string, { machine, time, findsFault }: Visit) =>
  findsFault || chance(machine.tag, key, time) < 0.012;

function answerTo(field: FormField, visit: Visit): Answer {
  const { machine, time, present, misreadBy = 0 } = visit;
  const point = machine.points.find(({ name }) => name === field.point_name);
  if (point) {
    const value = valueAt(point, time, present, point === machine.points[0] ? misreadBy : 0);
    return { value, comment: breachOf(value, point) && 'Rechecked. Told control room.' };
  }
  if (field.kind === 'photo')
    return { value: isAbnormal('leak', visit) ? [visit.leakPhotoId] : null };
  const [abnormal] = field.abnormal;
  if (abnormal !== undefined && isAbnormal(field.key, visit)) {
    return { value: abnormal, comment: remarks[field.key] };
  }
  return {
    value: pickableAnswers(field).find((answer) => !field.abnormal.includes(answer)) ?? null,
  };
}

/** What an operator enters at one machine. */
export function entryAt(fields: FormField[], visit: Visit): Omit<StopEntry, 'stop_id'> {
  const { machine, time } = visit;
  const luck = chance(machine.tag, 'visit', time);
  if (luck < 0.012 && !visit.findsFault && !visit.misreadBy)
    return { skip_reason: 'Area barriered off', answers: {} };
  const not_running = standbyTags.includes(machine.tag);
  const asked = fields.filter((field) => !isWaivedWhileStopped(field, { not_running }));
  const answers = asked.map((field): [string, Answer] => [
    field.key,
    { ...answerTo(field, visit), entered_at: toInstant(time) },
  ]);
  return {
    presence: luck > 0.93 ? 'typed' : 'scanned',
    not_running,
    answers: Object.fromEntries(answers),
  };
}
