import type { Role } from '@icm/domain/api/access';
import { createSite } from '@icm/domain/sites/commands';
import { invite, signUp } from '../api-client';

export const demoPassword = 'riverside';

const account = (username: string, display_name: string) => ({
  username,
  display_name,
  password: demoPassword,
});

export async function foundSite(address: string) {
  const admin = await signUp(address, account('admin', 'Ada Okafor'));
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const site = await admin.call(createSite, { name: 'Riverside Water Works', timezone: timeZone });
  const hire = (role: Role, username: string, name: string) =>
    invite(admin, role, account(username, name));
  return {
    site,
    admin,
    planner: await hire('planner', 'planner', 'Jo Kowalski'),
    operators: [
      await hire('operator', 'operator', 'Alex Moreno'),
      await hire('operator', 'priya', 'Priya Nair'),
      await hire('operator', 'tomas', 'Tomas Berg'),
    ] as const,
  };
}
