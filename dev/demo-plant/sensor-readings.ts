import { alerts, type Alert } from '@icm/domain/alerts/alert';
import { acknowledgeAlerts } from '@icm/domain/alerts/commands';
import { isNotSeen, isOpen } from '@icm/domain/alerts/status';
import { listOf } from '@icm/domain/api/collection';
import type { IngestMessage } from '@icm/domain/readings/ingest';
import { day, hour, minute, second } from '@icm/domain/time/durations';
import type { Person } from '../api-client';
import { newSecret, uplink } from '../gateway/uplink';
import { sensorIntervalSeconds } from './equipment';
import type { Storyline } from './plant';
import { messagesAt, upsets } from './sensor-messages';

const interval = sensorIntervalSeconds * second;

async function acknowledge(person: Person, isWanted: (alert: Alert) => boolean, asset_id?: string) {
  const { items } = await person.call(listOf(alerts), { limit: 1000, asset_id });
  const wanted = items.filter(isWanted);
  if (wanted.length > 0) await person.call(acknowledgeAlerts, { alerts: wanted });
}

export const sensorReadings: Storyline = async (plant) => {
  const { admin, operators, start, end, sweep } = plant;
  const send = uplink(admin.address, await newSecret(admin, 'Works gateway'));

  let nextReport = start;
  async function reportUpTo(time: number) {
    const messages: IngestMessage[] = [];
    for (; nextReport <= time; nextReport += interval)
      messages.push(...messagesAt(plant, nextReport));
    await send(messages);
  }
  function reportEvery(step: number, from: number, to: number) {
    for (let time = from; time <= to; time += step) plant.at(time, () => reportUpTo(time));
  }

  // Quiet days are sent whole, for speed, so a sweep would find every sensor stale without this.
  plant.sweep = async (lane) => {
    await reportUpTo(plant.now());
    await sweep(lane);
  };
  reportEvery(day, start, end);
  reportEvery(interval, end - 12 * hour, end);

  for (const [index, { tag, ago, lasts, seen }] of upsets.entries()) {
    const began = end - ago;
    reportEvery(interval, began, began + lasts + 3 * interval);
    const operator = operators[index % operators.length] ?? operators[0];
    if (!seen) continue;
    plant.at(began + 7 * minute, () => acknowledge(operator, isOpen, plant.machine(tag).id));
  }

  const [onShift, beforeThem] = operators;
  plant.at(end - 12 * hour, async () => {
    await plant.sweep('analysis');
    await acknowledge(beforeThem, isNotSeen);
  });
  plant.at(end - 4 * hour, () => plant.sweep('watch'));

  // The hot blower and the failing bearing are left for the visitor to acknowledge.
  const [blower, pump] = [plant.machine('B202'), plant.machine('P101')];
  const isLeft = ({ asset_id, kind }: Alert) =>
    asset_id === pump.id || (asset_id === blower.id && kind === 'limit');
  plant.at(end - 25 * minute, async () => {
    await plant.sweep('analysis');
    await acknowledge(onShift, (alert) => isOpen(alert) && !isLeft(alert));
  });
};
