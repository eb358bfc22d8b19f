import { brokers, type Broker } from '@icm/domain/gateways/broker';
import type { Services } from '../../services';
import type { BrokerSetup } from './tables';

type Status = Pick<Broker, 'state' | 'error'>;

/** Keeps a connection's state in its broker's record, where administrators see it. Never fails. */
export class StateReporter {
  private status?: Status;

  constructor(
    private readonly services: Services,
    private readonly broker: BrokerSetup,
  ) {}

  async report(state: Broker['state'], error: string | null = null) {
    const { database, log } = this.services;
    const { id, site_id, revision, topic } = this.broker;
    this.status = { state, error };
    const writing = database.site(site_id).write(async (site) => {
      const session = await site
        .updateTable('broker_sessions')
        .set((row) => ({
          subscribed_topic: state === 'connected' ? topic : row.ref('subscribed_topic'),
        }))
        .where('id', '=', id)
        .returning('revision')
        .executeTakeFirst();
      // After an edit, the state is the next link's to tell.
      if (session?.revision !== revision) return;
      const isNew = (await site.get(brokers, id)).state !== state;
      await site.update(brokers, { id, state, error, state_since: isNew ? site.now : undefined });
    });
    await writing.catch(() => log.warn({ broker: id, state }, 'A broker’s state was not saved'));
  }

  /** The saved state is wrong if a report failed, or the broker's last holder made a late one. */
  async correct(saved: Status) {
    const { state, error } = this.status ?? saved;
    if (state !== saved.state) await this.report(state, error);
  }
}
