import type { EscalationStep } from '@icm/domain/alert-notices/escalation';

declare module '../../db/tables' {
  interface SiteTables {
    escalation_steps: EscalationStep;
    alert_notices: {
      site_id: string;
      alert_id: string;
      /** It came in a flood, and waits to share a notice. */
      is_held: boolean;
      reminded_after_min: number;
    };
  }
}
