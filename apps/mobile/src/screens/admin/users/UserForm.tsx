import { useNavigation } from '@react-navigation/native';
import type { UserDetail } from '@tiedown/domain';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Header } from '@/components/Header';
import { ProfileFields } from '@/components/ProfileFields';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { UserSummary } from '@/components/UserSummary';

import { RoleChangeWarning } from './RoleChangeWarning';
import { RoleField } from './RoleField';
import { UserAccessButton } from './UserAccessButton';
import { UserActivity } from './UserActivity';
import { useUserForm } from './useUserForm';

export function UserForm({ user }: { user: UserDetail }) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const { form, update, saveUser } = useUserForm(user);

  const footer = (
    <>
      {update.error ? <RequestError error={update.error} /> : <RoleChangeWarning user={user} />}
      <Button
        label={t('common:actions.save')}
        isLoading={update.isPending}
        onPress={() => saveUser()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<Header title={t('user.header')} />} footer={footer}>
        <UserSummary user={user} />
        <UserActivity
          user={user}
          onMovePress={(moveId) => navigation.navigate('MoveReview', { moveId })}
        />
        <SectionHeader title={t('user.details')} />
        <ProfileFields />
        <RoleField />
        <SectionHeader title={t('user.access')} />
        <UserAccessButton
          user={user}
          isLoading={update.isPending && update.variables.active !== undefined}
          onChange={saveUser}
        />
        <DiscardGuard hasChanges={form.formState.isDirty} isSaved={update.isSuccess} />
      </Screen>
    </FormProvider>
  );
}
