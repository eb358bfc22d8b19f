import type { Channel } from '@icm/domain/notifications/channel';
import type { StoredNotice } from './queue-notices';

declare module '../../db/tables' {
  interface SiteTables {
    notices: StoredNotice & { site_id: string };
    devices: {
      site_id: string;
      session_id: string;
      push_token: string | null;
      confirmed_position: number | null;
    };
    notification_channels: Channel;
    webhook_secrets: { site_id: string; channel_id: string; url: string; secret: string };
  }
}
