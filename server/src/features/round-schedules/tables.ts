import type { RoundSchedule } from '@icm/domain/round-schedules/round-schedule';

declare module '../../db/tables' {
  interface SiteTables {
    round_schedules: RoundSchedule;
    schedule_horizons: { site_id: string; schedule_id: string; planned_until: string };
  }
}
