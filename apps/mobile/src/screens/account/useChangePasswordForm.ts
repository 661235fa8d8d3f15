import { useQuery } from '@tanstack/react-query';
import { type PasswordChange, passwordChangeSchema } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { changePassword, fetchPasswordStatus } from '@/api/accountRequests';
import { hasErrorCode } from '@/api/ApiError';
import { translateRequestError } from '@/api/translateRequestError';
import { useZodForm } from '@/components/Form';
import { showToast } from '@/components/Toast';
import { useApi } from '@/hooks/useApi';
import { useApiMutation } from '@/hooks/useApiMutation';

const bothPasswordsSchema = passwordChangeSchema.required();
const newPasswordOnlySchema = passwordChangeSchema.omit({ currentPassword: true });

export function useChangePasswordForm() {
  const { t } = useTranslation('auth');
  const api = useApi();

  const statusQuery = useQuery({
    queryKey: ['passwordStatus'],
    queryFn: () => fetchPasswordStatus(api),
    gcTime: 0,
  });

  const form = useZodForm<PasswordChange, PasswordChange>(
    statusQuery.data?.isCurrentPasswordRequired ? bothPasswordsSchema : newPasswordOnlySchema,
    { defaultValues: { currentPassword: '', newPassword: '' } },
  );

  const change = useApiMutation(changePassword, {
    onSuccess: () => showToast(t('changePassword.saved')),

    async onError(error) {
      if (!hasErrorCode(error, 'wrong_password')) return;

      // The current password becomes required once a sign-in with a code is no longer recent.
      await statusQuery.refetch();
      form.setError('currentPassword', { message: translateRequestError(error) });
    },
  });

  return {
    form,
    statusQuery,
    requestError: hasErrorCode(change.error, 'wrong_password') ? null : change.error,
    isSaving: change.isPending,
    isSaved: change.isSuccess,
    savePassword: form.handleSubmit((passwords) => change.mutate(passwords)),
  };
}
