import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { StartupError } from '../../server/src/startup-errors';

export const usage = `A stand-in for a sensor gateway. It posts readings to /ingest.

  npm run gateway -- --secret SECRET --device ID --value 65
  npm run gateway -- --secret SECRET --device ID --simulate --drift 0.5
  npm run gateway -- --secret SECRET --device ID --csv FILE --column NAME --end-now

An administrator registers the device under Sensors, and makes the secret under Sensors → Gateways.

  --secret SECRET   or set GATEWAY_SECRET
  --device ID       the sensor's device id
  --channel NAME    the sensor's channel, if it has one
  --url ADDRESS     the server (default: this machine, on PORT or 3000)
  --battery N       in per cent (default 90)
  --rssi=-N         in dBm (default -70). Write any negative number with "="

One value
  --value N
  --ts TIME         its time, such as 2027-01-08T08:15:00Z (default: now)

A simulated signal
  --simulate        runs until Ctrl-C, or for --count N readings
  --level N         where it starts (default 50)
  --noise N         how far it scatters (default 1)
  --drift N         what it gains with each reading (default 0)
  --rate N          readings a second (default 1)

A replayed file
  --csv FILE        the first column is the time, in UTC unless it has an offset
  --column NAME     give several, or --all-columns, to send each on the channel of its name
  --end-now         shifts the times so that the last row is now
  --rate N          rows a second (default 20), or "max"`;

const text = { type: 'string' } as const;
const flag = { type: 'boolean' } as const;
const accepted = {
  help: { ...flag, short: 'h' },
  secret: text,
  device: text,
  channel: text,
  url: text,
  battery: text,
  rssi: text,
  value: text,
  ts: text,
  simulate: flag,
  count: text,
  level: text,
  noise: text,
  drift: text,
  rate: text,
  csv: text,
  column: { ...text, multiple: true },
  'all-columns': flag,
  'end-now': flag,
} as const;

export type Environment = Record<string, string | undefined>;
export type Options = NonNullable<ReturnType<typeof readOptions>>;

const misuse = (fault: string) => new StartupError([fault, 'See: npm run gateway -- --help']);

function parse(args: string[]) {
  try {
    return parseArgs({ args, options: accepted }).values;
  } catch (error) {
    throw misuse((error as Error).message);
  }
}

const numberIn = (written = '') =>
  written.trim() !== '' && Number.isFinite(Number(written)) ? Number(written) : null;

/** Null when help is wanted. */
export function readOptions(args: string[], environment: Environment) {
  const given = parse(args);
  if (given.help || args.length === 0) return null;

  function number(name: keyof typeof given) {
    if (given[name] === undefined) return undefined;
    const value = numberIn(String(given[name]));
    if (value === null) throw misuse(`--${name} takes a number.`);
    return value;
  }

  const { device, channel, ts, csv, simulate, secret = environment.GATEWAY_SECRET } = given;
  if (!secret) throw misuse('Give --secret. An administrator makes one under Sensors → Gateways.');
  if (!device) throw misuse('Give --device, the device id that is registered under Sensors.');
  if ([given.value, simulate, csv].filter((mode) => mode !== undefined).length !== 1) {
    throw misuse('Give one of --value, --simulate and --csv.');
  }
  const url = given.url ?? `http://127.0.0.1:${environment.PORT ?? 3000}`;
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw misuse('--url takes an address such as http://127.0.0.1:3000.');
  }
  const rate = csv && given.rate === 'max' ? Infinity : (number('rate') ?? (csv ? 20 : 1));
  if (rate <= 0) throw misuse('--rate must be above 0.');

  return {
    secret,
    device,
    channel,
    ts,
    rate,
    address: url.replace(/(\/ingest)?\/?$/, ''),
    health: { battery_pct: number('battery') ?? 90, rssi: number('rssi') ?? -70 },
    value: number('value'),
    count: number('count') ?? Infinity,
    level: number('level') ?? 50,
    noise: number('noise') ?? 1,
    drift: number('drift') ?? 0,
    // npm runs a script from the project's root, wherever the command was typed.
    file: csv === undefined ? undefined : resolve(environment.INIT_CWD ?? '', csv),
    columns: given['all-columns'] ? ('all' as const) : (given.column ?? []),
    endNow: given['end-now'] ?? false,
  };
}
