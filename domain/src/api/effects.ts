import type { Collection, SiteRecord } from './collection';

/** One change that a command is expected to make. It is plain data, stored with the outbox item. */
export interface Effect {
  kind: 'create' | 'change' | 'remove';
  collection: string;
  id: string;
  fields: object;
}

export interface EffectContext {
  /** When the person acted. */
  now: string;
  siteId: string;
  userId: string;
  /** The record as the person sees it, earlier pending commands included. */
  find: <Row extends SiteRecord>(collection: Collection<Row>, id: string) => Row | undefined;
}

export function created<Row extends SiteRecord>(
  collection: Collection<Row>,
  record: NoInfer<Partial<Row>>,
  { now, siteId }: EffectContext,
): Effect {
  if (!record.id) throw new Error(`A queued ${collection.noun} needs an id from the device.`);
  const unset = Object.fromEntries(collection.fields.map((field) => [field, null]));
  const fields = { ...unset, site_id: siteId, created_at: now, updated_at: now, ...record };
  return { kind: 'create', collection: collection.name, id: record.id, fields };
}

export function changed<Row extends SiteRecord>(
  collection: Collection<Row>,
  id: string,
  fields: NoInfer<Partial<Row>>,
): Effect {
  return { kind: 'change', collection: collection.name, id, fields };
}

export function removed(collection: Collection, id: string, { now }: EffectContext): Effect {
  return collection.keepsDeleted
    ? { kind: 'change', collection: collection.name, id, fields: { deleted_at: now } }
    : { kind: 'remove', collection: collection.name, id, fields: {} };
}
