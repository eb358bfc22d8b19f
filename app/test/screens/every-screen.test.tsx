import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { screenPaths } from '../../../bench/scale/screen-paths';
import { createApp } from '../../src/create-app';
import { features } from '../../src/features/index';
import { testPlatform } from '../support/test-platform';
import { nodeFetch } from './node-fetch';

const patience = { timeout: 60_000 };
const screens = features.flatMap((feature) => feature.screens ?? []);
const feed = new Map();
let openLink;

async function fetchNotingFeed(url, init) {
  const response = await nodeFetch(url, init);
  if (url.includes('/api/sync') && feed.size === 0) {
    for (const { collection, records } of (await response.json()).changes)
      feed.set(collection, records);
  }
  return response;
}

/** Fills each parameter with a record of the collection that the part before it names. */
function addressFor(path) {
  return path.replace(/([\w-]+)\/:\w+\??/g, (_match, name) => {
    const records = feed.get(name.replaceAll('-', '_'));
    if (!records?.length) throw new Error(`The demo plant has no ${name} to show at ${path}.`);
    return `${name}/${records.at(-1).id}`;
  });
}

beforeAll(async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_event, listener) => {
    openLink = (address) => act(async () => listener({ url: `icm:/${address}` }));
    return { remove: () => undefined };
  });
  const clock = { now: Date.now, after: () => () => undefined };
  const App = createApp(testPlatform(await initSqlJs(), { clock, fetch: fetchNotingFeed }));
  render(<App />);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }, patience));
  const typed = {
    'Server address': process.env.PLANT_SERVER,
    'User name': 'admin',
    Password: 'riverside',
  };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Synced', {}, patience);
});

afterAll(() => screen.unmount());

test('the benchmark opens every screen', () => {
  expect([...screenPaths].sort()).toEqual(screens.map(({ path }) => path).sort());
});

const paths = screens.flatMap(({ path }) =>
  path.endsWith('?') ? [path.replace(/\/:\w+\?$/, ''), path] : path,
);

test.each(paths)('%s renders with the demo plant', async (path) => {
  // The tab empties the stack, but the screen before may have hidden the tabs.
  await openLink('/more');
  await act(async () => fireEvent.press(screen.getByRole('link', { name: /More/ })));
  await openLink(addressFor(path));

  expect(screen.queryByText(/ran into a fault|There is nothing here/)).toBeNull();
  expect(screen.queryByRole('heading', { name: 'More' })).toBeNull();
  expect(screen.getByLabelText('Signed in as Ada Okafor')).toBeTruthy();
});
