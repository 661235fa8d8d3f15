import type { Stop, StopDocuments } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { issueDocument } from '@/api/documentRequests';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { useApiMutation } from '@/hooks/useApiMutation';

import { useRefreshOptions } from './useRefreshOptions';

export function IssueButton({ stop, documents }: { stop: Stop; documents: StopDocuments }) {
  const { t } = useTranslation('documents');
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation(issueDocument, useRefreshOptions('documents'));
  const { missingFileCount, versions } = documents;
  const isReissue = versions.length > 0;

  return (
    <>
      {isReissue && (
        <Text variant="detail" color="textSecondary">
          {t('issue.outdated')}
        </Text>
      )}
      <Button
        isCompact
        variant="outline"
        label={t(isReissue ? 'issue.again' : 'issue.now')}
        isLoading={mutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('issue.question', { version: versions.length + 1 })}
        message={
          missingFileCount > 0
            ? t('issue.incomplete', { count: missingFileCount })
            : t('issue.complete')
        }
        confirmLabel={t('issue.confirm')}
        onConfirm={() => mutation.mutate(stop)}
      />
    </>
  );
}
