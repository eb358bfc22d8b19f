import {
  requestFor,
  type ApiRequest,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@icm/domain/api/endpoint';
import { headers, protocolVersion } from '@icm/domain/api/protocol';
import { Problem, type ProblemDocument } from '@icm/domain/problems/problem';
import { minute, second } from '@icm/domain/time/durations';
import { parse as parseDisposition } from 'content-disposition';
import type { FileToShare } from '../platform/files';
import type { Platform } from '../platform/platform';

export const usualTimeoutMs = 10 * second;
const fileTimeoutMs = 30 * minute;

/** No answer came from our server: no network, a time-out, or a reply from something in between. */
export class Unreachable extends Error {
  constructor(readonly timedOut = false) {
    super('The server cannot be reached. Check the connection and try again.');
  }
}

export interface ApiOwner {
  token(): string;
  /** Told of every reply from our server, and when by the device's clock it was asked for. */
  onReply(response: Response, sentAt: number): void;
}

export interface SendOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** The body of an endpoint that takes a file. */
  file?: { content: Blob | Uint8Array<ArrayBuffer>; mediaType: string };
}

export class Api {
  constructor(
    readonly server: string,
    private readonly platform: Pick<Platform, 'fetch' | 'clock'>,
    private readonly owner?: ApiOwner,
  ) {}

  /** Asks the server now. Rejects with its `Problem`, or with `Unreachable`. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: SendOptions = {}) {
    return this.send(
      requestFor(endpoint, input),
      options,
      (response) => response.json() as Promise<OutputOf<E>>,
    );
  }

  download<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<FileToShare> {
    return this.send(
      requestFor(endpoint, input),
      { timeoutMs: fileTimeoutMs },
      async (response) => ({
        name:
          parseDisposition(response.headers.get('content-disposition') ?? '').parameters.filename ??
          'file',
        mediaType:
          response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
        bytes: new Uint8Array(await response.arrayBuffer()),
      }),
    );
  }

  async send<Result>(
    request: ApiRequest,
    options: SendOptions,
    read: (response: Response) => Promise<Result>,
  ) {
    const { clock, fetch } = this.platform;
    const { file, timeoutMs = file ? fileTimeoutMs : usualTimeoutMs } = options;
    const timeout = new AbortController();
    const cancelTimeout = clock.after(timeoutMs, () => timeout.abort());
    const sentAt = clock.now();
    try {
      const response = await fetch(this.server + request.path, {
        method: request.method,
        signal: timeout.signal,
        body: file?.content ?? JSON.stringify(request.body),
        headers: {
          [headers.protocol]: protocolVersion,
          'content-type': file?.mediaType ?? 'application/json',
          ...(this.owner && { authorization: `Bearer ${this.owner.token()}` }),
          ...options.headers,
        },
      });
      if (!response.headers.has(headers.protocol)) throw new Unreachable();
      this.owner?.onReply(response, sentAt);
      if (!response.ok) throw new Problem((await response.json()) as ProblemDocument);
      return await read(response);
    } catch (error) {
      throw error instanceof Problem ? error : new Unreachable(timeout.signal.aborted);
    } finally {
      cancelTimeout();
    }
  }
}
