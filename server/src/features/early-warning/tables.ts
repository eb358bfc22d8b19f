import type { Baseline } from '@icm/domain/early-warning/baseline';
import type { Forecast } from '@icm/domain/early-warning/forecast';

declare module '../../db/tables' {
  interface SiteTables {
    baselines: Baseline;
    forecasts: Forecast;
    analysis_cursors: { site_id: string; serial: number };
    analysis_queue: { site_id: string; asset_id: string; ticket: string; forecast_again: boolean };
    detector_checkpoints: { site_id: string; asset_id: string; at: number; json: string };
  }
}
