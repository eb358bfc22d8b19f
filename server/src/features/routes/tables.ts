import type { Route, Stop } from '@icm/domain/routes/route';

declare module '../../db/tables' {
  interface SiteTables {
    routes: Route;
    former_stops: Omit<Stop, 'order'> & { site_id: string; route_id: string };
  }
}
