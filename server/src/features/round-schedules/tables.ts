import type { RoundSchedule } from '@icm/domain/round-schedules/round-schedule';
import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface SiteTables {
    round_schedules: RoundSchedule;
    schedule_horizons: {
      site_id: string;
      schedule_id: string;
      planned_until: string;
      needs_replanning: Generated<boolean>;
    };
  }
}
