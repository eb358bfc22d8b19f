import type { SensorMessage } from '@icm/domain/readings/ingest';
import { perServer } from '../../per-server';
import { SiteIntake } from './site-intake';

export interface Sender {
  siteId: string;
  /** The gateway secret that was shown, which must still be current when the readings commit. */
  secretId?: string;
}

/** The one way in for sensors' messages, whichever protocol brought them. */
export const intakeOf = perServer(({ database, bus, clock }) => {
  const intakes = new Map<string, SiteIntake>();
  // The database may have been restored meanwhile, and would then reuse its version numbers.
  const forgetSetups = () => intakes.forEach((intake) => intake.forgetSetup());
  bus.onLoss(forgetSetups);
  bus.onReconnect(forgetSetups);

  function intakeFor(siteId: string) {
    let intake = intakes.get(siteId);
    if (!intake) intakes.set(siteId, (intake = new SiteIntake(database.site(siteId))));
    return intake;
  }

  return {
    /**
     * Resolves once the readings and their alerts are on disk, to the indexes of the messages whose
     * sensor is not registered. After a failure, it is safe to submit the same messages again.
     */
    submit: ({ siteId, secretId }: Sender, messages: SensorMessage[]) =>
      intakeFor(siteId).submit(messages, clock.now(), secretId),

    /** The live sensors of a device, one for each channel. Device ids ignore case. */
    async sensorsOf(siteId: string, deviceId: string) {
      const setup = await intakeFor(siteId).currentSetup();
      return setup.channelsOf(deviceId).map(({ sensor }) => sensor);
    },
  };
});
