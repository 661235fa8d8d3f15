import { useQueryClient } from '@tanstack/react-query';
import { type InvitationRequest, invitationRequestSchema } from '@tiedown/domain';
import type { AxiosInstance } from 'axios';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inviteUser, replaceInvitation } from '@/api/adminRequests';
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
import type { ScreenProps } from '@/navigation/routes';

import { RoleField } from './RoleField';
import { INVITATIONS_QUERY_KEY } from './useInvitations';

const BLANK_VALUES = { email: '', displayName: '', phone: '', role: 'driver' } as const;

export function InviteUserScreen({ route }: ScreenProps<'InviteUser'>) {
  const replacedInvitation = route.params?.replacedInvitation;
  const { t } = useTranslation(['admin', 'auth']);
  const queryClient = useQueryClient();
  const form = useZodForm(invitationRequestSchema, {
    defaultValues: replacedInvitation ?? BLANK_VALUES,
  });

  async function sendInvitation(api: AxiosInstance, request: InvitationRequest) {
    if (replacedInvitation) await replaceInvitation(api, replacedInvitation, request);
    else await inviteUser(api, request);
  }

  const invitation = useApiMutation(sendInvitation, {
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
      header={<Header title={t(replacedInvitation ? 'invitation.edit' : 'invite.header')} />}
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
