import { channels, mostChannels } from '@icm/domain/notifications/channel';
import { createChannel, deleteChannel, updateChannel } from '@icm/domain/notifications/commands';
import { tooManyChannels } from '@icm/domain/problems/notifications';
import { sql } from 'kysely';
import { onCommand, onMemberCall } from '../../http/handlers';
import { newSigningSecret } from '../../services/webhooks';

export const channelRoutes = [
  onMemberCall(createChannel, async ({ commit, services }, input) => {
    const url = input.kind === 'webhook' ? new URL(input.address) : null;
    if (url) await services.networkGuard.pin(url, 'address');

    // Kept outside the commit's result, which is stored as the receipt.
    let secret: string | null = null;
    const record = await commit(async (site) => {
      if ((await site.where(channels, sql`true`)).length >= mostChannels)
        throw tooManyChannels(mostChannels);
      const channel = await site.insert(channels, {
        ...input,
        address: url?.origin ?? input.address,
        categories: input.categories ?? ['alarm'],
        enabled: input.enabled ?? true,
      });
      if (!url) return channel;

      secret = newSigningSecret();
      await site
        .insertInto('webhook_secrets')
        .values({ site_id: site.id, channel_id: channel.id, url: url.href, secret })
        .execute();
      return channel;
    });
    return { ...record, secret };
  }),

  onCommand(updateChannel, (site, edit) => site.edit(channels, edit)),

  onCommand(deleteChannel, async (site, { id }) => {
    await site.deleteFrom('webhook_secrets').where('channel_id', '=', id).execute();
    return site.remove(channels, id);
  }),
];
