import type { Point } from '@icm/domain/points/point';

declare module '../../db/tables' {
  interface SiteTables {
    points: Point;
  }
}
