import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import type { SiteWriter } from './site-writer';

export interface RecordChange<Row> {
  /** Null for a new record. */
  before: Row | null;
  after: Row;
}

export interface Observer<Row extends SiteRecord = SiteRecord> {
  collection: Collection<Row>;
  react(site: SiteWriter, changes: RecordChange<Row>[]): Promise<void>;
}

/**
 * Lets a feature react to new and changed records of a feature that does not know it. The
 * reaction runs inside the same write, so it commits with the change or, by throwing, refuses it.
 */
export function observe<Row extends SiteRecord>(
  collection: Collection<Row>,
  react: Observer<Row>['react'],
): Observer {
  return { collection, react };
}
