import { hash } from 'node:crypto';
import { day, minute } from '@icm/domain/time/durations';
import type { Outcome, Task, TaskWorker } from '../../jobs/tasks';
import type { Services } from '../../services';
import type { PushMessage, PushResult, PushSender } from '../../services/push-sender';
import { forSending, noticesOf } from './audience';
import { clearPushTokens, findDevices, tokenFor } from './devices';
import type { StoredNotice } from './queue-notices';
import { pushKind, type PushDelivery } from './routing';

const receiptAfterMs = 15 * minute;
const receiptsLastMs = day;

interface Push {
  task: Task<PushDelivery>;
  token?: string;
  notice?: StoredNotice;
  result?: PushResult;
}

const hashOf = (token = '') => hash('sha256', token, 'base64url');

async function send(sender: PushSender, pushes: Push[]) {
  const ready = pushes.flatMap((push) => {
    const { task, token, notice } = push;
    if (task.payload.receipt || !token || !notice) return [];
    return { push, message: { token, notice: forSending(notice) } satisfies PushMessage };
  });
  if (ready.length === 0) return;
  const results = await sender
    .send(ready.map(({ message }) => message))
    .catch(({ message }: Error) => ready.map(() => ({ is: 'failed', reason: message }) as const));
  ready.forEach(({ push }, index) => (push.result = results[index]));
}

async function askForReceipts(sender: PushSender, pushes: Push[]) {
  const tickets = pushes.flatMap(({ task }) => task.payload.receipt?.ticket ?? []);
  if (tickets.length === 0) return;
  // A receipt that cannot be had now is asked for again, like one that is not ready.
  const receipts = await sender.receipts?.(tickets).catch(() => undefined);
  for (const push of pushes) {
    const { receipt } = push.task.payload;
    if (receipt) push.result = receipts?.get(receipt.ticket);
  }
}

function outcomeOf({ task, token, result }: Push, now: number): Outcome<PushDelivery> {
  const { receipt, ...unsent } = task.payload;
  const awaiting = {
    is: 'unfinished',
    afterMs: receiptAfterMs,
    keepsError: unsent.had_bad_receipt,
  } as const;
  switch (result?.is) {
    case 'unregistered':
      return { is: 'hopeless', error: 'The phone no longer takes notifications.' };
    case 'failed':
      return {
        is: 'failed',
        error: result.reason,
        payload: receipt ? { ...unsent, had_bad_receipt: true } : unsent,
      };
    case 'sent': {
      if (!result.ticket) return { is: 'done' };
      const awaited = { ticket: result.ticket, token_hash: hashOf(token) };
      return { ...awaiting, payload: { ...unsent, receipt: awaited } };
    }
    case undefined:
      if (!receipt) return { is: 'hopeless', error: 'The phone was signed out or lost its token.' };
      if (now - Date.parse(task.created_at) > receiptsLastMs)
        return { is: 'hopeless', error: 'The push service gave no receipt.' };
      return { ...awaiting, payload: task.payload };
  }
}

/** A receipt speaks of the token that was used, which the phone may have replaced since. */
function deadTokenOf({ task: { payload }, token, result }: Push) {
  const isSame = !payload.receipt || payload.receipt.token_hash === hashOf(token);
  return result?.is === 'unregistered' && token && isSame ? token : [];
}

export const pushWorker = ({ pushSenders, clock }: Services): TaskWorker<PushDelivery> => ({
  kind: pushKind,
  batchSize: 100,
  async run(access, tasks) {
    const sender = pushSenders.find(({ name }) => name === tasks[0]?.lane);
    if (!sender) throw new Error('Push is not set up on this server.');

    const pushes = await access.read(async (site) => {
      const notices = await noticesOf(site, tasks);
      const sessionIds = tasks.map(({ payload }) => payload.session_id);
      const devices = await findDevices(site, sessionIds);
      const tokens = new Map(devices.map((own) => [own.session_id, tokenFor(sender, own)]));
      return tasks.map((task): Push => {
        const { session_id, notice_id } = task.payload;
        return { task, token: tokens.get(session_id), notice: notices.get(notice_id) };
      });
    });
    await Promise.all([send(sender, pushes), askForReceipts(sender, pushes)]);

    const deadTokens = pushes.flatMap(deadTokenOf);
    if (deadTokens.length > 0) await access.write((site) => clearPushTokens(site, deadTokens));
    return pushes.map((push) => outcomeOf(push, clock.now()));
  },
});
