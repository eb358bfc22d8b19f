import type { Submission } from '@icm/domain/submissions/submission';

declare module '../../db/tables' {
  interface SiteTables {
    submissions: Submission;
    submitted_forms: { site_id: string; form_template_id: string };
  }
}
