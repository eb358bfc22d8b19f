import { z } from 'zod';
import { nothing } from '../api/fields';

/** A kind of message on the WebSocket, or between server processes. */
export interface Signal<Data = unknown> {
  type: string;
  schema: z.ZodType<Data>;
}

export const signal = <Data>(type: string, schema: z.ZodType<Data>): Signal<Data> => ({
  type,
  schema,
});

export const encodeSignal = <Data>({ type }: Signal<Data>, data: Data) =>
  JSON.stringify({ type, data });

const envelope = z.object({ type: z.string(), data: z.unknown() });

function openEnvelope(message: string) {
  try {
    return envelope.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** Hands each message to the listeners of its type. Unknown and malformed ones are ignored. */
export class SignalListeners<Source = void> {
  private readonly byType = new Map<string, Set<(data: unknown, source: Source) => void>>();

  on<Data>({ type, schema }: Signal<Data>, listener: (data: Data, source: Source) => void) {
    const listeners = this.byType.get(type) ?? new Set();
    const checked = (data: unknown, source: Source) => {
      const parsed = schema.safeParse(data);
      if (parsed.success) listener(parsed.data, source);
    };
    this.byType.set(type, listeners.add(checked));
    return () => void listeners.delete(checked);
  }

  receive(message: string, source: Source) {
    const opened = openEnvelope(message);
    if (opened) this.byType.get(opened.type)?.forEach((listener) => listener(opened.data, source));
  }
}

/** A device's first message. The token travels here so that it never appears in an address. */
export const hello = signal('hello', z.object({ token: z.string() }));

/** The server's answer to a good token. */
export const welcome = signal('welcome', nothing);

/** Sent by the server at an interval. Browsers cannot see the WebSocket's own pings. */
export const heartbeat = signal('heartbeat', nothing);
export const heartbeatEveryMs = 15_000;

export const versionMoved = signal('version', z.object({ version: z.int() }));
