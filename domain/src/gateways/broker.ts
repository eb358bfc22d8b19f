import { z } from 'zod';
import { admins } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { instant, name, optionalText, text } from '../api/fields';
import { isPath } from './paths';

export const mostBrokers = 10;

export const formatNames = {
  things_stack: 'The Things Stack',
  chirpstack: 'ChirpStack',
  standard: 'Standard message',
  json: 'Other JSON',
};

// With no place for a password, because the address is shown and audited.
const hostAndPort = /^mqtts?:\/\/([\w.-]+|\[[\da-fA-F:.]+\])(:\d{1,5})?\/?$/;
const topicFilter = /^(([^+#/]*|\+)\/)*([^+#/]*|\+|#)$/;
// And nothing else, so that a private key is not pasted along with them.
const certificates = /^(-----BEGIN CERTIFICATE-----[\w+/=\s]+-----END CERTIFICATE-----\s*)+$/;

const path = optionalText(300).refine(
  (typed) => !typed || isPath(typed),
  'Give a path such as sensor.id, with a key that holds a dot in "quotes".',
);

export const brokerFields = z.object({
  name,
  url: text(300).regex(hostAndPort, 'Give an address such as mqtts://broker.example.com:8883.'),
  topic: text(300)
    .min(1)
    .regex(topicFilter, 'A + stands for one whole level, and a # can only be the last level.'),
  format: z.enum(['things_stack', 'chirpstack', 'standard', 'json']),
  username: optionalText(300),
  ca_certificate: optionalText(20_000).refine(
    (pasted) => !pasted || certificates.test(pasted),
    'Paste only the certificate, from its BEGIN CERTIFICATE line to its END CERTIFICATE line.',
  ),
  /** The paths are for the `json` format. Without this one, the topic is the device's id. */
  device_path: path,
  time_path: path,
  battery_path: path,
  signal_path: path,
  enabled: z.boolean(),
});

/** Its password is kept apart, and is never part of the record. */
export const brokerSchema = siteRecord.extend({
  ...brokerFields.shape,
  has_password: z.boolean(),
  client_id: z.string(),
  state: z.enum(['off', 'connecting', 'connected', 'failed']),
  state_since: instant,
  /** Why the connection failed. */
  error: z.string().nullable(),
});
export type Broker = z.infer<typeof brokerSchema>;

export const brokers = collection({
  name: 'brokers',
  noun: 'broker',
  schema: brokerSchema,
  readers: admins,
});
