import type { Observer } from './db/observer';
import type { SiteReader } from './db/site-reader';
import type { SiteWriter } from './db/site-writer';
import type { ConstraintProblems } from './http/errors';
import type { Route } from './http/route';
import type { Sweep } from './jobs/sweeps';
import type { TaskWorker } from './jobs/tasks';
import type { Services } from './services';
import type { Source } from './sync/source';

/** An asset with all its points, or one point alone, that is being deleted. */
export interface Equipment {
  assetId: string | null;
  pointIds: string[];
}

/** Something that relies on equipment, and has to let go when the equipment is deleted. */
export interface Dependent {
  /** A sentence for the confirmation, or null when nothing would be affected. */
  describe(site: SiteReader, equipment: Equipment): Promise<string | null>;
  release(site: SiteWriter, equipment: Equipment): Promise<unknown>;
}

/** Everything that one feature adds to the server. */
export interface Feature {
  routes?: Route[];
  sources?: Source[];
  constraints?: ConstraintProblems;
  observers?: Observer[];
  dependents?: Dependent[];
  sweeps?: Sweep[];
  workers?: TaskWorker[];
  start?(): Promise<void>;
  stop?(): Promise<void>;
}

export type FeatureFactory = (services: Services) => Feature;
