import initSqlJs from 'sql.js';
import { manualClock } from '../../../dev/clocks';
import { password } from '../../../server/test/support/plant';
import { Device } from '../../src/session/device';
import { selectRecords } from '../../src/store/records';
import { testPlatform } from './test-platform';

const SQL = await initSqlJs();

const realFetch = (url, init) =>
  fetch(url, { ...init, headers: { ...init.headers, connection: 'close' } });

/** Things that can stand between a phone and its server. Assign one to `phone.network`. */
export const networks = {
  working: realFetch,
  down: () => Promise.reject(new TypeError('Network request failed')),
  losingReplies: (url, init) => realFetch(url, init).then(networks.down),
  answering: (status) => async () => new Response('<html>Guest Wi-Fi</html>', { status }),
};

/** The app's real sync engine with no screens, on a clock and a network that the test controls. */
export async function startPhone(server, person, { extensions = [], ...parts } = {}) {
  const clock = manualClock(server.clock.now());
  const platform = testPlatform(SQL, {
    clock,
    fetch: (url, init) => phone.network(url, init),
    ...parts,
  });
  const { openStorage } = platform;
  // An app that has been killed writes nothing more, whatever replies it was still waiting for.
  platform.openStorage = async (name) => {
    const storage = await openStorage(name);
    const refuse = () => Promise.reject(new Error('The store is closed.'));
    const { close } = storage;
    return Object.assign(storage, { close: () => ((storage.write = refuse), close()) });
  };

  const phone = {
    clock,
    platform,
    network: networks.working,
    device: await Device.open(platform, extensions),
    get session() {
      return phone.device.state.session;
    },
    get outbox() {
      return phone.session.sync.outbox.items;
    },
    get status() {
      return phone.session.link.status;
    },
    records: (collection) => selectRecords(phone.session.store.getState(), collection),
    queue: (command, input) => phone.session.commands.queue(command, input),

    async signIn({ username }) {
      await phone.device.signedIn(
        server.address,
        await server.nobody.post('/api/sign-in', { username, password }),
      );
      await phone.sync();
    },
    /** Sends and pulls until the outbox stops changing. */
    async sync() {
      const { sync, link } = phone.session;
      const snapshot = () => sync.outbox.items.map(({ key, state }) => key + state).join();
      for (let before; before !== snapshot();) {
        before = snapshot();
        await link.onWake.tell();
        await sync.send();
        await sync.pull();
      }
    },
    async restart() {
      await phone.device.close();
      phone.device = await Device.open(platform, extensions);
    },
    goOffline: () => void (phone.network = networks.down),
    async goOnline() {
      phone.network = networks.working;
      await phone.sync();
    },
  };
  await phone.signIn(person);
  return phone;
}
