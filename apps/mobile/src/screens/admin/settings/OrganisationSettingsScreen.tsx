import { useMutation } from '@tanstack/react-query';
import type { Organisation } from '@tiedown/domain';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorState } from '@/components/ErrorState';
import { pickChangedFields, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SettingsFields } from './SettingsFields';
import {
  settingsFormSchema,
  type SettingsFormValues,
  toFormValues,
  toSettings,
} from './settingsForm';

function SettingsEditor({ organisation }: { organisation: Organisation }) {
  const { t } = useTranslation(['admin', 'common']);
  const { submit } = useSubmit();
  const { isOnline } = useSyncStatus();
  const [defaultValues] = useState(() => toFormValues(organisation));
  const form = useZodForm(settingsFormSchema, { defaultValues });

  const save = useMutation({
    async mutationFn(values: SettingsFormValues) {
      const changedSettings = pickChangedFields(toSettings(values), defaultValues);
      if (!isEmpty(changedSettings)) await submit('organisation', 'update', changedSettings);
    },
    onSuccess: () => showToast(t('settings.saved')),
    onError: useSaveErrorHandler(),
  });
  const saveSettings = form.handleSubmit(
    (values) => save.mutate(values),
    () => showToast(t('settings.invalid'), 'error'),
  );

  return (
    <Screen
      header={<Header title={t('settings.header')} />}
      banner={
        !isOnline && (
          <Banner tone="warning" icon="cloud-off-outline" message={t('settings.offline')} />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={save.isPending}
          onPress={saveSettings}
        />
      }
    >
      <FormProvider {...form}>
        <SettingsFields />
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}

export function OrganisationSettingsScreen() {
  const { t } = useTranslation('admin');
  const organisation = useOrganisation();
  const { isOnline, syncNow } = useSyncStatus();

  if (organisation) return <SettingsEditor organisation={organisation} />;

  return (
    <Screen header={<Header title={t('settings.header')} />} isPadded={false}>
      {isOnline ? <SkeletonList /> : <ErrorState variant="offline" onRetry={syncNow} />}
    </Screen>
  );
}
