import { codeRequestSchema } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { requestCode } from '@/api/authRequests';
import { Button } from '@/components/Button';
import { FormTextField, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { ScreenProps } from '@/navigation/routes';

import { ARTWORK_SIZE, AuthIntro } from './AuthIntro';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const form = useZodForm(codeRequestSchema, { defaultValues: route.params });

  const codeRequest = useApiMutation(requestCode, {
    onSuccess: (_response, { email }) =>
      navigation.navigate('CodeSignIn', { email, isPasswordReset: true }),
  });
  const submitEmail = form.handleSubmit((request) => codeRequest.mutate(request));

  return (
    <Screen
      header={<Header title={t('forgotPassword.header')} />}
      footer={
        <>
          <RequestError error={codeRequest.error} />
          <Button
            label={t('code.request')}
            isLoading={codeRequest.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      <AuthIntro
        artwork={<IconTile icon="lock-reset" tone="primary" size={ARTWORK_SIZE} />}
        title={t('forgotPassword.title')}
        message={t('forgotPassword.message')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
        {...EMAIL_INPUT_PROPS}
      />
    </Screen>
  );
}
