import type { Submission } from '@icm/domain/submissions/submission';

declare module '../../db/tables' {
  interface SiteTables {
    submissions: Submission;
  }
}
