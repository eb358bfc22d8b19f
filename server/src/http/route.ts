import type { Readable } from 'node:stream';
import type { Endpoint } from '@icm/domain/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Services } from '../services';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  services: Services;
}

export interface Route {
  endpoint: Endpoint;
  /**
   * Checks the caller, before the body is read. Only a caller who passes yields the function
   * that answers, so a route cannot answer without its guard.
   */
  admit(exchange: Exchange): Promise<Respond>;
}

export type Respond = (input: never) => Promise<unknown>;

/** An answer that is a file, not JSON. */
export class FileAnswer {
  constructor(
    readonly name: string,
    readonly mediaType: string,
    readonly content: Buffer | Readable | string,
  ) {}
}

export type Answer<Output extends z.ZodType> = Promise<z.output<Output> | FileAnswer>;

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
