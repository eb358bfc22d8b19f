import { z } from 'zod';

export const roleSchema = z.enum(['operator', 'planner', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const roleNames: Record<Role, string> = {
  operator: 'Operator',
  planner: 'Planner',
  admin: 'Administrator',
};

export type Roles = readonly Role[];
export const everyone: Roles = ['operator', 'planner', 'admin'];
export const planners: Roles = ['planner', 'admin'];
export const admins: Roles = ['admin'];

/** Who may call: anybody, any signed-in account, a gateway, the host's scraper, or these roles. */
export type Access = 'public' | 'account' | 'gateway' | 'metrics' | Roles;

export function allows(access: Access, role: Role): boolean {
  return typeof access === 'string'
    ? ['public', 'account'].includes(access)
    : access.includes(role);
}
