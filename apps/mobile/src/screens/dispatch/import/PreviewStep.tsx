import { useTranslation } from 'react-i18next';

import { findSpreadsheetRefusal } from '@/api/importRequests';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

import { ImportButton } from './ImportButton';
import type { NamedSource } from './importSource';
import { PreviewList } from './PreviewList';
import { PreviewSkeleton } from './PreviewSkeleton';
import { useImportPreview } from './useImportPreview';

interface PreviewStepProps extends NamedSource {
  onChangeSource: () => void;
  onImported: () => void;
}

export function PreviewStep({ name, source, onChangeSource, onImported }: PreviewStepProps) {
  const { t } = useTranslation('imports');
  const { query, isOutdated, choices, updateChoices } = useImportPreview(source);
  const refusal = findSpreadsheetRefusal(query.error);
  const header = <Header title={t('title')} subtitle={name} />;

  if (!query.data) {
    return (
      <Screen header={header} isPadded={false}>
        {refusal ? (
          <EmptyState
            illustration="error"
            title={t('refusal.title')}
            message={t(`refusal.${refusal.reason}`, { line: refusal.line })}
            action={{ label: t('refusal.action'), onPress: onChangeSource }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<PreviewSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ImportButton
          preview={query.data}
          request={{ source, choices }}
          isOutdated={isOutdated}
          onImported={onImported}
        />
      }
      isScrollable={false}
    >
      <PreviewList preview={query.data} choices={choices} updateChoices={updateChoices} />
    </Screen>
  );
}
