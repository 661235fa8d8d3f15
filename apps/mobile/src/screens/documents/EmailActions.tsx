import { documentEmailRequestSchema, type DocumentVersion } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { emailDocument } from '@/api/documentRequests';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormTextField, useZodForm } from '@/components/Form';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useApiMutation } from '@/hooks/useApiMutation';

import { useRefreshOptions } from './useRefreshOptions';

/** Retries a failed email. A departed stop cannot be edited, so another address is typed here. */
export function EmailActions({ version }: { version: DocumentVersion }) {
  const { id: documentId, recipient, emailStatus } = version;
  const { t } = useTranslation(['documents', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const form = useZodForm(documentEmailRequestSchema, {
    defaultValues: { recipient: recipient ?? '' },
  });
  const mutation = useApiMutation(emailDocument, {
    ...useRefreshOptions('documents'),
    onSuccess: () => setIsEditing(false),
  });
  if (emailStatus === 'queued' || emailStatus === 'sent') return null;

  if (isEditing) {
    return (
      <>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoFocus
          control={form.control}
          name="recipient"
          label={t('email.address')}
        />
        <ButtonRow>
          <Button
            isCompact
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={() => setIsEditing(false)}
          />
          <Button
            isCompact
            label={t('email.send')}
            isLoading={mutation.isPending}
            onPress={form.handleSubmit((values) => mutation.mutate({ documentId, ...values }))}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <ButtonRow>
      <Button
        isCompact
        variant="text"
        label={t(recipient === null ? 'email.addAddress' : 'email.changeAddress')}
        onPress={() => setIsEditing(true)}
      />
      {recipient !== null && (
        <Button
          isCompact
          variant="outline"
          label={t('common:actions.retry')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ documentId, recipient })}
        />
      )}
    </ButtonRow>
  );
}
