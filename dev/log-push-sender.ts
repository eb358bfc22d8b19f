import { groupBy } from '@icm/domain/lists/group-by';
import { counted } from '@icm/domain/text/count';
import type { PushSender } from '../server/src/services/push-sender';

/** Stands in for a push service: it prints what every signed-in device would be sent. */
export const logPushSender = (print: (line: string) => void = console.log): PushSender => ({
  name: 'log',
  accepts: () => true,
  send(messages) {
    const wordings = groupBy(messages, ({ notice: { title, body, data } }) =>
      JSON.stringify({ title, body, data }),
    );
    for (const [wording, sent] of wordings)
      print(`Push to ${counted(sent.length, 'device')}: ${wording}`);
    return Promise.resolve(messages.map(() => ({ is: 'sent' })));
  },
});
