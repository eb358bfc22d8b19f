import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import type { RawBuilder } from 'kysely';
import type { SiteReader } from '../db/site-reader';

/** How the server offers a collection: as `GET` routes and in the change feed. */
export interface Source<Row extends SiteRecord = SiteRecord> {
  collection: Collection<Row>;
  /** Which records a device keeps. Old finished ones are left out, or taken back once a day. */
  isCurrent?(now: number): RawBuilder<unknown>;
  /** For bulky records: how many ordinary ones each counts as, toward the limit of a page. */
  weight?: number;
  /** Adds to REST answers what changes too often for the feed, or depends on the time. */
  enrich?(site: SiteReader, records: Row[]): Promise<Row[]> | Row[];
  /** Describes REST answers, where `enrich` gives them further fields. */
  enrichedSchema?: Collection<Row>['schema'];
}

export function source<Row extends SiteRecord>(
  collection: Collection<Row>,
  options: Omit<Source<Row>, 'collection'> = {},
): Source {
  return { collection, ...options };
}
