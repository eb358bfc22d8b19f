import type { Asset } from '@icm/domain/assets/asset';

declare module '../../db/tables' {
  interface SiteTables {
    assets: Asset;
  }
}
