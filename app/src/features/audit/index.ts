import { searchAuditLog } from '@icm/domain/audit/audit-log';
import type { AppFeature } from '../../feature';
import { AuditScreen } from './audit-screen';

export const auditFeature: AppFeature = {
  screens: [
    {
      path: '/settings/audit-log',
      title: 'Audit log',
      section: 'settings',
      listedAt: 90,
      access: searchAuditLog.access,
      component: AuditScreen,
    },
  ],
};
