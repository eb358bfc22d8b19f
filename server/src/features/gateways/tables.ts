import type { Broker } from '@icm/domain/gateways/broker';
import type { HeardDevice, SourceActivity } from '@icm/domain/gateways/heard';

interface BrokerSession {
  site_id: string;
  id: string;
  password: string | null;
  /** Rises with each edit, upon which the connection is made anew. */
  revision: number;
  /** What the broker remembers us to want, which after an edit is not the record's topic. */
  subscribed_topic: string | null;
}

/** All that it takes to connect. It holds the password, so it must not be logged or answered. */
export type BrokerSetup = Broker & BrokerSession;

export interface HeardRow extends HeardDevice {
  site_id: string;
  device_key: string;
  had_sensor: boolean;
}

export type ActivityRow = SourceActivity & { site_id: string };

export interface Delivery {
  site_id: string;
  broker_id: string;
  packet_id: number;
  digest: string;
  at: number;
}

declare module '../../db/tables' {
  interface SiteTables {
    brokers: Broker;
    broker_sessions: BrokerSession;
    broker_deliveries: Delivery;
    heard_devices: HeardRow;
    source_activity: ActivityRow;
  }
}
