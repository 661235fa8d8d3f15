import { documentEmailRequestSchema, type DocumentVersion, type Stop } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailDocument } from '@/api/documentRequests';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormTextField } from '@/components/Form';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useInlineForm } from '@/hooks/useInlineForm';

import { DismissEmailButton } from './DismissEmailButton';
import { useRefreshOptions } from './useRefreshOptions';

const emailDraftSchema = z.object({ recipient: z.string() });

/** Retries a failed email. A departed stop cannot be edited, so another address is typed here. */
export function EmailActions({ stop, version }: { stop: Stop; version: DocumentVersion }) {
  const { id: documentId, recipient, emailStatus } = version;
  const { t } = useTranslation(['documents', 'common']);
  const { form, isOpen, isRestored, openForm, closeForm } = useInlineForm({
    // By stop, so that the typed address also outlasts a new version.
    draftKey: `documentEmail:${stop.moveId}:${stop.id}`,
    draftSchema: emailDraftSchema,
    schema: documentEmailRequestSchema,
    initialValues: { recipient: recipient ?? '' },
  });
  const mutation = useApiMutation(emailDocument, {
    ...useRefreshOptions('documents'),
    onSuccess: closeForm,
  });
  if (emailStatus === 'queued' || emailStatus === 'sent') return null;

  if (isOpen) {
    return (
      <>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          autoFocus={!isRestored}
          control={form.control}
          name="recipient"
          label={t('email.address')}
        />
        <ButtonRow>
          <Button
            isCompact
            variant="outline"
            label={t('common:actions.cancel')}
            onPress={closeForm}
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

  if (emailStatus === null || recipient === null) {
    return <Button isCompact variant="outline" label={t('email.addAddress')} onPress={openForm} />;
  }

  return (
    <>
      <ButtonRow>
        <Button isCompact variant="outline" label={t('email.changeAddress')} onPress={openForm} />
        <Button
          isCompact
          variant="outline"
          label={t('common:actions.retry')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ documentId, recipient })}
        />
      </ButtonRow>
      <DismissEmailButton documentId={documentId} />
    </>
  );
}
