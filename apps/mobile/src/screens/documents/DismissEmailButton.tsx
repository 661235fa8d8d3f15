import { useTranslation } from 'react-i18next';

import { dismissFailedEmail } from '@/api/documentRequests';
import { Button } from '@/components/Button';
import { useApiMutation } from '@/hooks/useApiMutation';

import { useRefreshOptions } from './useRefreshOptions';

export function DismissEmailButton({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const mutation = useApiMutation(dismissFailedEmail, useRefreshOptions('documents'));

  return (
    <Button
      isCompact
      variant="text"
      label={t('email.dismiss')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(documentId)}
    />
  );
}
