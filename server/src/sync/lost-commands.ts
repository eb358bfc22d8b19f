import { findLostCommands } from '@icm/domain/sync/lost-commands';
import { sql } from 'kysely';
import { onQuery } from '../http/handlers';
import { currentEpoch } from './epochs';

export const lostCommandsRoute = onQuery(findLostCommands, async (site, { commands }) => ({
  epoch: await currentEpoch(site),
  lost: await site.query(sql<(typeof commands)[number]>`
    select * from json_to_recordset(${JSON.stringify(commands)}) as sent (user_id uuid, key text)
    where not exists (
      select from receipts
      where site_id = ${site.id} and user_id = sent.user_id and key = sent.key
    )`),
}));
