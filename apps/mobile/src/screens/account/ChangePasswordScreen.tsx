import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormPasswordField } from '@/components/Form';
import { Header } from '@/components/Header';
import { NewPasswordField } from '@/components/NewPasswordField';
import { QueryFallback } from '@/components/QueryFallback';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { SkeletonForm } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { buildNextFieldProps } from '@/constants/inputProps';

import { useChangePasswordForm } from './useChangePasswordForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const { form, statusQuery, requestError, isSaving, isSaved, savePassword } =
    useChangePasswordForm();
  const header = <Header title={t('fields.password')} />;

  if (!statusQuery.data) {
    return (
      <Screen header={header} isPadded={false}>
        <QueryFallback query={statusQuery} skeleton={<SkeletonForm />} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestError error={requestError} />
          <Button label={t('changePassword.submit')} isLoading={isSaving} onPress={savePassword} />
        </>
      }
    >
      <Text color="textSecondary">{t('changePassword.message')}</Text>
      {statusQuery.data.isCurrentPasswordRequired && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          hint={t('changePassword.forgotten')}
          {...buildNextFieldProps(() => form.setFocus('newPassword'))}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={() => void savePassword()}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
