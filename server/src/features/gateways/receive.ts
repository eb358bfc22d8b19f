import {
  largestMessageBytes,
  readMessage,
  type Label,
  type Layout,
} from '@icm/domain/gateways/formats';
import {
  isUplink,
  messagesFor,
  spellingsOf,
  type Unusable,
  type Uplink,
} from '@icm/domain/gateways/uplink';
import { chunksOf } from '@icm/domain/lists/chunks';
import { largestBatch, type SensorMessage } from '@icm/domain/readings/ingest';
import type { Services } from '../../services';
import { intakeOf } from '../ingest/intake';
import { heardLogOf, type Source } from './heard-log';
import { withoutOldNews } from './retained';

const utf8 = new TextDecoder();

export const readBytes = (body: Buffer, layout: Layout, label?: Label): (Uplink | Unusable)[] =>
  body.length > largestMessageBytes
    ? [{ reason: `It is larger than ${largestMessageBytes / 2 ** 20} MB.` }]
    : readMessage(utf8.decode(body), layout, label);

const isReading = ({ value }: SensorMessage) => value !== null;

/** Resolves, to their count, once the readings in these messages are on disk. */
export async function receive(services: Services, source: Source, sent: (Uplink | Unusable)[]) {
  const [intake, heard] = [intakeOf(services), heardLogOf(services)];
  heard.noteActivity(source, sent.findLast((one) => 'reason' in one)?.reason);

  const sensorsOf = await intake.sensorsOf(source.siteId);
  const sensorsFor = ({ device_id }: Uplink) => spellingsOf(device_id).flatMap(sensorsOf);
  const uplinks = await withoutOldNews(services, source.siteId, sent.filter(isUplink), sensorsFor);
  const messages = uplinks.flatMap((uplink) => {
    const sensors = sensorsFor(uplink);
    const forSensors = messagesFor(uplink, sensors, services.clock.now());
    if (!forSensors.some(isReading)) heard.noteDevice(source, uplink, sensors.length > 0);
    return forSensors;
  });
  for (const part of chunksOf(messages, largestBatch)) await intake.submit(source, part);
  return messages.filter(isReading).length;
}
