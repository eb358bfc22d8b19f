import { z } from 'zod';
import { admins } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';
import { brokerFields, brokers } from './broker';

const settings = brokerFields
  .extend({
    password: z
      .string()
      .max(2000)
      .nullable()
      .describe('Never shown again. An edit keeps it if it is left out, and removes it if null.'),
  })
  .partial();

// These two have no effects: a password must not wait in a device's outbox.
export const createBroker = endpoint({
  ...createCommand(
    brokers,
    admins,
    settings
      .extend(brokerFields.pick({ name: true, url: true, topic: true, format: true }).shape)
      .extend({ id: id.optional() }),
  ),
  effects: undefined,
});

export const updateBroker = endpoint({
  ...updateCommand(brokers, admins, settings.extend({ id })),
  effects: undefined,
});

export const deleteBroker = deleteCommand(brokers, admins);
