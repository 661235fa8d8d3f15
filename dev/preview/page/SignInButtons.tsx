import { type Role, ROLES, signInResponseSchema } from '@tiedown/domain';
import capitalize from 'lodash/capitalize.js';
import { useState } from 'react';

import { DEMO_LOGINS } from '../../seed/logins';
import type { PreviewPhone } from '../createPhone';

export function SignInButtons({ phone: { session } }: { phone: PreviewPhone }) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(role: Role) {
    try {
      const { data } = await session.anonymousApi.post<unknown>('/auth/login', DEMO_LOGINS[role]);
      await session.signIn(signInResponseSchema.parse(data));
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <h2>Sign in as</h2>
      <div className="row">
        {ROLES.map((role) => (
          <button key={role} onClick={() => void signIn(role)}>
            {capitalize(role)}
          </button>
        ))}
      </div>
      {errorMessage ? <p role="alert">{errorMessage}</p> : null}
    </>
  );
}
