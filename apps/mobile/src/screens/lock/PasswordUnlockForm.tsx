import { useMutation } from '@tanstack/react-query';
import { type LoginRequest, loginRequestSchema } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { verifyPassword } from '@/api/authRequests';
import { translateRequestError } from '@/api/translateRequestError';
import { Button } from '@/components/Button';
import { FormPasswordField, useZodForm } from '@/components/Form';
import { useSessionContext } from '@/context/SessionProvider';

export function PasswordUnlockForm({ email, onUnlock }: { email: string; onUnlock: () => void }) {
  const { t } = useTranslation('auth');
  const form = useZodForm(loginRequestSchema, { defaultValues: { email, password: '' } });

  // On the signed-in client, the 401 for a wrong password would end the session.
  const { anonymousApi } = useSessionContext();
  const verification = useMutation({
    mutationFn: (credentials: LoginRequest) => verifyPassword(anonymousApi, credentials),
    onSuccess: onUnlock,
    onError(error) {
      const isWrongPassword = hasErrorCode(error, 'invalid_credentials');
      const message = isWrongPassword ? t('errors.wrong_password') : translateRequestError(error);

      form.setError('password', { message });
    },
  });
  const submitPassword = form.handleSubmit((credentials) => verification.mutate(credentials));

  return (
    <>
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
