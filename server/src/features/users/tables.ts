import type { User } from '@icm/domain/users/user';

declare module '../../db/tables' {
  interface SiteTables {
    users: User;
  }
}
