import { importProgressed } from '@icm/domain/imports/commands';
import { sql } from 'kysely';
import { busChannel, busMessage } from '../../db/bus';
import type { MemberCall } from '../../http/handlers';

const smallestStep = 0.02;

/** It goes outside any transaction, and to every process, since any may hold the device's socket. */
export function progressReporter({ services, site }: MemberCall, id?: string) {
  let shown = 0;
  return (fraction: number) => {
    if (!id || fraction < shown + smallestStep) return;
    shown = fraction;
    sql`select pg_notify(${busChannel}, ${busMessage(site.id, importProgressed, { id, fraction })})`
      .execute(services.database.global)
      .catch((error: unknown) => services.log.warn({ err: error }, 'Progress was not sent'));
  };
}
