import type { Handover } from '@icm/domain/handover/handover';

declare module '../../db/tables' {
  interface SiteTables {
    handovers: Handover;
  }
}
