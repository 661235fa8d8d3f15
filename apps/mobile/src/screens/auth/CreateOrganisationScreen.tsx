import { createOrganisationRequestSchema } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestCode } from '@/api/authRequests';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormTextField, useZodForm } from '@/components/Form';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { NewPasswordField } from '@/components/NewPasswordField';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { buildNextFieldProps, EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useApiMutation } from '@/hooks/useApiMutation';

import { ARTWORK_SIZE, AuthIntro } from './AuthIntro';
import { OrganisationCodeStep, type OrganisationDetails } from './OrganisationCodeStep';

const detailsSchema = createOrganisationRequestSchema.omit({ code: true });

export function CreateOrganisationScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const [submittedDetails, setSubmittedDetails] = useState<OrganisationDetails | null>(null);
  const { control, formState, handleSubmit, setFocus } = useZodForm(detailsSchema, {
    defaultValues: { name: '', displayName: '', email: '', password: '' },
  });

  const codeRequest = useApiMutation(requestCode);
  const submitDetails = handleSubmit((details) =>
    codeRequest.mutate({ email: details.email }, { onSuccess: () => setSubmittedDetails(details) }),
  );

  if (submittedDetails) {
    return (
      <OrganisationCodeStep details={submittedDetails} onBack={() => setSubmittedDetails(null)} />
    );
  }

  return (
    <Screen
      header={<Header title={t('createOrganisation.header')} />}
      footer={
        <>
          <RequestError error={codeRequest.error} />
          <Button
            label={t('common:actions.continue')}
            isLoading={codeRequest.isPending}
            onPress={submitDetails}
          />
        </>
      }
    >
      <AuthIntro
        artwork={<IconTile icon="domain" tone="primary" size={ARTWORK_SIZE} />}
        title={t('createOrganisation.title')}
        message={t('createOrganisation.message')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.organisationName')}
        autoCapitalize="words"
        {...buildNextFieldProps(() => setFocus('displayName'))}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.ownName')}
        autoCapitalize="words"
        autoComplete="name"
        {...buildNextFieldProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...buildNextFieldProps(() => setFocus('password'))}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={() => void submitDetails()}
      />
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}
