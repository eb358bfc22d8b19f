import { randomBytes, X509Certificate } from 'node:crypto';
import { brokers, mostBrokers, type Broker } from '@icm/domain/gateways/broker';
import { createBroker, deleteBroker, updateBroker } from '@icm/domain/gateways/commands';
import {
  impossibleBrokerAddress,
  passwordNeededAgain,
  passwordWithoutUser,
  tooManyBrokers,
  unreadableCertificate,
} from '@icm/domain/problems/gateways';
import { sql } from 'kysely';
import type { SiteWriter } from '../../db/site-writer';
import { onCommand, onMemberCall } from '../../http/handlers';
import type { Services } from '../../services';
import { brokersChanged } from './broker-keeper';

async function checkDestination({ networkGuard }: Services, settings: Partial<Broker>) {
  const { url, ca_certificate } = settings;
  try {
    if (ca_certificate) new X509Certificate(ca_certificate);
  } catch {
    throw unreadableCertificate();
  }
  if (!url) return;
  if (!URL.canParse(url)) throw impossibleBrokerAddress();
  await networkGuard.pin(new URL(url), 'url');
}

const startingState = (site: SiteWriter, enabled: boolean) =>
  ({ state: enabled ? 'connecting' : 'off', state_since: site.now, error: null }) as const;

export const brokerRoutes = [
  onMemberCall(createBroker, async ({ commit, services }, input) => {
    const { password, enabled = true, ...settings } = input;
    if (password && !settings.username) throw passwordWithoutUser();
    await checkDestination(services, settings);

    return commit(async (site) => {
      if ((await site.where(brokers, sql`true`)).length >= mostBrokers)
        throw tooManyBrokers(mostBrokers);
      const broker = await site.insert(brokers, {
        ...settings,
        ...startingState(site, enabled),
        enabled,
        has_password: Boolean(password),
        // Every broker must accept an id of 23 letters and digits.
        client_id: `icm${randomBytes(10).toString('hex')}`,
      });
      await site
        .insertInto('broker_sessions')
        .values({ site_id: site.id, id: broker.id, password: password || null, revision: 1 })
        .execute();
      site.journal.signal(brokersChanged, {});
      return broker;
    });
  }),

  onMemberCall(updateBroker, async ({ commit, services }, { password: typed, ...edit }) => {
    await checkDestination(services, edit);

    return commit(async (site) => {
      const before = await site.get(brokers, edit.id);
      const { id, url, username, enabled } = await site.edit(brokers, edit);
      if (typed && !username) throw passwordWithoutUser();
      const isKept = before.has_password && typed === undefined && username !== null;
      // Otherwise anyone who may edit could have it sent to a broker of their own, and read it.
      if (isKept && url !== before.url) throw passwordNeededAgain();

      await site
        .updateTable('broker_sessions')
        .set({ revision: sql`revision + 1`, ...(!isKept && { password: typed || null }) })
        .where('id', '=', id)
        .execute();
      site.journal.signal(brokersChanged, {});
      const has_password = isKept || Boolean(typed);
      return site.update(brokers, { id, has_password, ...startingState(site, enabled) });
    });
  }),

  onCommand(deleteBroker, (site, { id }) => {
    site.journal.signal(brokersChanged, {});
    return site.remove(brokers, id);
  }),
];
