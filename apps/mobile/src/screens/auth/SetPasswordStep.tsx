import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { passwordChangeSchema, type VerifyCodeResponse } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { resetPassword } from '@/api/authRequests';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { NewPasswordField } from '@/components/NewPasswordField';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { SuccessMark } from '@/components/SuccessMark';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/hooks/useSession';

import { ARTWORK_SIZE, AuthIntro } from './AuthIntro';

/** Offers a password to a user who has just joined, or who forgot theirs, and then signs them in. */
export function SetPasswordStep({ response }: { response: VerifyCodeResponse }) {
  const { token, joinedOrganisationName: organisationName } = response;
  const { t } = useTranslation(['auth', 'common']);
  const { signIn } = useSession();
  const form = useZodForm(passwordChangeSchema, { defaultValues: { newPassword: '' } });

  const skip = useMutation({ mutationFn: () => signIn(response) });
  const save = useApiMutation(resetPassword, { onSuccess: () => signIn(response) });
  const submitPassword = form.handleSubmit(({ newPassword }) =>
    save.mutate({ token, newPassword }),
  );

  // The code is spent, so going back signs in too.
  usePreventRemove(true, () => skip.mutate());

  const purpose = organisationName === null ? 'reset' : 'welcome';

  return (
    <Screen
      header={<Header title={t('setPassword.header')} backIcon="close" />}
      footer={
        <>
          <RequestError error={save.error ?? skip.error} />
          <ButtonRow>
            <Button
              variant="outline"
              label={t('common:actions.notNow')}
              isLoading={skip.isPending}
              onPress={() => skip.mutate()}
            />
            <Button
              label={t('changePassword.submit')}
              isLoading={save.isPending}
              onPress={submitPassword}
            />
          </ButtonRow>
        </>
      }
    >
      <AuthIntro
        artwork={<SuccessMark size={ARTWORK_SIZE} />}
        title={t(`setPassword.${purpose}.title`, { organisationName })}
        message={t(`setPassword.${purpose}.message`)}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={() => void submitPassword()}
      />
    </Screen>
  );
}
