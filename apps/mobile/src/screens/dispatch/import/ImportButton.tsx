import { findOpenQuestion, type ImportPreview, type ImportRequest } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { RequestError } from '@/components/RequestError';
import { showToast } from '@/components/Toast';

import { countErrorLines, hasIdentifierColumn } from './previewItems';
import { useImportMutation } from './useImportMutation';

interface ImportButtonProps {
  preview: ImportPreview;
  request: ImportRequest;
  /** True while `preview` does not yet reflect the choices in `request`. */
  isOutdated: boolean;
  onImported: () => void;
}

function findMissingInput(preview: ImportPreview, { choices }: ImportRequest) {
  if (!hasIdentifierColumn(preview)) return 'identifier';

  const openQuestion = findOpenQuestion(preview, choices);
  if (openQuestion) return openQuestion;
  if (preview.moveCount > 0) return undefined;

  return countErrorLines(preview) > 0 ? 'correction' : 'moves';
}

export function ImportButton({ preview, request, isOutdated, onImported }: ImportButtonProps) {
  const { t } = useTranslation('imports');
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useImportMutation((moveCount) => {
    showToast(
      moveCount > 0 ? t('submit.done', { count: moveCount }) : t('submit.alreadyDone'),
      'success',
    );
    onImported();
  });

  const errorLineCount = countErrorLines(preview);
  const missingInput = findMissingInput(preview, request);

  return (
    <>
      <RequestError error={error} />
      <Button
        label={
          preview.moveCount > 0
            ? t('submit.label', { count: preview.moveCount })
            : t('submit.empty')
        }
        disabledReason={missingInput && t(`missing.${missingInput}`)}
        isLoading={isOutdated || isPending}
        onPress={() => (errorLineCount > 0 ? setIsConfirming(true) : mutate(request))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('submit.confirmTitle', { count: errorLineCount })}
        message={t('submit.confirmMessage')}
        confirmLabel={t('submit.confirm')}
        onConfirm={() => mutate(request)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
