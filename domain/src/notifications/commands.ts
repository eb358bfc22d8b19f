import { z } from 'zod';
import { admins, everyone } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { id, nothing, text } from '../api/fields';
import { deleteCommand, updateCommand } from '../api/standard-commands';
import { channels, channelSchema } from './channel';
import { deliverySchema, reachSchema } from './delivery';

const addressRules = {
  email: { schema: z.email().max(254), message: 'Enter one e-mail address.' },
  webhook: {
    schema: z.url({ protocol: /^https?$/ }),
    message: 'Enter an address that starts with https:// or http://.',
  },
};

const editable = channelSchema.pick({ name: true, categories: true, enabled: true }).partial();

export const createChannel = endpoint({
  name: 'notification_channels.create',
  summary: 'Add channel',
  method: 'POST',
  path: channels.path,
  status: 201,
  access: admins,
  input: editable
    .required({ name: true })
    .extend({ id: id.optional(), kind: channelSchema.shape.kind, address: text(2000).min(1) })
    .superRefine(({ kind, address }, context) => {
      const { schema, message } = addressRules[kind];
      if (!schema.safeParse(address).success)
        context.addIssue({ code: 'custom', path: ['address'], message });
    }),
  output: channelSchema.extend({
    secret: z
      .string()
      .nullable()
      .describe("A webhook's signing secret, shown once. A repeat of the call gets null."),
  }),
});

export const updateChannel = updateCommand(channels, admins, editable.extend({ id }));
export const deleteChannel = deleteCommand(channels, admins);

export const sendTestNotice = endpoint({
  name: 'notifications.test',
  summary: "Send a test to a channel, or else to the caller's own devices",
  method: 'POST',
  path: '/api/notifications/test',
  status: 202,
  access: admins,
  input: z.object({ channel_id: id.optional() }),
  output: nothing,
});

export const listDeliveries = endpoint({
  name: 'notifications.deliveries',
  summary: 'Read the delivery log, newest first',
  method: 'GET',
  path: '/api/notifications/deliveries',
  access: admins,
  input: paging,
  output: pageOf(deliverySchema),
});

export const getReach = endpoint({
  name: 'notifications.reach',
  summary: 'Learn whether an alarm can reach a locked phone',
  method: 'GET',
  path: '/api/notifications/reach',
  access: admins,
  input: nothing,
  output: reachSchema.extend({ reaches_locked_phones: z.boolean() }),
});

export const registerPushToken = endpoint({
  name: 'notifications.register',
  summary: "Set or clear this device's push token",
  method: 'PUT',
  path: '/api/me/push-token',
  access: everyone,
  input: z.object({ push_token: text(500).min(1).nullable() }),
  output: nothing,
});
