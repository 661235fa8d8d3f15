export const LONG_PERSON_NAME = 'María de los Ángeles Villanueva-Castillo';
export const LONG_ORGANISATION_NAME = 'Gulf Coast Boat and Aircraft Haulage Co.';
export const LONG_EMAIL = 'maria.villanueva-castillo@gulf-coast-haulage.example.com';
export const LONG_MESSAGE =
  'The auction moved all three cars to the overflow lot behind the body shop. The guard wants the gate pass from https://auctions.example.com/releases/7731-5FNRL38488B411196 before he opens.';
