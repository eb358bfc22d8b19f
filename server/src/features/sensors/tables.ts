import type { Sensor } from '@icm/domain/sensors/sensor';

declare module '../../db/tables' {
  interface SiteTables {
    sensors: Sensor;
  }
}
