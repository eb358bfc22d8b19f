import type { SiteRecord } from '@icm/domain/api/collection';
import { CellError } from '../../tables/rows';
import { nameKey, nextId } from './directory';
import { inTurns } from './job';
import { labelOf } from './mapping';
import type { Draft, EachDraft, Identity, RecordKind } from './record-kind';

/** Null for a record that lacks the identity's first part. */
function keyOf(identity: Identity<SiteRecord>, record: Partial<SiteRecord>) {
  const parts = identity.of(record);
  return parts[0] ? nameKey([identity.field, ...parts].join('\n')) : null;
}

/**
 * Finds the record that each row stands for, and gives every row its id. Rows that look alike take
 * the records that look like them in turn, so the second repeat in a file is the second record.
 */
export async function matchRecords(
  kind: RecordKind,
  each: EachDraft<SiteRecord>,
  stored: SiteRecord[],
) {
  const { identities, collection, fields } = kind;
  const unclaimed = new Map<string, SiteRecord>();
  /** Newest first, so that the oldest is taken from the end. */
  const holders = new Map<string | null, SiteRecord[]>();
  await inTurns(stored.toReversed(), (record) => {
    unclaimed.set(record.id, record);
    for (const key of identities.map((identity) => keyOf(identity, record))) {
      if (key && !holders.get(key)?.push(record)) holders.set(key, [record]);
    }
  });

  const firstRows = new Map<string, number>();
  function checkFirstUse(key: string, { row }: Draft, field: string) {
    const first = firstRows.get(key);
    if (!first) return void firstRows.set(key, row);
    throw new CellError(
      `This is a duplicate: row ${first} has the same ${field.replace('_', ' ')}.`,
      field,
    );
  }

  function claim(draft: Draft, record?: SiteRecord) {
    if (record && unclaimed.delete(record.id)) draft.existing = record;
  }

  /** Two parts of one name are different parts if their numbers differ. */
  const contradicts = (values: Partial<SiteRecord>, record: SiteRecord) =>
    identities.some((identity) => {
      const [ours, theirs] = [keyOf(identity, values), keyOf(identity, record)];
      return ours && theirs && ours !== theirs;
    });

  await each((draft) => {
    if (!draft.values.id) return;
    checkFirstUse(draft.values.id, draft, 'id');
    claim(draft, unclaimed.get(draft.values.id));
  });

  await each((draft) => {
    const { values } = draft;
    for (const identity of identities) {
      const { field, shared } = identity;
      const key = keyOf(identity, values);
      if (!key) continue;
      if (shared === 'never' || (shared === 'with ids' && !values.id))
        checkFirstUse(key, draft, field);

      const alike = holders.get(key) ?? [];
      const isFree = (record: SiteRecord) =>
        unclaimed.has(record.id) && !(shared === 'freely' && contradicts(values, record));
      if (!draft.existing) claim(draft, alike.findLast(isFree));
      if (shared === 'freely' && alike.at(-1) === draft.existing) alike.pop();
      if (shared === 'never' && alike.some((record) => record !== draft.existing)) {
        throw new CellError(
          `Another ${collection.noun} already has this ${labelOf(field, fields[field]).toLowerCase()}.`,
          field,
        );
      }
    }
    values.id = draft.existing?.id ?? values.id ?? nextId();
  });
}
