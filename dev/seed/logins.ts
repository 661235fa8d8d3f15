import type { Role } from '@tiedown/domain';

const PASSWORD = 'Tiedown-demo-1';

export const DEMO_LOGINS: Record<Role, { email: string; password: string }> = {
  driver: { email: 'driver@tiedown.test', password: PASSWORD },
  dispatcher: { email: 'dispatcher@tiedown.test', password: PASSWORD },
  admin: { email: 'admin@tiedown.test', password: PASSWORD },
};
