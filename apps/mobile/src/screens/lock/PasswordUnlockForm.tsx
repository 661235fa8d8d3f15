import { useMutation } from '@tanstack/react-query';
import { type LoginRequest, loginRequestSchema } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { verifyPassword } from '@/api/authRequests';
import { Button } from '@/components/Button';
import { FormPasswordField, useZodForm } from '@/components/Form';
import { RequestError } from '@/components/RequestError';
import { useSessionContext } from '@/context/SessionProvider';

function isWrongPassword(error: Error | null): boolean {
  return hasErrorCode(error, 'invalid_credentials');
}

export function PasswordUnlockForm({ email, onUnlock }: { email: string; onUnlock: () => void }) {
  const { t } = useTranslation('auth');
  const form = useZodForm(loginRequestSchema, { defaultValues: { email, password: '' } });

  // On the signed-in client, the 401 for a wrong password would end the session.
  const { anonymousApi } = useSessionContext();
  const verification = useMutation({
    mutationFn: (credentials: LoginRequest) => verifyPassword(anonymousApi, credentials),
    onSuccess: onUnlock,
    onError(error) {
      if (isWrongPassword(error))
        form.setError('password', { message: t('errors.wrong_password') });
    },
  });
  const submitPassword = form.handleSubmit((credentials) => verification.mutate(credentials));

  return (
    <>
      {!isWrongPassword(verification.error) && <RequestError error={verification.error} />}
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('lock.passwordHint')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => void submitPassword()}
      />
      <Button
        label={t('lock.unlock')}
        isLoading={verification.isPending}
        onPress={submitPassword}
      />
    </>
  );
}
