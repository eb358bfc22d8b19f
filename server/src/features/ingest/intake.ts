import type { SensorMessage } from '@icm/domain/readings/ingest';
import { perServer } from '../../per-server';
import { SiteIntake } from './site-intake';

export interface Sender {
  siteId: string;
  /** The gateway secret that was shown, which must still be current when the readings commit. */
  secretId?: string;
}

type Listener = (sender: Sender, message: SensorMessage) => void;

/** The one way in for sensors' messages, whichever protocol brought them. */
export const intakeOf = perServer(({ database, bus, clock }) => {
  const intakes = new Map<string, SiteIntake>();
  const unregisteredListeners: Listener[] = [];
  // The database may have been restored meanwhile, and would then reuse its version numbers.
  const forgetAll = () => intakes.forEach((intake) => intake.forget());
  bus.onLoss(forgetAll);
  bus.onReconnect(forgetAll);

  function intakeFor(siteId: string) {
    let intake = intakes.get(siteId);
    if (!intake) intakes.set(siteId, (intake = new SiteIntake(database, siteId)));
    return intake;
  }

  return {
    /**
     * Resolves once the readings and their alerts are on disk, to the indexes of the messages whose
     * sensor is not registered. After a failure, it is safe to submit the same messages again.
     */
    async submit(sender: Sender, messages: SensorMessage[]) {
      const unknown = await intakeFor(sender.siteId).submit(messages, clock.now(), sender.secretId);
      for (const message of unknown.flatMap((place) => messages[place] ?? []))
        unregisteredListeners.forEach((listener) => listener(sender, message));
      return unknown;
    },

    /** The sender waits for the listener, so it has to be quick. */
    onUnregistered: (listener: Listener) => void unregisteredListeners.push(listener),

    /** Gives a function from a device's id, in any case, to its live sensors. */
    async sensorsOf(siteId: string) {
      const setup = await intakeFor(siteId).currentSetup();
      return (deviceId: string) => setup.channelsOf(deviceId).map(({ sensor }) => sensor);
    },
  };
});
