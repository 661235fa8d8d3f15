import { profileSchema } from '@tiedown/domain';
import pick from 'lodash/pick';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateProfile } from '@/api/accountRequests';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { pickChangedFields, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { ProfileFields } from '@/components/ProfileFields';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/components/Toast';
import { UserSummary } from '@/components/UserSummary';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SecuritySection } from './SecuritySection';

export function ProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const user = useCurrentUser();
  const { syncNow } = useSyncStatus();
  const [defaultValues] = useState(pick(user, 'displayName', 'phone'));
  const form = useZodForm(profileSchema, { defaultValues });

  const update = useApiMutation(updateProfile, {
    onSuccess() {
      showToast(t('profile.saved'));
      void syncNow();
    },
  });
  const saveProfile = form.handleSubmit((profile) =>
    update.mutate(pickChangedFields(profile, defaultValues)),
  );

  return (
    <Screen
      header={<Header title={t('profile.header')} />}
      footer={
        <>
          <RequestError error={update.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={update.isPending}
            onPress={saveProfile}
          />
        </>
      }
    >
      <UserSummary user={user} />
      <SectionHeader title={t('profile.details')} />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <SecuritySection />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={update.isSuccess} />
    </Screen>
  );
}
