export const DEMO_PASSWORD = 'Tiedown-demo-1';

export const DEMO_LOGINS = {
  driver: { email: 'driver@tiedown.test', password: DEMO_PASSWORD },
  dispatcher: { email: 'dispatcher@tiedown.test', password: DEMO_PASSWORD },
  admin: { email: 'admin@tiedown.test', password: DEMO_PASSWORD },
};

/** The administrator of a second organisation, which has no other user and no move. */
export const EMPTY_ORGANISATION_LOGIN = { email: 'owner@tiedown.test', password: DEMO_PASSWORD };
