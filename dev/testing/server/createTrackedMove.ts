import type { TrackingMode } from '@tiedown/domain';

import { buildCheckInItem } from '../../builders';
import { createTestMove, createTestOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

interface ReportOptions {
  user?: TestUser;
  trackingMode?: TrackingMode;
  sentAt?: string;
}

/** Creates an organisation whose `driver` has a move in progress. */
export async function createTrackedMove(server: TestServer) {
  const users = await createTestOrganisation(server);
  const { dispatcher, driver } = users;
  const { id: moveId } = await createTestMove(dispatcher, { driverId: driver.id });
  await driver.applyItems([buildCheckInItem({ moveId })]);

  function sendPings(pings: unknown[], options: ReportOptions = {}) {
    const { user = driver, trackingMode = 'background', sentAt } = options;

    return user.sendRequest('POST', '/locations', { trackingMode, pings, sentAt });
  }

  async function getJson(url: string, user = dispatcher) {
    return (await user.sendRequest('GET', url)).json<unknown>();
  }

  return { ...users, moveId, sendPings, getJson };
}
