import type { Program } from '@icm/domain/programs/program';

declare module '../../db/tables' {
  interface SiteTables {
    programs: Program;
  }
}
