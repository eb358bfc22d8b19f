import { updateAsset } from '@icm/domain/assets/commands';
import { createPoint } from '@icm/domain/points/commands';
import { createHourMeter } from '@icm/domain/run-hours/commands';
import { takeReading } from '@icm/domain/submissions/take-reading';
import { day, hour } from '@icm/domain/time/durations';
import { chance, type DemoPlant } from './plant';

export const hoursOf = (tag: string, sinceStartMs: number) =>
  Math.round(
    4000 + 30_000 * chance(tag, 'age') + ((0.55 + 0.4 * chance(tag, 'duty')) * sinceStartMs) / hour,
  );

/** Each week an operator reads the blowers' hour meters, and the planner enters the pumps' hours. */
export async function keepRunHours({ machines, planner, operators, start, end, at }: DemoPlant) {
  for (const { id, tag } of machines.filter((machine) => /^(P1|B2)/.test(machine.tag))) {
    const enter = (run_hours: number): Promise<unknown> =>
      planner.call(updateAsset, { id, run_hours });
    await enter(hoursOf(tag, 0));

    let record = enter;
    if (tag.startsWith('B')) {
      const { id: point_id } = await planner.call(createPoint, {
        asset_id: id,
        name: 'Hours run',
        unit: 'h',
      });
      await planner.call(createHourMeter, { point_id });
      record = (value) => operators[1].call(takeReading, { point_id, value });
    }
    for (let time = end - 2 * hour; time > start; time -= 7 * day) {
      const hasExtraDigit = tag === 'B203' && time > end - day;
      at(time, () => record(hoursOf(tag, time - start) * (hasExtraDigit ? 10 : 1)));
    }
  }
}
