import { randomUUID } from 'node:crypto';

import type { MovePlan, Organisation, OrganisationSettings } from '@tiedown/domain';
import axios from 'axios';
import mapValues from 'lodash/mapValues.js';

import { createApiUser, type SignedInUser } from '../../api/apiUser';
import { buildMoveItem } from '../../builders';
import { createInboxClient } from '../../inbox/inboxClient';

export interface BackendUrls {
  apiUrl: string;
  inboxUrl: string;
  controlUrl: string;
}

type CreatedOrganisation = { organisation: Organisation } & Record<
  'admin' | 'dispatcher' | 'driver' | 'otherDriver',
  SignedInUser
>;

export function getBackendUrls(): BackendUrls {
  const { TEST_BACKEND_URLS } = process.env;
  if (!TEST_BACKEND_URLS) throw new Error('TEST_BACKEND_URLS is unset: forkBackend has not run');

  return JSON.parse(TEST_BACKEND_URLS) as BackendUrls;
}

export type Carrier = Awaited<ReturnType<typeof createCarrier>>;

/** Creates an empty organisation with an administrator, a dispatcher and two drivers. */
export async function createCarrier(settings: Partial<OrganisationSettings> = {}) {
  const { apiUrl, inboxUrl, controlUrl } = getBackendUrls();
  const { data } = await axios.post<CreatedOrganisation>(`${controlUrl}/organisations`, settings);
  const { organisation, ...signedInUsers } = data;
  const users = mapValues(signedInUsers, (user) => createApiUser(apiUrl, user));

  /** Creates the move of `buildMovePlan` with a new id, assigned to `driver`. */
  async function createMove(overrides: Partial<MovePlan> = {}) {
    const item = buildMoveItem({ id: randomUUID(), driverId: users.driver.id, ...overrides });
    await users.dispatcher.applyItems([item]);

    return users.dispatcher.getMove(item.payload.id);
  }

  /** Creates a move that was completed too long ago for a phone to pull it. */
  async function createOldMove(overrides: Partial<MovePlan> = {}): Promise<void> {
    const { id } = await createMove(overrides);
    await axios.post(`${controlUrl}/closed-moves`, { id, closedAt: '2025-06-12T18:00:00Z' });
  }

  return { organisation, ...users, createMove, createOldMove, inbox: createInboxClient(inboxUrl) };
}
