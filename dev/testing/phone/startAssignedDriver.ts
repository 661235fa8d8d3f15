import { createTestMove, createTestOrganisation, type TestServer } from '../server';
import { startTestPhone } from './testPhone';

/** Creates an organisation with one assigned move, and the driver's phone, which has pulled it. */
export async function startAssignedDriver(
  server: TestServer,
  wrapServices?: Parameters<typeof startTestPhone>[2],
) {
  const users = await createTestOrganisation(server);
  const move = await createTestMove(users.dispatcher, { driverId: users.driver.id });
  const phone = await startTestPhone(server, users.driver, wrapServices);

  return {
    ...users,
    phone,
    move,
    moveId: move.id,
    pullServerMove: () => users.dispatcher.pullMove(move.id),
  };
}
