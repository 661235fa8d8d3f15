import { hashSecret } from '@tiedown/server/src/auth/secrets';

import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';
import { buildDemoCarrier, buildEmptyCarrier } from './organisations';
import { SCENARIOS } from './scenarios';
import { seedMessages } from './seedMessages';
import { seedMove } from './seedMove';
import type { SeedTarget } from './seedTarget';

export type { SeedTarget };

/** Creates the demo carrier and an empty organisation, unless they exist. */
export async function seedDemoData(target: SeedTarget): Promise<void> {
  if (await target.authRepository.findAccount(DEMO_LOGINS.admin.email)) return;

  const passwordHash = await hashSecret(DEMO_PASSWORD);

  const { organisation, staff } = buildDemoCarrier();
  await target.insertOrganisation(
    organisation,
    Object.values(staff).map((user) => ({ ...user, passwordHash })),
  );

  const emptyCarrier = buildEmptyCarrier();
  await target.insertOrganisation(emptyCarrier.organisation, [
    { ...emptyCarrier.owner, passwordHash },
  ]);

  for (const scenario of SCENARIOS) await seedMove(target, staff, scenario);
  await seedMessages(target, staff);
}
