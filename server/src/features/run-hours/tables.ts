import type { HourMeter, RunHoursEntry } from '@icm/domain/run-hours/run-hours';

declare module '../../db/tables' {
  interface SiteTables {
    hour_meters: HourMeter;
    run_hours_log: RunHoursEntry & { site_id: string };
  }
}
