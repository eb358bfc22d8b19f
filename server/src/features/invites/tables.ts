import type { Invite } from '@icm/domain/invites/invite';

declare module '../../db/tables' {
  interface SiteTables {
    invites: Invite;
  }
  interface GlobalTables {
    invite_codes: { code: string; site_id: string; invite_id: string };
  }
}
