import type { FormTemplate, FormVersion } from '@icm/domain/forms/form-template';

declare module '../../db/tables' {
  interface SiteTables {
    form_templates: FormTemplate;
    form_versions: FormVersion;
  }
}
