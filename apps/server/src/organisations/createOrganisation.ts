import { randomUUID } from 'node:crypto';

import {
  type CreateOrganisationRequest,
  DEFAULT_ORGANISATION_SETTINGS,
  type SignInResponse,
} from '@tiedown/domain';

import { redeemCode, verifyCode } from '../auth/oneTimeCodes';
import { createPostgresAuthRepository } from '../auth/postgresAuthRepository';
import { hashSecret } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import { incrementChangeCounter } from '../database/changeCounter';
import { ApiError } from '../errors';
import { insertUser } from './insertUser';
import type { OrganisationOptions } from './organisationOptions';

/** Creates an organisation and signs in its first administrator. */
export async function createOrganisation(
  options: OrganisationOptions,
  request: CreateOrganisationRequest,
  clientAddress: string,
): Promise<SignInResponse> {
  const { config, database, clock } = options;
  const { name, displayName, email, password } = request;

  // The code comes first, so that only the address's owner learns of any other refusal.
  const storedCode = await verifyCode(options, request, clientAddress);

  if (!config.signupAllowedEmails.some((entry) => entry === '*' || entry === email)) {
    throw new ApiError('signup_not_allowed', 'email is not in SIGNUP_ALLOWED_EMAILS');
  }

  const passwordHash = await hashSecret(password);

  return database.transaction().execute(async (transaction) => {
    const sessionOptions = { clock, authRepository: createPostgresAuthRepository(transaction) };
    await redeemCode(sessionOptions, storedCode, clientAddress);

    const orgId = randomUUID();
    const createdAt = clock.getCurrentTime().toISOString();
    await transaction
      .insertInto('organisations')
      .values({ ...DEFAULT_ORGANISATION_SETTINGS, id: orgId, name, createdAt })
      .execute();

    const user = await insertUser(transaction, {
      orgId,
      role: 'admin',
      displayName,
      email,
      phone: null,
      passwordHash,
      changeCounter: await incrementChangeCounter(transaction, orgId),
    });
    if (!user) throw new ApiError('email_in_use', 'email is already active in an organisation');

    return { token: await startSession(sessionOptions, user.id, 'password'), user };
  });
}
