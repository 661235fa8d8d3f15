import { useQueryClient } from '@tanstack/react-query';
import { invitationRequestSchema } from '@tiedown/domain';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inviteUser } from '@/api/adminRequests';
import { hasErrorCode } from '@/api/ApiError';
import { translateRequestError } from '@/api/translateRequestError';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormTextField, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { ProfileFields } from '@/components/ProfileFields';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { buildNextFieldProps, EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useApiMutation } from '@/hooks/useApiMutation';

import { RoleField } from './RoleField';
import { INVITATIONS_QUERY_KEY } from './useInvitations';

export function InviteUserScreen() {
  const { t } = useTranslation(['admin', 'auth']);
  const queryClient = useQueryClient();
  const form = useZodForm(invitationRequestSchema, {
    defaultValues: { email: '', displayName: '', phone: '', role: 'driver' },
  });

  const invitation = useApiMutation(inviteUser, {
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
      showToast(t('invitation.sent'));
    },
    onError(error) {
      if (!hasErrorCode(error, 'email_in_use')) return;

      form.setError('email', { message: translateRequestError(error) }, { shouldFocus: true });
    },
  });

  return (
    <Screen
      header={<Header title={t('invite.header')} />}
      footer={
        <>
          {!hasErrorCode(invitation.error, 'email_in_use') && (
            <RequestError error={invitation.error} />
          )}
          <Button
            label={t('invite.submit')}
            isLoading={invitation.isPending}
            onPress={form.handleSubmit((request) => invitation.mutate(request))}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth:fields.email')}
        hint={t('invite.emailHint')}
        {...EMAIL_INPUT_PROPS}
        {...buildNextFieldProps(() => form.setFocus('displayName'))}
        autoComplete="off"
        autoFocus
      />
      <FormProvider {...form}>
        <ProfileFields />
        <RoleField />
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={invitation.isSuccess} />
    </Screen>
  );
}
