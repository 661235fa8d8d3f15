import { useMutation } from '@tanstack/react-query';
import type { Organisation } from '@tiedown/domain';
import isEmpty from 'lodash/isEmpty';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FirstPullGate } from '@/components/FirstPullGate';
import { pickChangedFields, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SkeletonForm } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

import { SettingsFields } from './SettingsFields';
import {
  settingsFormSchema,
  type SettingsFormValues,
  toFormValues,
  toSettings,
} from './settingsForm';

interface SettingsEditorProps {
  organisation: Organisation;
  focusedField: keyof SettingsFormValues | undefined;
}

function SettingsEditor({ organisation, focusedField }: SettingsEditorProps) {
  const { t } = useTranslation(['admin', 'capture', 'common']);
  const { submit } = useSubmit();
  const { isOnline } = useSyncStatus();
  const [defaultValues] = useState(() => toFormValues(organisation));
  const form = useZodForm(settingsFormSchema, { defaultValues });

  useEffect(() => {
    if (focusedField) form.setFocus(focusedField);
  }, [form, focusedField]);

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
    () => showToast(t('capture:invalidForm'), 'error'),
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

export function OrganisationSettingsScreen({ route }: ScreenProps<'OrganisationSettings'>) {
  const { t } = useTranslation('admin');
  const organisation = useOrganisation();

  if (organisation)
    return <SettingsEditor organisation={organisation} focusedField={route.params?.focusedField} />;

  return (
    <Screen header={<Header title={t('settings.header')} />} isPadded={false}>
      <FirstPullGate skeleton={<SkeletonForm />} />
    </Screen>
  );
}
