import type { Round } from '@icm/domain/rounds/round';

declare module '../../db/tables' {
  interface SiteTables {
    rounds: Round;
  }
}
