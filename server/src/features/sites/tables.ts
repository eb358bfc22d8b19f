import type { Site } from '@icm/domain/sites/site';

declare module '../../db/tables' {
  interface SiteTables {
    sites: Site;
  }
}
