import type { PasswordChange, PasswordStatus } from '@tiedown/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Session } from '../auth/authRepository';
import { PASSWORD_FAILURE_LIMIT } from '../auth/passwordSignIn';
import { limitFailures } from '../auth/rateLimits';
import { hashSecret, verifySecret } from '../auth/secrets';
import { ApiError } from '../errors';
import { buildAccessChangeEvent } from '../realtime/serverEvents';
import type { OrganisationOptions } from './organisationOptions';

/** How long after a sign-in with a code that session may replace a forgotten password. */
const PASSWORD_RESET_WINDOW_MINUTES = 30;

// Not a 401, which would sign the phone out.
function buildWrongPasswordError(): ApiError {
  return new ApiError('wrong_password', 'currentPassword is missing or wrong');
}

async function readCredentials({ database, clock }: OrganisationOptions, session: Session) {
  const { email, passwordHash } = await database
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', session.actor.id)
    .executeTakeFirstOrThrow();

  const sessionAgeMinutes = differenceInMinutes(clock.getCurrentTime(), session.createdAt);
  const canReset =
    session.signInMethod === 'code' && sessionAgeMinutes < PASSWORD_RESET_WINDOW_MINUTES;

  return { email, passwordHash, isCurrentPasswordRequired: passwordHash !== null && !canReset };
}

export async function getPasswordStatus(
  options: OrganisationOptions,
  session: Session,
): Promise<PasswordStatus> {
  const { isCurrentPasswordRequired } = await readCredentials(options, session);

  return { isCurrentPasswordRequired };
}

/** Sets the password of the session's user, and revokes that user's other sessions. */
export async function changePassword(
  options: OrganisationOptions,
  session: Session,
  { currentPassword = '', newPassword }: PasswordChange,
): Promise<void> {
  const userId = session.actor.id;
  const credentials = await readCredentials(options, session);

  if (credentials.isCurrentPasswordRequired) {
    await limitFailures(options, PASSWORD_FAILURE_LIMIT, credentials.email, async () => {
      const isMatch = await verifySecret(currentPassword, credentials.passwordHash);
      if (!isMatch) throw buildWrongPasswordError();
    });
  }

  const passwordHash = await hashSecret(newPassword);

  await options.database.transaction().execute(async (transaction) => {
    // Of two concurrent changes, the second finds another hash and is refused.
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .where('passwordHash', 'is not distinct from', credentials.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(() => buildWrongPasswordError());

    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', session.tokenHash)
      .execute();

    await options.changeNotifier.publishEvents([buildAccessChangeEvent(userId)], transaction);
  });
}
