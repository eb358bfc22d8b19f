import type { SensorMessage } from '@icm/domain/readings/ingest';
import type { Heard } from './sensor-readings';
import type { SiteSetup } from './site-setup';

/** Messages of one sender that are committed together. */
export class Parcel {
  heard: Heard[] = [];
  /** Places in `messages` whose sensor is not registered. */
  unknown: number[] = [];
  private wiredFor?: symbol;

  constructor(
    readonly messages: SensorMessage[],
    readonly receivedAt: number,
    readonly secretId: string | undefined,
    readonly sender: { resolve(unknown: number[]): void; reject(error: unknown): void },
  ) {}

  /** Finds the messages' sensors. It is done on arrival, and under the lock only after a change. */
  wire(setup: SiteSetup) {
    if (this.wiredFor === setup.edition) return;
    const { messages, receivedAt } = this;
    this.wiredFor = setup.edition;
    this.heard = [];
    this.unknown = [];
    messages.forEach((message, place) => {
      const wiring = setup.wiringOf(message);
      if (!wiring) this.unknown.push(place);
      else this.heard.push({ message, receivedAt, sensor: wiring.sensor, point: wiring.point });
    });
  }
}
